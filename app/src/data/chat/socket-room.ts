import { requireMessageText } from '@movietv/domain/chat/rules';
import { ApiError } from '@movietv/domain/errors';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ChatRoom } from './chat';
import { connect, type Connection } from './connection';
import { createOutbox, type Sender } from './outbox';
import { applyEvent, unjoinedRoom } from './room-state';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 20_000;

interface Device {
  origin: string;
  token: string;
  user: Sender;
  online: StoreApi<boolean>;
}

/** A room on the server, over its WebSocket. */
export function socketRoom({ user, online, ...server }: Device, name: string): ChatRoom {
  const state = createStore(unjoinedRoom);
  const outbox = createOutbox(user, (frame) => connection?.send(frame));
  let connection: Connection | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let stopWatchingNetwork: (() => void) | undefined;
  let failures = 0;

  function open(): void {
    connection = connect(server, name, {
      onReady(messages) {
        failures = 0;
        outbox.resend();
        state.setState({ status: 'connected', messages, hiddenIds: [] });
      },
      onEvent(event) {
        state.setState((before) => applyEvent(before, event));
        outbox.settle(event);
      },
      onLost(refusal) {
        if (!refusal) return reconnect();
        leave(refusal);
        state.setState({ ...unjoinedRoom(), status: 'refused', refusal }, true);
      },
    });
  }

  function close(): void {
    clearTimeout(retry);
    connection?.close();
  }

  /** The wait is random, because a process that stops sends all its viewers back at the same moment. */
  function reconnect(): void {
    close();
    state.setState({ status: 'reconnecting' });
    if (!online.getState()) return;
    retry = setTimeout(open, Math.random() * Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++));
  }

  function leave(reason = new ApiError('unreachable')): void {
    close();
    stopWatchingNetwork?.();
    outbox.abandon(reason);
  }

  return {
    state,
    join() {
      leave();
      state.setState(unjoinedRoom(), true);
      stopWatchingNetwork = online.subscribe(() => {
        failures = 0;
        reconnect();
      });
      if (online.getState()) open();
      else reconnect();
    },
    leave: () => leave(),
    async send(typed) {
      const text = requireMessageText(typed);
      if (state.getState().status !== 'connected') throw new ApiError('unreachable');
      await outbox.send(text);
    },
  };
}
