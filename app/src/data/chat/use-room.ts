import { createContext, use, useEffect, useMemo } from 'react';
import { useOnline } from '@/platform/network';
import { SERVER_ORIGIN } from '@/platform/server-address';
import { useSession } from '../session';
import type { Chat, ChatRoom } from './chat';
import { socketRoom } from './socket-room';

const socketChat: Chat = {
  room(name) {
    const session = useSession.getState();
    if (!session) throw new Error('Chat was opened outside the guards');
    // eslint-disable-next-line no-restricted-globals -- a phone build always has SERVER_ORIGIN
    return socketRoom({ ...session, origin: SERVER_ORIGIN || location.origin, online: useOnline }, name);
  },
};

export const ChatContext = createContext(socketChat);

/** Stays in the room while the component is mounted. */
export function useRoom(name: string): ChatRoom {
  const chat = use(ChatContext);
  const room = useMemo(() => chat.room(name), [chat, name]);
  useEffect(() => {
    room.join();
    return room.leave;
  }, [room]);
  return room;
}
