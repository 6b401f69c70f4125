import { randomUUID } from 'node:crypto';
import { playbackApi } from '@movietv/domain/playback/api';
import { expect } from 'vitest';
import { outcomeOf, ownServer, test } from '../../../../../test/support/api-test';
import { insertNewRelease } from '../../../../../test/support/billing';
import { LIVE_ENV, startLiveChannel } from '../../../../../test/support/live';
import { beside, playEpisode, renew, statusOf } from '../../../../../test/support/playbacks';
import { insertPurchase, insertTitle, signInWithPass } from '../../../../../test/support/rows';

const updateEpisode = ({ db }, { id }, changes) =>
  db.updateTable('episodes').set(changes).where('id', '=', id).execute();

test('a pass opens the catalogue, and only a purchase opens a new release', async ({ server }) => {
  const titles = [
    await insertTitle(server),
    await insertNewRelease(server),
    await insertTitle(server, { published: false }),
  ];
  const owner = await server.signIn();
  for (const title of titles) await insertPurchase(server, owner, title);
  const outcomes = (viewer) =>
    Promise.all(titles.map(({ episodes }) => outcomeOf(playEpisode(viewer, episodes[0]))));

  expect(await outcomes(await server.signIn())).toEqual(['pass_required', 'purchase_required', 'not_found']);
  expect(await outcomes(await server.signIn({ role: 'editor' }))).toEqual([
    'pass_required',
    'purchase_required',
    'not_found',
  ]);
  expect(await outcomes(await signInWithPass(server))).toEqual(['ok', 'purchase_required', 'not_found']);
  expect(await outcomes(owner)).toEqual(['ok', 'ok', 'ok']);
});

test('one request carries the marks, the next ready episode and the chat room', async ({ server }) => {
  const viewer = await signInWithPass(server);
  const [first, second, third] = (await insertTitle(server, { kind: 'entertainment', episodes: 3 })).episodes;
  await updateEpisode(server, first, { introStartSec: 0, introEndSec: 40, creditsStartSec: 2900 });
  await updateEpisode(server, second, { videoKey: null });

  expect(await playEpisode(viewer, first)).toMatchObject({
    name: 'Harbor Lights',
    sources: [{ durationSec: 3000, episode: { number: 1, name: 'Part 1' } }],
    intro: { startSec: 0, endSec: 40 },
    creditsStartSec: 2900,
    next: { id: third.id },
    chatRoom: `episode:${first.id}`,
  });
  expect(await playEpisode(viewer, third)).toMatchObject({ intro: null, next: null });
  expect(await outcomeOf(playEpisode(viewer, second))).toBe('not_found');
});

test.for([
  ['where it was left', { positionSec: 600, completed: false }, 600],
  ['from the start once completed', { positionSec: 2900, completed: true }, 0],
  ['from the start if the video no longer reaches that far', { positionSec: 3500, completed: false }, 0],
])('an episode resumes %s', async ([, progress, resumeSec], { server }) => {
  const viewer = await signInWithPass(server);
  const [episode] = (await insertTitle(server)).episodes;
  const row = { ...progress, userId: viewer.id, episodeId: episode.id, updatedAt: new Date() };
  await server.db.insertInto('watchProgress').values(row).execute();

  expect(await playEpisode(viewer, episode)).toMatchObject({ resumeSec });
  expect(await playEpisode(await signInWithPass(server), episode)).toMatchObject({ resumeSec: 0 });
});

test("artist play opens each episode that holds one of the artist's ranges, under one lease", async ({
  server,
}) => {
  const { id, episodes } = await insertTitle(server, { kind: 'entertainment', episodes: 3 });
  const moments = [
    { artistName: '하늘', episodeId: episodes[2].id, startSec: 5, endSec: 9 },
    { artistName: '하늘', episodeId: null, startSec: 20, endSec: 30 },
    { artistName: '바다', episodeId: episodes[1].id, startSec: 1, endSec: 4 },
  ];
  await server.db
    .insertInto('artistMoments')
    .values(moments.map((moment) => ({ ...moment, titleId: id })))
    .execute();
  const play = (viewer, name) => viewer.call(playbackApi.playArtist, { params: { id }, body: { name } });
  const viewer = await signInWithPass(server);

  const playback = await play(viewer, '하늘'.normalize('NFD'));

  expect(playback.sources.map(({ episode }) => episode.number)).toEqual([1, 3]);
  expect(playback.ranges).toEqual([
    { source: 0, startSec: 20, endSec: 30 },
    { source: 1, startSec: 5, endSec: 9 },
  ]);
  server.clock.advance(400);
  await renew(viewer, playback);
  for (const { url } of playback.sources) expect(await statusOf(server, url)).toBe(200);
  expect(await outcomeOf(play(viewer, 'Nobody'))).toBe('not_found');
  expect(await outcomeOf(play(await server.signIn(), '하늘'))).toBe('pass_required');
});

test('an editor with no pass previews a draft, and gets its next video as soon as one rung plays', async ({
  server,
}) => {
  const editor = await server.signIn({ role: 'editor' });
  const [episode] = (await insertTitle(server, { published: false })).episodes;
  const key = randomUUID();
  await server.db
    .insertInto('videos')
    .values({ key, fileName: 'recut.mp4', status: 'encoding', createdAt: server.clock.now() })
    .execute();
  await updateEpisode(server, episode, { pendingVideoKey: key });
  const rungs = JSON.stringify([{ quality: 360, frameRate: 24 }]);
  const addRung = (videoKey) =>
    server.db.updateTable('videos').set({ rungs }).where('key', '=', videoKey).execute();
  const preview = async () =>
    (await editor.call(playbackApi.previewEpisode, { params: episode })).sources[0].url;

  expect(await outcomeOf(preview())).toBe('preview_not_ready');
  await addRung(episode.videoKey);
  expect(await preview()).toContain(episode.videoKey);
  await addRung(key);
  expect(await preview()).toContain(key);
  expect(await statusOf(server, await preview())).toBe(200);
});

test('a channel is relayed to pass holders while it is live, and to editors always', async () => {
  const server = await ownServer({ env: LIVE_ENV });
  const { id, chatRoom } = await startLiveChannel(server);
  const play = (viewer, endpoint = playbackApi.playChannel) => viewer.call(endpoint, { params: { id } });
  const viewer = await signInWithPass(server);
  const entriesOf = async (path) => (await (await fetch(server.origin + path)).text()).match(/^[^#\n].*/gm);

  const playback = await play(viewer);
  const [{ url, rungs }] = playback.sources;
  const variants = await entriesOf(rungs[1].url);
  const segments = await entriesOf(beside(url, variants[0]));

  expect(playback).toMatchObject({ chatRoom, ad: null });
  expect(variants).toHaveLength(1);
  expect(await statusOf(server, beside(url, segments.at(-1)))).toBe(200);
  expect(await outcomeOf(play(await server.signIn()))).toBe('pass_required');
  await server.db.updateTable('channels').set({ isLive: false }).execute();
  expect(await outcomeOf(renew(viewer, playback))).toBe('channel_off_air');
  expect(await outcomeOf(play(await server.signIn({ role: 'editor' }), playbackApi.previewChannel))).toBe(
    'ok',
  );
});
