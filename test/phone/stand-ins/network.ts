// The native side of fetch, XMLHttpRequest, WebSocket and netinfo. Their JavaScript side is the phone's own.
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const { node } = backend;

let running = true;
afterAll(() => void (running = false));
const emit = (name, event) => running && DeviceEventEmitter.emit(name, event);

let state = { type: 'wifi', isConnected: true };

/** Android also says whether it has reached Google, which on a private network it has not. */
export function setNetwork({ isConnected, reachesGoogle = isConnected }) {
  const verdict = Platform.OS === 'android' && { isInternetReachable: reachesGoogle };
  state = { type: isConnected ? 'wifi' : 'none', isConnected, ...verdict };
  emit('netInfo.networkStatusDidChange', state);
}

const netInfo = {
  getCurrentState: async () => state,
  configure() {},
  addListener() {},
  removeListeners() {},
};
Object.defineProperty(NativeModules, 'RNCNetInfo', { value: netInfo });

async function request(url, { method, headers }, body) {
  if (!state.isConnected) throw new Error('The Internet connection appears to be offline.');
  const response = await node.fetch(url, { method, headers, body });
  return { status: response.status, headers: [...response.headers], text: await response.text() };
}

class NativeResponse extends expo.SharedObject {
  get status() {
    return this.answer.status;
  }
  async text() {
    return this.answer.text;
  }
}

class NativeRequest {
  constructor(response) {
    this.response = response;
  }
  async start(url, init, body) {
    const cancelled = new Promise((_, reject) => (this.cancel = () => reject(new Error('Canceled'))));
    this.response.answer = await Promise.race([request(url, init, body), cancelled]);
  }
}
expo.modules.ExpoFetchModule = { NativeRequest, NativeResponse };

async function answerXhr(id, { url, data, ...init }) {
  try {
    const { status, headers, text } = await request(
      url,
      init,
      data.base64 && Buffer.from(data.base64, 'base64'),
    );
    emit('didReceiveNetworkResponse', [id, status, Object.fromEntries(headers), url]);
    emit('didReceiveNetworkData', [id, text]);
    emit('didCompleteNetworkResponse', [id, null]);
  } catch (error) {
    emit('didCompleteNetworkResponse', [id, error.message, error.name === 'TimeoutError']);
  }
}

let lastId = 0;
NativeModules.Networking.sendRequest = Platform.select({
  android: (method, url, id, headers, data) => answerXhr(id, { method, url, headers, data }),
  ios(query, onId) {
    onId(++lastId);
    answerXhr(lastId, query);
  },
});

const sockets = new Map();
Object.assign(NativeModules.WebSocketModule, {
  connect(url, protocols, _options, id) {
    const socket = new node.WebSocket(url, protocols, {
      perMessageDeflate: false,
      origin: backend.server.origin,
    });
    // Android knows of a socket only once it is open.
    if (Platform.OS === 'ios') sockets.set(id, socket);
    socket.onopen = () => {
      sockets.set(id, socket);
      emit('websocketOpen', { id, protocol: socket.protocol });
    };
    socket.on('message', (bytes, binary) => {
      const [type, encoding] = binary ? ['binary', 'base64'] : ['text', 'utf8'];
      emit('websocketMessage', { id, type, data: bytes.toString(encoding) });
    });
    socket.onclose = ({ code, reason }) => emit('websocketClosed', { id, code, reason });
    socket.onerror = ({ message }) => emit('websocketFailed', { id, message });
  },
  send: (text, id) => sockets.get(id).send(text),
  close: (code, reason, id) => sockets.get(id)?.close(code, reason),
});

const fromReactNative = (path) => jest.requireActual(`react-native/Libraries/${path}`).default;
globalThis.Blob = fromReactNative('Blob/Blob');
globalThis.WebSocket = fromReactNative('WebSocket/WebSocket');
globalThis.XMLHttpRequest = fromReactNative('Network/XMLHttpRequest');
