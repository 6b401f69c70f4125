import { readdir, readFile } from 'node:fs/promises';
import { episodesApi } from '@movietv/domain/catalog/episodes-api';
import { titlesApi } from '@movietv/domain/catalog/titles-api';
import { DAY_SEC } from '@movietv/domain/time';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { outcomeOf, ownServer, test } from '../../../../test/support/api-test';
import { madeByFfmpeg, publishFilm, sampleVideo, uploadFile } from '../../../../test/support/films';
import { insertPurchase, insertTitle, signInWithPass } from '../../../../test/support/rows';
import { accessToTitle } from '../billing/access';
import { removeRetiredVideos } from '../media/retire-video';
import { dropUnusedPosters } from './titles/posters';

const picture = async () =>
  readFile(await madeByFfmpeg('-f lavfi -i testsrc2=size=200x300 -frames:v 1', 'jpg'));

test('a bought title is withdrawn from all but its owner, and its episode cannot be deleted', async ({
  server,
}) => {
  const { call } = await server.signIn({ role: 'editor' });
  const [title, owner, other] = await Promise.all([
    insertTitle(server),
    server.signIn(),
    signInWithPass(server),
  ]);
  await insertPurchase(server, owner, title);
  const accessOf = (viewer) => accessToTitle(server.db, viewer.id, title.id, server.clock.now());

  expect(await outcomeOf(call(episodesApi.remove, { params: title.episodes[0] }))).toBe('episode_bought');
  expect(await call(titlesApi.remove, { params: title })).toEqual({ withdrawn: true });
  expect(await call(titlesApi.get, { params: title })).toMatchObject({ standing: 'withdrawn', buyers: 1 });
  expect([await accessOf(owner), await accessOf(other)]).toEqual(['allowed', 'not_found']);

  await call(titlesApi.restore, { params: title });
  expect(await accessOf(other)).toBe('allowed');
});

test("a title cannot take another's poster", async ({ server }) => {
  const { call } = await server.signIn({ role: 'editor' });
  const body = {
    kind: 'movie',
    name: 'Fog',
    year: 2020,
    ...(await call(titlesApi.draftPoster, { file: await picture() })),
  };
  expect(await outcomeOf(call(titlesApi.create, { body }))).toBe('ok');
  expect(await outcomeOf(call(titlesApi.create, { body }))).toBe('poster_expired');
});

test('replaced, unsaved and deleted things leave no files', { timeout: 120_000 }, async () => {
  const server = await ownServer({ worker: true });
  const editor = await server.signIn({ role: 'editor' });
  const { call } = editor;
  const params = await publishFilm(server, { seconds: 2, episodes: 2 });
  const read = () => call(titlesApi.get, { params });
  const file = await picture();
  for (let round = 0; round < 2; round++) {
    await call(titlesApi.save, {
      params,
      body: { ...params, was: (await read()).fields, ...(await call(titlesApi.draftPoster, { file })) },
    });
    await call(titlesApi.addStill, { params, file });
  }
  await call(titlesApi.draftPoster, { file });
  const uploadId = await uploadFile(server, editor, await sampleVideo({ seconds: 2 }));
  await call(titlesApi.setTrailer, { params, body: { uploadId } });
  await expect.poll(read).toMatchObject({ trailer: { video: { status: 'ready' } }, stills: [{}, {}] });

  await call(titlesApi.removeStill, { params: (await read()).stills[0] });
  await call(episodesApi.remove, { params: params.episodes[0] });
  expect(await call(titlesApi.remove, { params })).toEqual({ withdrawn: false });
  expect(await outcomeOf(call(titlesApi.addStill, { params, file }))).toBe('not_found');
  server.clock.advance(DAY_SEC + 1);
  await server.runJob(dropUnusedPosters);
  await server.runJob(removeRetiredVideos);

  await expect
    .poll(async () => {
      const entries = await readdir(server.services.settings.MEDIA_DIR, {
        recursive: true,
        withFileTypes: true,
      });
      return entries.filter((entry) => entry.isFile());
    })
    .toEqual([]);
});

test('deleting a long series queues one removal of videos, not one for each', async ({ server }) => {
  const { call } = await server.signIn({ role: 'editor' });
  await call(titlesApi.remove, { params: await insertTitle(server, { kind: 'series', episodes: 20 }) });

  const queued = sql`select from graphile_worker.jobs where task_identifier = ${removeRetiredVideos.name}`;
  expect((await queued.execute(server.db)).rows).toHaveLength(1);
});
