import { clipsApi } from '@movietv/domain/clips/api';
import { playbackApi } from '@movietv/domain/playback/api';
import sharp from 'sharp';
import { expect } from 'vitest';
import { outcomeOf, ownServer, test } from '../../../../test/support/api-test';
import { NEW_RELEASE } from '../../../../test/support/billing';
import { madeByFfmpeg, publishFilm } from '../../../../test/support/films';
import { statusOf } from '../../../../test/support/playbacks';
import { insertTitle, signInWithPass } from '../../../../test/support/rows';

const save = (viewer, { episodes }, startSec, endSec, name = 'Encore') =>
  viewer.call(clipsApi.create, { body: { episodeId: episodes[0].id, name, startSec, endSec } });
const list = (viewer, cursor) => viewer.call(clipsApi.list, { query: { cursor } });
const play = (viewer, params) => viewer.call(playbackApi.playClip, { params });

test.for([
  [0, 3, 'ok'],
  [2820, 3000, 'ok'],
  [10, 12, 'clip_too_short'],
  [30, 10, 'clip_too_short'],
  [0, 181, 'clip_too_long'],
  [-1, 10, 'clip_outside_video'],
  [2990, 3001, 'clip_outside_video'],
  [0.5, 10, 'invalid_input'],
])('marks at %s and %s of 3000 s: %s', async ([startSec, endSec, outcome], { server }) => {
  const saving = save(await signInWithPass(server), await insertTitle(server), startSec, endSec);
  expect(await outcomeOf(saving)).toBe(outcome);
});

test('saves in parallel stop at 200, and pages list each clip once', async ({ server }) => {
  const [viewer, title] = [await signInWithPass(server), await insertTitle(server)];
  const outcomes = await Promise.all(
    Array.from({ length: 210 }, (_, start) => outcomeOf(save(viewer, title, start, start + 5))),
  );

  const pages = [await list(viewer)];
  while (pages.at(-1).next) pages.push(await list(viewer, pages.at(-1).next));

  expect(outcomes.filter((outcome) => outcome === 'too_many_clips')).toHaveLength(10);
  expect(pages[0].total).toBe(200);
  const ids = pages.flatMap(({ items }) => items.map(({ id }) => id));
  expect([ids.length, new Set(ids).size]).toEqual([200, 200]);
});

test('the same save sent twice makes one clip', async ({ server }) => {
  const [viewer, title] = [await signInWithPass(server), await insertTitle(server)];
  const [first, second] = await Promise.all([save(viewer, title, 0, 9), save(viewer, title, 0, 9)]);
  expect(second).toEqual(first);
});

test('only its owner sees, plays, renames or deletes a clip', async ({ server }) => {
  const [owner, stranger] = [await signInWithPass(server), await signInWithPass(server)];
  const params = await save(owner, await insertTitle(server), 10, 30);
  const rename = (viewer) => viewer.call(clipsApi.rename, { params, body: { name: '앵콜 무대' } });
  const remove = (viewer) => viewer.call(clipsApi.remove, { params });

  expect(await list(stranger)).toMatchObject({ items: [], total: 0 });
  for (const attempt of [play, rename, remove])
    expect(await outcomeOf(attempt(stranger, params))).toBe('not_found');
  await rename(owner);
  expect(await play(owner, params)).toMatchObject({
    clipName: '앵콜 무대',
    ranges: [{ startSec: 10, endSec: 30 }],
  });
  await remove(owner);
  expect((await list(owner)).items).toEqual([]);
});

test('a clip whose source cannot be played stays listed and says why', async ({ server }) => {
  const [viewer, title] = [await signInWithPass(server), await insertTitle(server)];
  const clip = await save(viewer, title, 10, 30);
  const titleRow = server.db.updateTable('titles').where('id', '=', title.id);

  for (const [change, access] of [
    [server.db.deleteFrom('entitlements').where('userId', '=', viewer.id), 'pass_required'],
    [titleRow.set(NEW_RELEASE), 'purchase_required'],
    [titleRow.set({ published: false }), 'not_found'],
  ]) {
    await change.execute();
    expect((await list(viewer)).items).toMatchObject([{ ...clip, access }]);
    expect(await outcomeOf(play(viewer, clip))).toBe(access);
    expect(await outcomeOf(save(viewer, title, 40, 50))).toBe(access);
  }
});

test('a clip is cut to a shorter video, and is whole again with a longer one', async ({ server }) => {
  const [viewer, title] = [await signInWithPass(server), await insertTitle(server)];
  const clip = await save(viewer, title, 100, 160);

  for (const [durationSec, marks] of [
    [120, { startSec: 100, endSec: 120 }],
    [50, { startSec: 47, endSec: 50 }],
    [3000, { startSec: 100, endSec: 160 }],
  ]) {
    await server.db.updateTable('episodes').set({ durationSec }).where('titleId', '=', title.id).execute();
    expect((await list(viewer)).items).toMatchObject([marks]);
    expect((await play(viewer, clip)).ranges).toMatchObject([marks]);
  }
});

test("a clip's frame is from inside it, and goes with the clip, its account or its episode", async () => {
  const server = await ownServer({ worker: true });
  const whiteFrom3To6 = 'color=black:320x180:r=10:d=8,drawbox=c=white:t=fill:enable=between(t\\,3\\,6)';
  const film = await publishFilm(server, {
    path: await madeByFfmpeg(`-f lavfi -i ${whiteFrom3To6} -g 20`, 'mp4'),
  });

  for (const remove of [
    (viewer, params) => viewer.call(clipsApi.remove, { params }),
    (viewer) => server.db.deleteFrom('users').where('id', '=', viewer.id).execute(),
    () => server.db.deleteFrom('episodes').execute(),
  ]) {
    const viewer = await signInWithPass(server);
    const clip = await save(viewer, film, 3, 6);
    await expect
      .poll(() => server.db.selectFrom('clips').select('frameKey').execute())
      .toEqual([{ frameKey: expect.any(String) }]);
    const [{ frameUrl }] = (await list(viewer)).items;
    const { channels } = await sharp(await (await fetch(server.origin + frameUrl)).arrayBuffer()).stats();
    expect(channels[0].mean).toBeGreaterThan(240);

    await remove(viewer, clip);
    await expect.poll(() => statusOf(server, frameUrl)).toBe(404);
  }
});
