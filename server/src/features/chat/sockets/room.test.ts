import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { Room } from './room';

vi.useFakeTimers({ toFake: ['setTimeout', 'Date'] });

function listenedRoom() {
  const room = new Room();
  const heard = [];
  room.members.add({ send: (frame) => heard.push({ ...JSON.parse(frame), at: Date.now() }) });
  return { room, heard };
}

test('every message goes out once, in order, within 250 ms, and at once after a silence', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(600), { maxLength: 60 }), async (gaps) => {
      const { room, heard } = listenedRoom();
      const posts = [];
      for (const [id, gap] of gaps.entries()) {
        await vi.advanceTimersByTimeAsync(gap);
        room.post({ id });
        posts.push({ id, latest: Date.now() + (id === 0 || gap > 500 ? 0 : 250) });
      }
      await vi.runAllTimersAsync();

      const deliveries = heard.flatMap(({ messages, at }) => messages.map(({ id }) => ({ id, at })));
      expect(deliveries.map(({ id }) => id)).toEqual(posts.map(({ id }) => id));
      expect(deliveries.filter(({ id, at }) => at > posts[id].latest)).toEqual([]);
      expect(heard.filter(({ at }, index) => at - heard[index - 1]?.at < 200)).toEqual([]);
    }),
  );
});

test('a message that is hidden while it waits for its batch never goes out', async () => {
  const { room, heard } = listenedRoom();
  for (const id of ['1', '2', '3']) room.post({ id });
  room.hide('2');
  await vi.runAllTimersAsync();

  expect(heard).toMatchObject([
    { messages: [{ id: '1' }] },
    { type: 'hide', messageId: '2' },
    { messages: [{ id: '3' }] },
  ]);
});

test('a large room lets other work run while it is being written to', async () => {
  const room = new Room();
  const send = vi.fn();
  while (room.members.size < 5000) room.members.add({ send });

  room.post({ id: '1' });
  await new Promise(setImmediate);

  expect(send.mock.calls.length).toBeLessThan(1000);
  await new Promise((resolve) => ([...room.members].at(-1).send = resolve));
  expect(send).toHaveBeenCalledTimes(4999);
});
