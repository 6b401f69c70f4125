import { authApi } from '@movietv/domain/auth/api';
import { DAY_SEC, HOUR_SEC } from '@movietv/domain/time';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { outcomeOf, ownServer, test } from '../../../../test/support/api-test';
import { checkout, insertNewRelease } from '../../../../test/support/billing';
import { playEpisode, playSegment, renew, statusOf } from '../../../../test/support/playbacks';
import { prunePlaybacks } from './leases';

test('a signature is refused with any character altered, and for another video', async ({ server }) => {
  const { path, episode } = await playSegment(server);
  const other = await playSegment(server);
  const signature = path.split('/')[2];
  expect(await statusOf(server, path)).toBe(200);
  expect(await statusOf(server, other.path)).toBe(200);

  const altered = [...signature].map((letter, at, letters) =>
    letters.with(at, letter === 'a' ? 'b' : 'a').join(''),
  );
  for (const forged of [
    ...altered,
    signature.slice(0, -1),
    `${signature}a`,
    `${signature.slice(0, -1)}가`,
    '%00',
  ]) {
    expect(await statusOf(server, path.replace(signature, forged)), forged).toBe(403);
  }
  expect(await statusOf(server, path.replace(episode.videoKey, other.episode.videoKey))).toBe(403);
});

test('a lease lapses without renewals, and a renewal revives the same address on every process', async ({
  server,
}) => {
  const sibling = await server.startSibling();
  const { viewer, playback, path } = await playSegment(server);
  const statuses = () => Promise.all([statusOf(server, path), statusOf(sibling, path)]);

  server.clock.advance(200);
  expect(await statuses()).toEqual([200, 200]);
  expect(await renew(viewer, playback)).toEqual({ leaseSec: 300 });
  server.clock.advance(200);
  expect(await statuses()).toEqual([200, 200]);
  server.clock.advance(101);
  expect(await statuses()).toEqual([403, 403]);

  server.clock.advance(HOUR_SEC);
  await renew(viewer, playback);
  expect(await statuses()).toEqual([200, 200]);
});

test('only the sign-in that started a playback can renew it', async ({ server }) => {
  const { viewer, playback } = await playSegment(server);
  const stranger = (await playSegment(server)).viewer;

  expect(await outcomeOf(renew(stranger, playback))).toBe('not_found');
  expect(await outcomeOf(renew(await server.signIn({ phone: viewer.phone }), playback))).toBe('not_found');
});

test('a renewal is refused once the title is unpublished, the episode is deleted or the pass has run out', async ({
  server,
}) => {
  const [unpublished, deleted, expired] = [
    await playSegment(server),
    await playSegment(server),
    await playSegment(server),
  ];
  const renewal = ({ viewer, playback }) => outcomeOf(renew(viewer, playback));

  await server.db
    .updateTable('titles')
    .set({ published: false })
    .where('id', '=', unpublished.title.id)
    .execute();
  expect(await renewal(unpublished)).toBe('not_found');
  await server.db.deleteFrom('episodes').where('id', '=', deleted.episode.id).execute();
  expect(await renewal(deleted)).toBe('not_found');
  expect(await renewal(expired)).toBe('ok');
  server.clock.advance(31 * DAY_SEC);
  expect(await renewal(expired)).toBe('pass_required');
});

test("signing out revokes a playback on another process, and leaves others' alone", async ({ server }) => {
  const sibling = await server.startSibling();
  const [leaving, staying] = [await playSegment(server), await playSegment(server)];
  expect(await statusOf(sibling, leaving.path)).toBe(200);

  await leaving.viewer.call(authApi.signOut);

  await expect.poll(() => statusOf(sibling, leaving.path)).toBe(403);
  expect(await statusOf(sibling, staying.path)).toBe(200);
});

test('a refund revokes a playback on another process, for good', async ({ server }) => {
  const sibling = await server.startSibling();
  const [viewer, film] = [await server.signIn(), await insertNewRelease(server)];
  const { orderId } = await checkout(viewer, film);
  const playback = await playEpisode(viewer, film.episodes[0]);
  const [{ url }] = playback.sources;
  expect(await statusOf(sibling, url)).toBe(200);

  await server.standIns.payments.refund(orderId);

  await expect.poll(() => statusOf(sibling, url)).toBe(403);
  expect(await outcomeOf(renew(viewer, playback))).toBe('purchase_required');
});

test('a process forgets its leases when it loses the bus', async () => {
  const server = await ownServer();
  const { path } = await playSegment(server);
  expect(await statusOf(server, path)).toBe(200);
  await server.db.deleteFrom('sessions').execute();
  expect(await statusOf(server, path)).toBe(200);

  await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query = 'listen bus'`.execute(server.db);

  await expect.poll(() => statusOf(server, path)).toBe(403);
});

test('playbacks are pruned two days after their last lease', async ({ server }) => {
  const old = await playSegment(server);
  server.clock.advance(DAY_SEC);
  const recent = await playSegment(server);
  server.clock.advance(DAY_SEC + HOUR_SEC);

  await server.runJob(prunePlaybacks);

  expect(await outcomeOf(renew(old.viewer, old.playback))).toBe('not_found');
  expect(await outcomeOf(renew(recent.viewer, recent.playback))).toBe('ok');
});
