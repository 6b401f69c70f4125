import type { ChatMessage } from '@movietv/domain/chat/api';
import { useState } from 'react';
import { useStore } from 'zustand';
import type { ChatRoom } from '@/data/chat/chat';

interface ShownMessages {
  newestFirst: ChatMessage[];
  /** Some have come since the list was held. */
  hasNews: boolean;
}

/** Follows the room. While the viewer is scrolled back it holds the messages that it had, and renders for no others. */
export function useShownMessages(room: ChatRoom, blocked: Set<string>, scrolledBack: boolean): ShownMessages {
  // While disconnected, what is held could miss a hide.
  const holds = useStore(room.state, ({ status }) => scrolledBack && status === 'connected');
  const [held, setHeld] = useState<ChatMessage[]>();
  const messages = useStore(room.state, (state) => held ?? state.messages);
  if (holds !== !!held) setHeld(holds ? messages : undefined);

  const hiddenIds = useStore(room.state, (state) => state.hiddenIds);
  const isShown = ({ id, userId }: ChatMessage): boolean => !blocked.has(userId) && !hiddenIds.includes(id);
  const newestFirst = messages.filter(isShown).reverse();
  const hasNews = useStore(
    room.state,
    (state) => !!held && state.messages.findLast(isShown)?.id !== newestFirst[0]?.id,
  );
  return { newestFirst, hasNews };
}
