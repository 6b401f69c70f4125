import type { ChatMessage } from '@movietv/domain/chat/api';
import type { ChatEvent } from '@movietv/domain/chat/protocol';
import { HISTORY_LENGTH } from '@movietv/domain/chat/rules';
import type { RoomState } from './chat';

export const unjoinedRoom = (): RoomState => ({ status: 'connecting', messages: [], hiddenIds: [] });

/** History, an acknowledgement and a batch may all bring the same message, and in any order. */
function merge(state: RoomState, arrived: ChatMessage[]): RoomState {
  const byId = new Map([...arrived, ...state.messages].map((message) => [message.id, message]));
  for (const id of state.hiddenIds) byId.delete(id);
  const messages = [...byId.values()].sort((a, b) => Number(a.id) - Number(b.id));
  return { ...state, messages: messages.slice(-HISTORY_LENGTH) };
}

export function applyEvent(state: RoomState, event: ChatEvent): RoomState {
  switch (event.type) {
    case 'joined':
    case 'viewers':
      return { ...state, viewers: event.viewers };
    case 'messages':
      return merge(state, event.messages);
    case 'accepted':
      return merge(state, [event.message]);
    case 'hide':
      return merge({ ...state, hiddenIds: [...state.hiddenIds, event.messageId] }, []);
    default:
      return state;
  }
}
