import { isMissing } from '@movietv/domain/errors';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Stored } from '@/platform/device-storage';

/** A request that has had no answer for this long no longer holds back the next about its subject. */
const STALLED_MS = 8000;

interface Delivery<Change> {
  /** A change replaces any earlier one about the same subject. */
  subjectOf: (change: Change) => string;
  send: (change: Change) => Promise<unknown>;
}

export interface OfflineQueue<Change> {
  /** What the server has not taken yet, oldest first. */
  waiting: StoreApi<Change[]>;
  /** Takes up what an account left on this device. */
  open(store: Stored<Change[]>): Promise<void>;
  close(): void;
  add(change: Change): void;
  flush(): void;
}

/**
 * Changes that are kept on the device until the server has them. `add` starts both the write and the
 * request before it returns, and nothing here waits on a timer: the page may be closing, or the phone locked.
 */
export function createOfflineQueue<Change>({ subjectOf, send }: Delivery<Change>): OfflineQueue<Change> {
  const waiting = createStore<Change[]>(() => []);
  const sentAt = new Map<string, number>();
  let store: Stored<Change[]> | undefined;

  function keep(changes: Change[]): void {
    waiting.setState(changes, true);
    void store?.save(changes);
  }

  const including = (changes: Change[], change: Change): Change[] => [
    ...changes.filter((other) => subjectOf(other) !== subjectOf(change)),
    change,
  ];

  async function deliver(change: Change): Promise<void> {
    const subject = subjectOf(change);
    if (Math.abs(Date.now() - (sentAt.get(subject) ?? 0)) < STALLED_MS) return;
    sentAt.set(subject, Date.now());
    const settled = await send(change).then(() => true, isMissing);
    sentAt.delete(subject);
    const latest = waiting.getState().find((other) => subjectOf(other) === subject);
    if (latest === change && settled) keep(waiting.getState().filter((other) => other !== change));
    else if (latest && latest !== change) await deliver(latest);
  }

  const flush = (): void => waiting.getState().forEach((change) => void deliver(change));

  return {
    waiting,
    flush,
    async open(opened) {
      store = opened;
      const left = (await opened.load()) ?? [];
      if (store !== opened) return;
      waiting.setState(waiting.getState().reduce(including, left), true);
      flush();
    },
    close() {
      store = undefined;
      waiting.setState([], true);
    },
    add(change) {
      if (!store) return;
      keep(including(waiting.getState(), change));
      flush();
    },
  };
}
