import { once } from 'node:events';
import { HEARTBEAT_SEC } from '@movietv/domain/chat/protocol';
import { DAY_SEC } from '@movietv/domain/time';
import { addDays } from 'date-fns/addDays';
import { expect, vi } from 'vitest';
import { test } from '../../../../../test/support/api-test';
import { insertRoom, joinRoom } from '../../../../../test/support/chat';

vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });

/** Runs the server's intervals, far faster than the clock would, until `outcome` is there. */
async function hurried(outcome) {
  const waiting = Symbol();
  for (;;) {
    const result = await Promise.race([outcome, new Promise((resolve) => setTimeout(resolve, 20, waiting))]);
    if (result !== waiting) return result;
    vi.advanceTimersByTime(1000);
  }
}

function nextCount(client, viewers) {
  const earlier = client.events.length;
  return hurried(client.heard((event, index) => index >= earlier && event.viewers === viewers));
}

test('a socket that answers no ping is dropped, and one that does hears a sign of life', async ({
  server,
}) => {
  const room = await insertRoom(server);
  const dead = await joinRoom(server, room, undefined, { autoPong: false });
  const alive = await joinRoom(server, room);

  vi.advanceTimersByTime(HEARTBEAT_SEC * 1000);
  await once(alive.socket, 'ping');
  await alive.say('This follows my pong');
  expect(alive.events[1].type).toBe('viewers');
  vi.advanceTimersByTime(HEARTBEAT_SEC * 1000);

  expect(await dead.closed).toBe(1006);
  server.clock.advance(HEARTBEAT_SEC);
  expect((await alive.say('Still here')).type).toBe('accepted');
});

test('the viewer count adds up accounts on all processes, and forgets one that stopped', async ({
  server,
}) => {
  const room = await insertRoom(server);
  const sibling = await server.startSibling();
  const first = await joinRoom(server, room);
  await joinRoom(server, room, first);
  await joinRoom(server, await insertRoom(server));
  const [second] = [await joinRoom(sibling, room), await joinRoom(sibling, room)];

  expect(await nextCount(first, 3)).toEqual({ type: 'viewers', viewers: 3 });
  expect((await joinRoom(server, room, first)).events[0]).toEqual({ type: 'joined', viewers: 3 });
  second.socket.close();
  await nextCount(first, 2);
  await sibling.stop();
  server.clock.advance(10);
  await nextCount(first, 1);
});

test('a silent socket closes when its pass runs out, unless the pass was renewed', async ({ server }) => {
  const room = await insertRoom(server);
  const [renewed, lapsed] = [await joinRoom(server, room), await joinRoom(server, room)];
  const periodEnd = addDays(server.clock.now(), 60);
  await server.db.updateTable('entitlements').set({ periodEnd }).where('userId', '=', renewed.id).execute();

  server.clock.advance(30 * DAY_SEC);

  expect(await hurried(lapsed.closed)).toBe('pass_required');
  expect((await renewed.say('Still here')).type).toBe('accepted');
});

test('a room closes with its channel', async ({ server }) => {
  const room = await insertRoom(server);
  const viewer = await joinRoom(server, room);
  await server.db.deleteFrom('channels').where('chatRoom', '=', room).execute();
  expect(await hurried(viewer.closed)).toBe('not_found');
});

test('someone who is no longer an editor no longer reads without a pass', async ({ server }) => {
  const editor = await joinRoom(server, await insertRoom(server), await server.signIn({ role: 'editor' }));
  await server.signIn({ phone: editor.phone, role: 'viewer' });
  expect(await hurried(editor.closed)).toBe('pass_required');
});
