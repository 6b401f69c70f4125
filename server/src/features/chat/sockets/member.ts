import type { WebSocket } from '@fastify/websocket';
import { CLOSED_FOR_GOOD, type ChatEvent } from '@movietv/domain/chat/protocol';
import { ApiError } from '@movietv/domain/errors';
import type { Admission } from './admission';

const GOING_AWAY = 1001;
const AS_TEXT = { binary: false };

/** About five seconds of the busiest room, on top of what the operating system holds. */
const MAX_UNSENT_BYTES = 256 * 1024;

export const encode = (event: ChatEvent): Buffer => Buffer.from(JSON.stringify(event));

/** An `ApiError` tells the client why it may not come back. After any other close, it does. */
export function closeSocket(socket: WebSocket, reason?: unknown): void {
  if (reason instanceof ApiError) socket.close(CLOSED_FOR_GOOD, reason.code);
  else socket.close(GOING_AWAY);
}

/** A socket that was let into a room. */
export class Member {
  readonly socket: WebSocket;
  admission: Admission;
  #answered = true;

  constructor(socket: WebSocket, admission: Admission) {
    this.socket = socket;
    this.admission = admission;
    socket.on('pong', () => (this.#answered = true));
  }

  get open(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  /** Drops a reader that has fallen behind. It catches up from history when it returns. */
  send(event: Buffer): void {
    if (!this.open) return;
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate();
    else this.socket.send(event, AS_TEXT);
  }

  /** Drops a socket that did not answer the ping before this one. */
  ping(): void {
    if (this.#answered) this.socket.ping();
    else this.socket.terminate();
    this.#answered = false;
  }
}
