import { setImmediate as settle } from 'node:timers/promises';
import { ApiError } from '@movietv/domain/errors';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createOfflineQueue } from './offline-queue';

// As on a locked Android phone, no timer fires in these tests.
beforeEach(() => void vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'setInterval'] }));
afterEach(() => void vi.useRealTimers());

/** Each `open` is one tab's view of it. */
function deviceStore() {
  const [entries, watchers] = [new Map(), new Set()];
  function open() {
    let own;
    const tellOthers = (name) => watchers.forEach((watcher) => watcher !== own && watcher(name));
    return {
      at: (name) => ({
        load: async () => structuredClone(entries.get(name)),
        save: async (entry) => entries.set(name, entry) && tellOthers(name),
        remove: async () => entries.delete(name) && tellOthers(name),
      }),
      loadAll: async () => structuredClone([...entries.values()]),
      watch: (watcher) => watchers.add((own = watcher)) && (() => watchers.delete(watcher)),
    };
  }
  return { open, kept: () => [...entries.values()].map(({ change }) => change) };
}

async function openQueue(send, store = deviceStore(), onSentByOtherTab = () => {}) {
  const queue = createOfflineQueue({ subjectOf: ({ id }) => id, send, onSentByOtherTab });
  await queue.open(store.open());
  return queue;
}

const refuse = (code) => () => Promise.reject(new ApiError(code));
const never = () => new Promise(() => {});

test('a change is both stored and sent before `add` returns', async () => {
  const [send, store] = [vi.fn(never), deviceStore()];
  (await openQueue(send, store)).add({ id: 'a' });
  expect(store.kept()).toEqual([{ id: 'a' }]);
  expect(send).toHaveBeenCalledOnce();
});

test('only the last change about a subject is sent after a restart', async () => {
  const store = deviceStore();
  const offline = await openQueue(refuse('unreachable'), store);
  for (const liked of [true, false, true]) offline.add({ id: 'a', liked });
  await settle();

  const send = vi.fn(async () => {});
  await openQueue(send, store);
  await settle();
  expect(send.mock.calls).toEqual([[{ id: 'a', liked: true }]]);
  expect(store.kept()).toEqual([]);
});

test('a change that can never be taken is dropped, and one that failed waits without blocking', async () => {
  const queue = await openQueue(async ({ id }) => id === 'fine' || refuse(id)());
  for (const id of ['not_found', 'server_error', 'fine']) queue.add({ id });
  await settle();
  expect(queue.waiting.getState()).toEqual([{ id: 'server_error' }]);
});

test('a request that never answers does not hold back the save ten seconds later', async () => {
  const send = vi.fn(never);
  const queue = await openQueue(send);
  queue.add({ id: 'a', positionSec: 10 });
  vi.setSystemTime(Date.now() + 10_000);
  queue.add({ id: 'a', positionSec: 20 });
  expect(send).toHaveBeenLastCalledWith({ id: 'a', positionSec: 20 });
});

test("the next account gets none of the last one's changes, even those made as it left", async () => {
  const queue = await openQueue(refuse('unreachable'));
  queue.add({ id: 'a' });
  queue.close();
  queue.add({ id: 'b' });
  const next = deviceStore();
  await queue.open(next.open());
  await settle();
  expect([queue.waiting.getState(), next.kept()]).toEqual([[], []]);
});

test("two tabs keep each other's changes, and neither sends one that the other has replaced", async () => {
  const [store, send, onSentByOtherTab] = [deviceStore(), vi.fn(refuse('unreachable')), vi.fn()];
  const [first, second] = [await openQueue(send, store, onSentByOtherTab), await openQueue(send, store)];
  first.add({ id: 'a', liked: true });
  first.add({ id: 'b', liked: true });
  await settle();
  second.add({ id: 'b', liked: false });
  await settle();
  const wanted = [
    { id: 'a', liked: true },
    { id: 'b', liked: false },
  ];
  expect(store.kept()).toEqual(wanted);

  send.mockReset().mockResolvedValue();
  for (const tab of [second, first]) {
    tab.flush();
    await settle();
  }
  expect(send.mock.calls.flat()).toEqual(wanted);
  expect(onSentByOtherTab.mock.calls.flat()).toEqual(wanted);
});

test('the server ends with what was wanted last, however requests overtake each other or fail', async () => {
  const change = fc.record({ id: fc.constantFrom('a', 'b'), value: fc.nat(), fails: fc.boolean() });
  const property = fc.asyncProperty(fc.scheduler(), fc.array(change), async (scheduler, changes) => {
    const [server, wanted] = [{}, {}];
    let mended = false;
    const queue = await openQueue(async ({ id, value, fails }) => {
      await scheduler.schedule(Promise.resolve());
      if (fails && !mended) throw new ApiError('unreachable');
      server[id] = value;
    });
    for (const each of changes) {
      void scheduler.schedule(Promise.resolve()).then(() => {
        wanted[each.id] = each.value;
        queue.add({ ...each });
      });
    }
    await scheduler.waitIdle();
    mended = true;
    queue.flush();
    await scheduler.waitIdle();
    expect([server, queue.waiting.getState()]).toEqual([wanted, []]);
  });
  await fc.assert(property);
});
