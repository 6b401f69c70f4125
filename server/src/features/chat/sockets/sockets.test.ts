import { once } from 'node:events';
import { PROTOCOL } from '@movietv/domain/chat/protocol';
import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import { ownServer, test } from '../../../../../test/support/api-test';
import { insertRoom, joinRoom, openSocket } from '../../../../../test/support/chat';
import { signInWithPass } from '../../../../../test/support/rows';
import { publish } from '../../../infra/bus';
import { messageSaved } from '../room-news';
import { MAX_SOCKETS_AN_ACCOUNT } from './roster';

const [GOING_AWAY, CUT_OFF, TOO_BIG] = [1001, 1006, 1009];

test('the token is in no address, no answer and no log', async () => {
  const lines = [];
  const server = await ownServer({
    env: { LOG_LEVEL: 'debug' },
    logTo: { write: (line) => lines.push(line) },
  });
  const room = await insertRoom(server);
  await openSocket(server, await server.signIn(), room).closed;
  const { socket, closed } = await joinRoom(server, room);
  socket.send('x'.repeat(20_000));

  expect(await closed).toBe(TOO_BIG);
  expect(socket.protocol).toBe(PROTOCOL);
  expect(lines.join()).toContain('a chat socket failed');
  expect([socket.url, ...lines].join()).not.toContain('mtv_');
});

test.for(['{', 'null', '{"text":5}', '{"text":"hi","key":"\\u0000"}', Buffer.from([0xff, 0])])(
  'the frame %s is refused, and the socket goes on',
  async (frame, { server }) => {
    const client = await joinRoom(server, await insertRoom(server));
    client.socket.send(frame);
    expect((await client.heard((event) => event.type === 'refused')).code).toBe('invalid_input');
    expect((await client.say('Sorry')).type).toBe('accepted');
  },
);

test('a socket that floods is closed', async ({ server }) => {
  const client = await joinRoom(server, await insertRoom(server));
  for (let sent = 0; sent < 50; sent++) client.socket.send('{"text":"spam"}');
  expect(await client.closed).toBe('too_many_requests');
});

test('openings are limited for each account, and for each address without one', async ({ server }) => {
  const sibling = await server.startSibling({
    env: { REQUESTS_PER_ACCOUNT: '1', REQUESTS_PER_ADDRESS: '1' },
  });
  const room = await insertRoom(server);
  const stranger = { token: 'unknown' };
  expect(await openSocket(sibling, stranger, room).closed).toBe('sign_in_required');
  await expect(openSocket(sibling, stranger, room).closed).rejects.toThrow('429');

  const viewer = await joinRoom(sibling, room);
  await expect(openSocket(sibling, viewer, room).closed).rejects.toThrow('429');
  expect((await viewer.say('Still here')).type).toBe('accepted');
  await sibling.stop();
});

test("past the cap, an account's oldest socket makes way", async ({ server }) => {
  const viewer = await signInWithPass(server);
  const clients = [];
  while (clients.length <= MAX_SOCKETS_AN_ACCOUNT) {
    clients.push(await joinRoom(server, await insertRoom(server), viewer));
  }
  expect(await clients[0].closed).toBe('too_many_sockets');
  expect((await clients[1].say('Still here')).type).toBe('accepted');
});

test('a reader that falls behind is dropped, and the others miss nothing', async ({ server }) => {
  const sibling = await server.startSibling();
  const room = await insertRoom(server);
  const [slow, quick] = [await joinRoom(sibling, room), await joinRoom(sibling, room)];
  slow.socket.pause();

  let sent = 0;
  const caughtUp = () => quick.heard((event) => event.messages?.at(-1).id === String(sent));
  while (sibling.http.websocketServer.clients.size === 2 && sent < 10_000) {
    await publish(server.db, messageSaved, { room, message: { id: String(++sent), text: 'x'.repeat(7000) } });
    // However this process is held up, the quick reader never has enough outstanding to be dropped.
    if (sent % 35 === 0) await caughtUp();
  }

  slow.socket.resume();
  expect(await slow.closed).toBe(CUT_OFF);
  await caughtUp();
  expect(quick.events.flatMap((event) => event.messages ?? [])).toHaveLength(sent);
});

test('a process that loses the bus closes its sockets, and takes them back once it has it again', async ({
  server,
}) => {
  const room = await insertRoom(server);
  const client = await joinRoom(server, room);

  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query = 'listen bus'
  `.execute(server.db);

  expect(await client.closed).toBe(GOING_AWAY);
  await expect.poll(() => server.services.bus.connected).toBe(true);
  const returned = await joinRoom(server, room, client);
  const { message } = await returned.say('Back');
  expect((await returned.heardText('Back')).messages).toEqual([message]);
});

test('a shutdown closes sockets, and does not wait for one that never answers', async ({ server }) => {
  const sibling = await server.startSibling();
  const room = await insertRoom(server);
  const [awake, frozen] = [await joinRoom(sibling, room), await joinRoom(sibling, room)];
  frozen.socket.pause();

  await sibling.stop();

  frozen.socket.resume();
  expect([await awake.closed, await frozen.closed]).toEqual([GOING_AWAY, GOING_AWAY]);
}, 20_000);

test('an opening that a shutdown overtakes is refused', async ({ server }) => {
  const sibling = await server.startSibling();
  const [viewer, room] = [await signInWithPass(server), await insertRoom(server)];
  vi.spyOn(sibling.http, 'findViewer').mockImplementation(async () => {
    void sibling.stop();
    await once(sibling.http.websocketServer, 'close');
    return viewer;
  });
  await expect(openSocket(sibling, viewer, room).closed).rejects.toThrow('503');
  await sibling.stop();
});
