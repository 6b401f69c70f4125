import { onTestFinished, vi } from 'vitest';
import WebSocket from 'ws';
import { createStore } from 'zustand/vanilla';
import { socketRoom } from '@/data/chat/socket-room';
import { insertRoom, judge, textsOf } from '../support/chat';
import { signInWithPass } from '../support/rows';
import { testClock } from '../support/test-clock';
import { memoryRooms } from './memory-chat';

/** Joins a room on a device whose network can be cut. */
async function enter(user, roomOn) {
  const online = createStore(() => true);
  const room = roomOn(online);
  const until = (holds) =>
    new Promise((resolve) => {
      const check = (state) => holds(state) && resolve(state);
      room.state.subscribe(check);
      check(room.state.getState());
    });
  const reaches = (status) => until((state) => state.status === status);

  room.join();
  onTestFinished(room.leave);
  await reaches('connected');
  return { ...room, user, online, until, reaches, texts: () => textsOf(room.state.getState().messages) };
}

export function memoryWorld() {
  const clock = testClock();
  const rooms = memoryRooms(clock);
  return {
    clock,
    hide: rooms.hide,
    enter(nickname) {
      const user = { id: nickname, nickname };
      return enter(user, (online) => rooms.chatFor(user, online).room('sports'));
    },
  };
}

/** One new room. Viewers take the given server processes in turn. */
export async function socketWorld(...processes) {
  // Node 20 has none.
  vi.stubGlobal('WebSocket', WebSocket);
  const [server] = processes;
  const room = await insertRoom(server);
  const editor = await server.signIn({ role: 'editor' });
  let entered = 0;
  return {
    clock: server.clock,
    hide: (message) => judge(editor, message, 'hide'),
    async enter(nickname) {
      const { origin } = processes[entered++ % processes.length];
      const user = await signInWithPass(server, { nickname });
      return enter(user, (online) => socketRoom({ origin, token: user.token, user, online }, room));
    },
  };
}
