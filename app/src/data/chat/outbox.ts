import type { Me } from '@movietv/domain/auth/api';
import type { ChatEvent } from '@movietv/domain/chat/protocol';
import { ApiError } from '@movietv/domain/errors';

export type Sender = Pick<Me, 'id' | 'nickname'>;

interface Unanswered {
  frame: { key: string; text: string };
  resolve: () => void;
  reject: (refusal: ApiError) => void;
}

/** The messages that the server has not answered yet. Each keeps its key, so a resent one is stored once. */
export interface Outbox {
  send(text: string): Promise<void>;
  resend(): void;
  settle(event: ChatEvent): void;
  abandon(reason: ApiError): void;
}

const newKey = (): string => Date.now().toString(36) + Math.random().toString(36).slice(2);

export function createOutbox({ id: userId, nickname }: Sender, transmit: (frame: object) => void): Outbox {
  const unanswered = new Map<string | undefined, Unanswered>();
  /** The server failed on it, perhaps after saving it. */
  let doubtful: Unanswered['frame'] | undefined;
  return {
    send: (text) =>
      new Promise((resolve, reject) => {
        const key = doubtful?.text === text ? doubtful.key : newKey();
        const frame = { key, userId, nickname, text, sentAt: new Date() };
        unanswered.set(key, { frame, resolve, reject });
        transmit(frame);
      }),
    resend() {
      for (const { frame } of unanswered.values()) transmit(frame);
    },
    settle(event) {
      if (event.type !== 'accepted' && event.type !== 'refused') return;
      const message = unanswered.get(event.key);
      unanswered.delete(event.key);
      if (event.type === 'accepted') {
        doubtful = undefined;
        return message?.resolve();
      }
      if (event.code === 'server_error') doubtful = message?.frame;
      message?.reject(new ApiError(event.code, event.details));
    },
    abandon(reason) {
      for (const { reject } of unanswered.values()) reject(reason);
      unanswered.clear();
    },
  };
}
