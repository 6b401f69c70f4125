import { randomUUID } from 'node:crypto';
import { deletionApi } from '@movietv/domain/account/deletion-api';
import { authApi } from '@movietv/domain/auth/api';
import { chatApi } from '@movietv/domain/chat/api';
import { episodeRoom } from '@movietv/domain/chat/rooms';
import { DAY_SEC } from '@movietv/domain/time';
import { expect } from 'vitest';
import { outcomeOf, test } from '../../../../test/support/api-test';
import { checkout } from '../../../../test/support/billing';
import { insertMessages, insertRoom, joinRoom, openSocket } from '../../../../test/support/chat';
import { insertTitle, signInWithPass } from '../../../../test/support/rows';
import { addEmptyEpisodes } from '../catalog/episodes/episodes';

/** The socket and the history endpoint must agree. */
async function expectRefusal(server, viewer, room, code) {
  const client = openSocket(server, viewer, room);
  expect(await client.closed).toBe(code);
  expect(client.events).toEqual([]);
  expect(await outcomeOf(viewer.call(chatApi.history, { query: { room } }))).toBe(code);
}

const roomOfTitle = async (server, fields) => episodeRoom((await insertTitle(server, fields)).episodes[0].id);

test('someone without a pass can neither read, write nor report', async ({ server }) => {
  const room = await insertRoom(server);
  const viewer = await server.signIn();
  const [{ id: messageId }] = await insertMessages(server, viewer, room, ['For subscribers']);

  const eager = openSocket(server, viewer, room);
  eager.socket.on('open', () => eager.say('Let me in'));
  await eager.closed;
  await expectRefusal(server, viewer, room, 'pass_required');
  await expectRefusal(server, { token: 'mtv_unknown', call: server.call }, room, 'sign_in_required');
  const report = viewer.call(chatApi.report, { params: { messageId }, body: { reason: 'spam' } });
  expect(await outcomeOf(report)).toBe('pass_required');
  expect(
    await server.db.selectFrom('chatMessages').where('room', '=', room).select('id').execute(),
  ).toHaveLength(1);
});

test("an entertainment episode's room needs access to its title", async ({ server }) => {
  const room = await roomOfTitle(server, { kind: 'entertainment' });
  const subscriber = await joinRoom(server, room);

  expect((await subscriber.say('ㅋㅋㅋ')).type).toBe('accepted');
  await expectRefusal(server, await server.signIn(), room, 'pass_required');
  const draft = await roomOfTitle(server, { kind: 'entertainment', published: false });
  await expectRefusal(server, subscriber, draft, 'not_found');
});

test('there are no other rooms', async ({ server }) => {
  const viewer = await signInWithPass(server);
  const ofSeries = await roomOfTitle(server, { kind: 'series' });
  for (const room of [ofSeries, episodeRoom(randomUUID()), 'episode:1', 'my own room']) {
    await expectRefusal(server, viewer, room, 'not_found');
  }
});

test('an editor reads without a pass, and needs one to write', async ({ server }) => {
  const room = await insertRoom(server);
  const editor = await joinRoom(server, room, await server.signIn({ role: 'editor' }));
  await (await joinRoom(server, room)).say('Hello');

  const { messages } = await editor.heardText('Hello');
  expect(await editor.call(chatApi.history, { query: { room } })).toEqual(messages);
  expect((await editor.say('Hello back')).code).toBe('pass_required');
});

test('signing out closes the sockets of that device alone, on any process', async ({ server }) => {
  const room = await insertRoom(server);
  const viewer = await signInWithPass(server);
  const sibling = await server.startSibling();
  const phone = await joinRoom(sibling, room, viewer);
  const tablet = await joinRoom(sibling, room, await server.signIn({ phone: viewer.phone }));

  await viewer.call(authApi.signOut);

  expect(await phone.closed).toBe('sign_in_required');
  expect((await tablet.say('Still here')).type).toBe('accepted');
});

test('a refund of the pass closes its sockets', async ({ server }) => {
  const viewer = await server.signIn();
  const { orderId } = await checkout(viewer);
  const client = await joinRoom(server, await insertRoom(server), viewer);

  await server.standIns.payments.refund(orderId);

  expect(await client.closed).toBe('pass_required');
});

test('a deletion request closes sockets, and signing in again opens none', async ({ server }) => {
  const room = await insertRoom(server);
  const client = await joinRoom(server, room);

  await client.call(deletionApi.request);

  expect(await client.closed).toBe('sign_in_required');
  await expectRefusal(server, await server.signIn({ phone: client.phone }), room, 'deletion_pending');
});

test('nothing is accepted once the pass has run out', async ({ server }) => {
  const room = await insertRoom(server);
  const viewer = await joinRoom(server, room);
  server.clock.advance(30 * DAY_SEC);

  void viewer.say('Too late');

  expect(await viewer.closed).toBe('pass_required');
  expect(await (await signInWithPass(server)).call(chatApi.history, { query: { room } })).toEqual([]);
});

test('an episode has no room until its video is ready', async ({ server }) => {
  const { id: titleId } = await insertTitle(server, { kind: 'entertainment' });
  const [episode] = await addEmptyEpisodes(server.db, titleId, [{ name: 'Part 2' }]);
  const { call } = await signInWithPass(server);

  expect(await outcomeOf(call(chatApi.history, { query: { room: episodeRoom(episode.id) } }))).toBe(
    'not_found',
  );
});
