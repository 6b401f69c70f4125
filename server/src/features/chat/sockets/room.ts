import type { ChatMessage } from '@movietv/domain/chat/api';
import type { ChatEvent } from '@movietv/domain/chat/protocol';
import { encode, type Member } from './member';

/** Under a quarter of a second, even when the timer is a little late. */
const BATCH_MS = 240;

/**
 * The members of one room on this process. A write costs about the same whether it holds one message or
 * fifty, so a message goes out at once only in a quiet room, and otherwise with the next batch.
 */
export class Room {
  readonly members = new Set<Member>();
  /** On all processes, at the last count. */
  viewers = 1;
  #batch: ChatMessage[] = [];
  #gathering = false;

  post(message: ChatMessage): void {
    this.#batch.push(message);
    if (!this.#gathering) this.#flush();
  }

  hide(messageId: string): void {
    this.#batch = this.#batch.filter(({ id }) => id !== messageId);
    this.#broadcast({ type: 'hide', messageId });
  }

  announceViewers(viewers: number): void {
    this.viewers = viewers;
    this.#broadcast({ type: 'viewers', viewers });
  }

  countAccounts(): number {
    return new Set(Array.from(this.members, (member) => member.admission.userId)).size;
  }

  #broadcast(event: ChatEvent): void {
    const encoded = encode(event);
    for (const member of this.members) member.send(encoded);
  }

  #flush(): void {
    this.#gathering = this.#batch.length > 0;
    if (!this.#gathering) return;
    setTimeout(() => this.#flush(), BATCH_MS);
    this.#broadcast({ type: 'messages', messages: this.#batch.splice(0) });
  }
}
