import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { Room } from './room';

vi.useFakeTimers();

function listenedRoom() {
  const room = new Room();
  const heard = [];
  room.members.add({ send: (frame) => heard.push({ ...JSON.parse(frame), at: Date.now() }) });
  return { room, heard };
}

test('every message goes out once, in order, within 250 ms, and at once after a silence', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(600), { maxLength: 60 }), (gaps) => {
      const { room, heard } = listenedRoom();
      const posts = gaps.map((gap, id) => {
        vi.advanceTimersByTime(gap);
        room.post({ id });
        return { id, latest: Date.now() + (id === 0 || gap > 500 ? 0 : 250) };
      });
      vi.runAllTimers();

      const deliveries = heard.flatMap(({ messages, at }) => messages.map(({ id }) => ({ id, at })));
      expect(deliveries.map(({ id }) => id)).toEqual(posts.map(({ id }) => id));
      expect(deliveries.filter(({ id, at }) => at > posts[id].latest)).toEqual([]);
      expect(heard.filter(({ at }, index) => at - heard[index - 1]?.at < 200)).toEqual([]);
    }),
  );
});

test('a message that is hidden while it waits for its batch never goes out', () => {
  const { room, heard } = listenedRoom();
  for (const id of ['1', '2', '3']) room.post({ id });
  room.hide('2');
  vi.runAllTimers();

  expect(heard).toMatchObject([
    { messages: [{ id: '1' }] },
    { type: 'hide', messageId: '2' },
    { messages: [{ id: '3' }] },
  ]);
});
