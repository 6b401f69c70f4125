import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { accountApi } from '@movietv/domain/account/api';
import { deletionApi } from '@movietv/domain/account/deletion-api';
import { authApi } from '@movietv/domain/auth/api';
import { billingApi } from '@movietv/domain/billing/api';
import { chatApi } from '@movietv/domain/chat/api';
import { clipsApi } from '@movietv/domain/clips/api';
import { expect, test } from 'vitest';
import { ownServer } from '../../../../test/support/api-test';
import { checkout, insertNewRelease, notify, waitingOrder } from '../../../../test/support/billing';
import { insertRoom, joinRoom, judge, sayInTurn } from '../../../../test/support/chat';
import { publishFilm } from '../../../../test/support/films';
import { samplePhoto } from '../../../../test/support/photos';
import { playEpisode } from '../../../../test/support/playbacks';
import { like, watch } from '../../../../test/support/viewing';

const PERSON = { phone: '+821048217395', nickname: '잊힐사람', membershipNo: 'PARTNER7731' };

/** The tables and the media files in which any of the texts stands. PostgreSQL says which tables there are. */
async function placesHolding({ pool, settings }, texts) {
  const holds = (content) => texts.some((text) => content.includes(text));
  const places = [];
  for (const { name } of (await pool.query('select relid::regclass::text as name from pg_stat_user_tables'))
    .rows) {
    if (holds(JSON.stringify((await pool.query(`select * from ${name}`)).rows))) places.push(name);
  }
  for (const entry of await readdir(settings.MEDIA_DIR, { recursive: true, withFileTypes: true })) {
    const path = join(entry.parentPath, entry.name);
    if (holds(path) || (entry.isFile() && holds(await readFile(path)))) places.push(path);
  }
  return places;
}

async function useEveryFeature(server, viewer, editor) {
  const { call } = viewer;
  const film = await publishFilm(server);
  const [episode] = film.episodes;
  await call(authApi.sendCode, { body: PERSON });
  await call(accountApi.setPhoto, { file: await samplePhoto() });
  await call(billingApi.saveMembership, { body: PERSON });
  await checkout(viewer);
  await Promise.all([like(viewer, film), watch(viewer, episode, 2), playEpisode(viewer, episode)]);
  await call(clipsApi.create, { body: { episodeId: episode.id, name: 'Mine', startSec: 0, endSec: 4 } });

  const room = await insertRoom(server);
  const [own] = await sayInTurn(server, await joinRoom(server, room, viewer), 'Hello');
  const [other] = await sayInTurn(server, await joinRoom(server, room), 'Go away');
  await call(chatApi.report, { params: { messageId: other.id }, body: { reason: 'abuse' } });
  await call(chatApi.block, { params: { userId: other.userId } });
  await judge(editor, own, 'ban');
}

test('after a deletion, nothing in the database or the media leads to the person, and the orders remain', async () => {
  const server = await ownServer();
  const { services, db, standIns } = server;
  const viewer = await server.signIn({ phone: PERSON.phone, nickname: PERSON.nickname });
  const editor = await server.signIn({ role: 'editor' });
  await useEveryFeature(server, viewer, editor);
  await waitingOrder(server, viewer, await insertNewRelease(server));
  await viewer.call(deletionApi.request);
  await server.signIn(PERSON);

  const { photoKey } = await db
    .selectFrom('users')
    .where('id', '=', viewer.id)
    .selectAll()
    .executeTakeFirst();
  const { key: billingKey } = await db.selectFrom('billingKeys').selectAll().executeTakeFirst();
  const traces = [
    PERSON.phone.slice(-8),
    PERSON.nickname,
    PERSON.membershipNo,
    viewer.id,
    photoKey,
    billingKey,
  ];
  const { rows: aboutViewers } = await services.pool.query(
    "select distinct conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass",
  );
  // A new table about viewers fails here, until `useEveryFeature` puts a row in it.
  expect(await placesHolding(services, traces)).toEqual(
    expect.arrayContaining([...aboutViewers.map(({ name }) => name), expect.stringContaining(photoKey)]),
  );

  const [request] = (await editor.call(deletionApi.list, { query: {} })).items;
  await editor.call(deletionApi.complete, { params: request });
  await standIns.payments.approveWaiting();
  for (const { orderId } of standIns.payments.ledger.list()) await notify(server, orderId);
  await server.work();

  await expect.poll(() => placesHolding(services, traces), { interval: 250 }).toEqual([]);
  await expect
    .poll(() => db.selectFrom('orders').select(['kind', 'status', 'userId']).orderBy('kind').execute())
    .toEqual([
      { kind: 'film', status: 'refunded', userId: null },
      { kind: 'pass', status: 'paid', userId: null },
    ]);
});
