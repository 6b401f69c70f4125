import { setImmediate } from 'node:timers/promises';
import type { ChatMessage } from '@movietv/domain/chat/api';
import type { ChatEvent } from '@movietv/domain/chat/protocol';
import { encode, type Member } from './member';

/** Under a quarter of a second, even when the timer is a little late. */
export const BATCH_MS = 240;

/** A few milliseconds of writing. Between them, the process saves messages and serves video. */
const WRITES_A_TURN = 250;

/**
 * The members of one room on this process. A write costs about the same whether it holds one message or
 * fifty, so a message goes out at once only in a quiet room, and otherwise with the next batch.
 */
export class Room {
  readonly members = new Set<Member>();
  /** On all processes, at the last count. */
  viewers = 1;
  #batch: ChatMessage[] = [];
  #delivering = false;

  post(message: ChatMessage): void {
    this.#batch.push(message);
    if (!this.#delivering) void this.#deliver();
  }

  hide(messageId: string): void {
    this.#batch = this.#batch.filter(({ id }) => id !== messageId);
    void this.#broadcast({ type: 'hide', messageId });
  }

  announceViewers(viewers: number): void {
    this.viewers = viewers;
    void this.#broadcast({ type: 'viewers', viewers });
  }

  countAccounts(): number {
    return new Set(Array.from(this.members, (member) => member.admission.userId)).size;
  }

  /** A batch waits for the one before it, so an overloaded process sends larger ones and keeps up. */
  async #deliver(): Promise<void> {
    this.#delivering = true;
    while (this.#batch.length > 0) {
      const gathered = new Promise((resolve) => setTimeout(resolve, BATCH_MS));
      await this.#broadcast({ type: 'messages', messages: this.#batch.splice(0) });
      await gathered;
    }
    this.#delivering = false;
  }

  async #broadcast(event: ChatEvent): Promise<void> {
    const encoded = encode(event);
    let written = 0;
    for (const member of [...this.members]) {
      member.send(encoded);
      if (++written % WRITES_A_TURN === 0) await setImmediate();
    }
  }
}
