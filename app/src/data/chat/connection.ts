import { chatApi, type ChatMessage } from '@movietv/domain/chat/api';
import {
  CLOSED_FOR_GOOD,
  HEARTBEAT_SEC,
  socketAddress,
  socketProtocols,
  type ChatEvent,
} from '@movietv/domain/chat/protocol';
import { createClient } from '@movietv/domain/client';
import { ApiError, errorBody } from '@movietv/domain/errors';

const ANSWER_SEC = 15;
const SILENCE_SEC = HEARTBEAT_SEC + ANSWER_SEC;

interface Listener {
  onReady(history: ChatMessage[]): void;
  /** Only after `onReady`, starting with whatever arrived while history was loading. */
  onEvent(event: ChatEvent): void;
  /** Without a refusal, it is worth connecting again. */
  onLost(refusal?: ApiError): void;
}

export interface Connection {
  send(frame: object): void;
  /** The listener hears nothing more. */
  close(): void;
}

/** The life of one socket. It subscribes first and then loads history, so that nothing falls between them. */
export function connect(
  server: { origin: string; token: string },
  room: string,
  listener: Listener,
): Connection {
  const socket = new WebSocket(socketAddress(server.origin, room), socketProtocols(server.token));
  let early: ChatEvent[] | undefined = [];
  let watchdog: ReturnType<typeof setTimeout> | undefined;
  let closed = false;

  function close(): void {
    closed = true;
    clearTimeout(watchdog);
    socket.close();
  }

  function lose(refusal?: ApiError): void {
    if (closed) return;
    close();
    listener.onLost(refusal);
  }

  /** A phone that changes networks leaves its socket open and silent. */
  function expectWithin(seconds: number): void {
    clearTimeout(watchdog);
    watchdog = setTimeout(() => lose(), seconds * 1000);
  }

  async function catchUp(): Promise<void> {
    const history = await createClient(server)(chatApi.history, { query: { room } });
    if (closed) return;
    expectWithin(SILENCE_SEC);
    listener.onReady(history);
    for (const event of early ?? []) listener.onEvent(event);
    early = undefined;
  }

  // Android ignores a close that comes while the socket is still connecting.
  socket.onopen = () => closed && socket.close();
  socket.onmessage = ({ data }) => {
    if (closed) return;
    const event = JSON.parse(data as string) as ChatEvent;
    if (event.type === 'joined') catchUp().catch(() => lose());
    if (early) return void early.push(event);
    expectWithin(SILENCE_SEC);
    listener.onEvent(event);
  };
  socket.onerror = () => lose();
  socket.onclose = ({ code, reason }) =>
    lose(code === CLOSED_FOR_GOOD ? new ApiError(errorBody.shape.code.parse(reason)) : undefined);
  expectWithin(ANSWER_SEC);

  return {
    send(frame) {
      socket.send(JSON.stringify(frame));
      expectWithin(ANSWER_SEC);
    },
    close,
  };
}
