import type { ChatMessage } from '@movietv/domain/chat/api';
import type { ApiError } from '@movietv/domain/errors';
import type { StoreApi } from 'zustand/vanilla';

export interface RoomState {
  status: 'connecting' | 'connected' | 'reconnecting' | 'refused';
  /** Why the status is `refused`. */
  refusal?: ApiError;
  /** The last 100, oldest first. */
  messages: ChatMessage[];
  /** The messages that an editor has hidden since the last connection was made. */
  hiddenIds: string[];
  viewers?: number;
}

export interface ChatRoom {
  state: StoreApi<RoomState>;
  /** Connects, and keeps reconnecting until `leave` or a refusal. */
  join: () => void;
  leave: () => void;
  /** Resolves once the message is saved, even if that takes a reconnection. A refusal is an `ApiError`. */
  send: (text: string) => Promise<void>;
}

/** Chat, for one signed-in viewer. */
export interface Chat {
  room(name: string): ChatRoom;
}
