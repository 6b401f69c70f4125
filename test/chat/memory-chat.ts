import { HISTORY_LENGTH, MESSAGE_WAIT_SEC, requireMessageText } from '@movietv/domain/chat/rules';
import { ApiError } from '@movietv/domain/errors';
import { secondsUntil } from '@movietv/domain/time';
import { createStore } from 'zustand/vanilla';
import { unjoinedRoom } from '@/data/chat/room-state';

/** Rooms that live in memory. `chatFor` gives the app's `Chat` for one viewer's device. */
export function memoryRooms(clock) {
  const seats = new Set();
  const nextTurns = new Map();
  const saved = [];
  const hiddenIds = [];

  function refresh() {
    const present = [...seats].filter((seat) => seat.online.getState());
    for (const seat of seats) {
      const inRoom = ({ room }) => room === seat.room;
      const shown = saved.filter((message) => inRoom(message) && !hiddenIds.includes(message.id));
      const viewers = new Set(present.filter(inRoom).map(({ user }) => user.id)).size;
      seat.state.setState(
        present.includes(seat)
          ? {
              status: 'connected',
              messages: shown.slice(-HISTORY_LENGTH),
              hiddenIds: [...hiddenIds],
              viewers,
            }
          : { status: 'reconnecting' },
      );
    }
  }

  function post({ room, user, state }, typed) {
    const text = requireMessageText(typed);
    if (state.getState().status !== 'connected') throw new ApiError('unreachable');
    const now = clock.now();
    const retryAfterSec = secondsUntil(nextTurns.get(user.id) ?? 0, now);
    if (retryAfterSec > 0) throw new ApiError('message_too_soon', { retryAfterSec });

    nextTurns.set(user.id, +now + MESSAGE_WAIT_SEC * 1000);
    const sender = { userId: user.id, nickname: user.nickname };
    saved.push({ id: String(saved.length + 1), room, ...sender, text, sentAt: now.toISOString() });
    refresh();
  }

  function roomAt(seat) {
    return {
      state: seat.state,
      join() {
        seats.add(seat);
        refresh();
      },
      leave() {
        seats.delete(seat);
        refresh();
      },
      send: async (typed) => post(seat, typed),
    };
  }

  return {
    chatFor(user, online = createStore(() => true)) {
      online.subscribe(refresh);
      return { room: (room) => roomAt({ room, user, online, state: createStore(unjoinedRoom) }) };
    },
    hide(message) {
      hiddenIds.push(message.id);
      refresh();
    },
  };
}
