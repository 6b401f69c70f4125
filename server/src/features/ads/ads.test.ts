import { adsApi } from '@movietv/domain/ads/api';
import { clipsApi } from '@movietv/domain/clips/api';
import { playbackApi } from '@movietv/domain/playback/api';
import { expect } from 'vitest';
import { outcomeOf, test as base } from '../../../../test/support/api-test';
import { insertNewRelease } from '../../../../test/support/billing';
import { sampleVideo, uploadFile } from '../../../../test/support/films';
import { outcomeBetween } from '../../../../test/support/locks';
import { playEpisode, renew, statusOf } from '../../../../test/support/playbacks';
import { insertPass, insertPurchase, insertTitle } from '../../../../test/support/rows';
import { encodeNow } from '../media/videos';

const test = base.extend({
  async editor({ server }, use) {
    await server.db.deleteFrom('ads').execute();
    await use(await server.signIn({ role: 'editor' }));
  },
});

const listAds = async (editor, query = {}) => (await editor.call(adsApi.list, { query })).items;
const playTrailer = (viewer, { id }) => viewer.call(playbackApi.playTrailer, { params: { id } });
const readyVideo = async (server) => (await insertTitle(server, { durationSec: 15 })).episodes[0].videoKey;
const filmWithTrailer = async (server, fields) =>
  insertNewRelease(server, { trailerKey: await readyVideo(server), ...fields });

async function insertAd(server) {
  const ad = { name: 'Spring sale', videoKey: await readyVideo(server), createdAt: server.clock.now() };
  return server.db.insertInto('ads').values(ad).returning('id').executeTakeFirstOrThrow();
}

async function uploadAd(server, editor, seconds) {
  const uploadId = await uploadFile(server, editor, await sampleVideo({ seconds, rate: 2, sound: false }));
  await editor.call(adsApi.create, { body: { name: `${seconds} seconds`, uploadId } });
  await encodeNow(server.services, (await listAds(editor))[0].video.key);
  return (await listAds(editor))[0];
}

test('an ad of 31 s is refused, and one of 30 s runs', async ({ server, editor }) => {
  const [viewer, film] = [await server.signIn(), await filmWithTrailer(server)];

  expect((await uploadAd(server, editor, 31)).video.failure.code).toBe('video_too_long');
  expect((await playTrailer(viewer, film)).ad).toBeNull();

  await uploadAd(server, editor, 30);
  const { ad } = await playTrailer(viewer, film);
  expect(ad.durationSec).toBe(30);
  expect(await statusOf(server, ad.url)).toBe(200);
});

test('an ad comes before a trailer and a bought film, but not before a clip or for a pass holder', async ({
  server,
  editor,
}) => {
  const [params, film, viewer] = [
    await insertAd(server),
    await filmWithTrailer(server),
    await server.signIn(),
  ];
  const [episode] = film.episodes;
  await insertPurchase(server, viewer, film);
  const clip = await viewer.call(clipsApi.create, {
    body: { episodeId: episode.id, name: 'Encore', startSec: 0, endSec: 9 },
  });
  const withAds = async () => ({
    trailer: (await playTrailer(viewer, film)).ad !== null,
    film: (await playEpisode(viewer, episode)).ad !== null,
    clip: (await viewer.call(playbackApi.playClip, { params: clip })).ad !== null,
  });
  const none = { trailer: false, film: false, clip: false };

  await editor.call(adsApi.update, { params, body: { enabled: false, was: { enabled: true } } });
  expect(await withAds()).toEqual(none);
  await editor.call(adsApi.update, { params, body: { enabled: true, was: { enabled: false } } });
  expect(await withAds()).toEqual({ trailer: true, film: true, clip: false });
  await insertPass(server, viewer);
  expect(await withAds()).toEqual(none);
});

test("an unpublished title's trailer is refused", async ({ server }) => {
  const draft = await filmWithTrailer(server, { published: false });
  expect(await outcomeOf(playTrailer(await server.signIn(), draft))).toBe('not_found');
});

test('a play counts once, when its own viewer reports it', async ({ server, editor }) => {
  await insertAd(server);
  const viewer = await server.signIn();
  const { id } = await playTrailer(viewer, await filmWithTrailer(server));
  const report = (reporter) => outcomeOf(reporter.call(playbackApi.countAdPlay, { params: { id } }));

  expect(await report(editor)).toBe('not_found');
  expect(await listAds(editor)).toMatchObject([{ plays: 0 }]);
  expect(await Promise.all([viewer, viewer, viewer].map(report))).toEqual(['ok', 'ok', 'ok']);
  expect(await listAds(editor)).toMatchObject([{ plays: 1 }]);
});

test('a play that is reported as its ad is deleted does not deadlock', async ({ server, editor }) => {
  await insertAd(server);
  const { id } = await playTrailer(editor, await filmWithTrailer(server));
  const outcome = await outcomeBetween(server, {
    first: (db) => db.selectFrom('ads').select('id').forUpdate(),
    request: () => editor.call(playbackApi.countAdPlay, { params: { id } }),
    last: (db) => db.deleteFrom('ads'),
  });
  expect(outcome).toBe('not_found');
});

test('an ad is renamed and found by name, and deleting it ends no playback', async ({ server, editor }) => {
  const [params, viewer] = [await insertAd(server), await server.signIn()];
  const playback = await playTrailer(viewer, await filmWithTrailer(server));

  await editor.call(adsApi.update, {
    params,
    body: { name: ' Summer sale ', was: (await listAds(editor))[0] },
  });
  await editor.call(adsApi.update, { params, body: {} });
  expect(await listAds(editor, { q: 'SUMMER' })).toMatchObject([{ name: 'Summer sale', enabled: true }]);
  expect(await listAds(editor, { q: 'spring' })).toEqual([]);

  await editor.call(adsApi.remove, { params });
  expect(await listAds(editor)).toEqual([]);
  expect(await outcomeOf(renew(viewer, playback))).toBe('ok');
});
