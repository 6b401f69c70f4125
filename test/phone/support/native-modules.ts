// The phone's side of the native modules that every screen stands on.

globalThis.fetch = backend.fetch;

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock('expo-speech-recognition', () => {
  const { EventEmitter, useEventListener } = jest.requireActual('expo');
  const speech = Object.assign(new EventEmitter(), {
    getPermissionsAsync: async () => ({ status: 'undetermined', granted: false }),
    requestPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
    isRecognitionAvailable: jest.fn(() => true),
    start: jest.fn(),
    abort: jest.fn(),
  });
  return {
    ExpoSpeechRecognitionModule: speech,
    useSpeechRecognitionEvent: (name, listener) => useEventListener(speech, name, listener),
  };
});
