import { isMissing } from '@movietv/domain/errors';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoredFolder } from '@/platform/device-storage';

/** A request that has had no answer for this long no longer holds back the next about its subject. */
const STALLED_MS = 8000;

interface Delivery<Change> {
  /** A change replaces any earlier one about the same subject. */
  subjectOf: (change: Change) => string;
  send: (change: Change) => Promise<unknown>;
  onSentByOtherTab: (change: Change) => void;
}

type Folder<Change> = StoredFolder<{ change: Change; queuedAt: number }>;

export interface OfflineQueue<Change> {
  /** What the server has not taken yet, oldest first. */
  waiting: StoreApi<Change[]>;
  /** Takes up what an account left on this device, and follows what its other tabs do. */
  open(folder: Folder<Change>): Promise<void>;
  close(): void;
  add(change: Change): void;
  flush(): void;
}

/**
 * Changes that are kept on the device until the server has them. `add` starts both the write and the
 * request before it returns, and nothing here waits on a timer: the page may be closing, or the phone locked.
 */
export function createOfflineQueue<Change>(delivery: Delivery<Change>): OfflineQueue<Change> {
  const { subjectOf, send, onSentByOtherTab } = delivery;
  const waiting = createStore<Change[]>(() => []);
  const sentAt = new Map<string, number>();
  let folder: Folder<Change> | undefined;
  let stopFollowing: (() => void) | undefined;

  const latestOf = (subject: string): Change | undefined =>
    waiting.getState().find((change) => subjectOf(change) === subject);

  function replace(subject: string, ...by: Change[]): void {
    waiting.setState(
      (changes) => [...changes.filter((change) => subjectOf(change) !== subject), ...by],
      true,
    );
  }

  async function deliver(change: Change): Promise<void> {
    const subject = subjectOf(change);
    if (Math.abs(Date.now() - (sentAt.get(subject) ?? 0)) < STALLED_MS) return;
    sentAt.set(subject, Date.now());
    const settled = await send(change).then(() => true, isMissing);
    sentAt.delete(subject);
    const latest = latestOf(subject);
    if (latest && latest !== change) return deliver(latest);
    if (!latest || !settled) return;
    replace(subject);
    await folder?.at(subject).remove();
  }

  async function follow(subject: string): Promise<void> {
    const kept = await folder?.at(subject).load();
    const known = latestOf(subject);
    if (kept && folder) return replace(subject, kept.change);
    if (!known || sentAt.has(subject)) return;
    onSentByOtherTab(known);
    replace(subject);
  }

  const flush = (): void => waiting.getState().forEach((change) => void deliver(change));

  return {
    waiting,
    flush,
    async open(opened) {
      folder = opened;
      stopFollowing?.();
      stopFollowing = opened.watch((subject) => void follow(subject));
      const left = (await opened.loadAll())
        .sort((a, b) => a.queuedAt - b.queuedAt)
        .map(({ change }) => change);
      if (folder !== opened) return;
      for (const change of [...left, ...waiting.getState()]) replace(subjectOf(change), change);
      flush();
    },
    close() {
      folder = undefined;
      stopFollowing?.();
      waiting.setState([], true);
    },
    add(change) {
      if (!folder) return;
      replace(subjectOf(change), change);
      void folder.at(subjectOf(change)).save({ change, queuedAt: Date.now() });
      flush();
    },
  };
}
