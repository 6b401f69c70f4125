import { expect } from 'vitest';
import { ownServer, test } from '../../../../../test/support/api-test';
import { publishFilm, sampleVideo } from '../../../../../test/support/films';
import { insertTitle } from '../../../../../test/support/rows';
import { requireVideo } from '../../media/find-videos';
import { addSubtitleTracks } from '../../media/subtitle-tracks';
import { addEpisode, replaceEpisodeVideo, swapEpisodeVideo } from './episode-video';

const subtitles = (language, name) => ({ language, name, cues: [{ startMs: 0, endMs: 900, text: 'Hello' }] });

test('the old video plays until a shorter one is ready, and then marks, moments and subtitles fit that', async () => {
  const server = await ownServer();
  const { db, services } = server;
  const [{ id, titleId, videoKey: oldKey }] = (await publishFilm(server, { seconds: 12 })).episodes;
  const episode = () => db.selectFrom('episodes').selectAll().executeTakeFirst();
  const moment = (episodeId, startSec, endSec) => ({
    titleId,
    episodeId,
    artistName: 'Mina',
    startSec,
    endSec,
  });
  await db.updateTable('episodes').set({ introStartSec: 0, introEndSec: 2, creditsStartSec: 10 }).execute();
  await db
    .insertInto('artistMoments')
    .values([moment(id, 1, 3), moment(null, 4, 9), moment(id, 6, 12)])
    .execute();
  await addSubtitleTracks(services, oldKey, [subtitles('ko', 'Old Korean'), subtitles('en', 'Old English')]);

  const newKey = await replaceEpisodeVideo(services, id, {
    source: { path: await sampleVideo({ seconds: 6 }) },
    was: { key: oldKey },
  });
  await addSubtitleTracks(services, newKey, [subtitles('en', 'New English')]);
  await server.runJob(swapEpisodeVideo, { episodeId: id });
  expect(await episode()).toMatchObject({ videoKey: oldKey, pendingVideoKey: newKey, durationSec: 12 });

  await server.startSibling({ worker: true });
  await expect.poll(episode).toMatchObject({ videoKey: newKey, pendingVideoKey: null });
  expect(await episode()).toMatchObject({ durationSec: 6, introEndSec: 2, creditsStartSec: null });
  expect(
    await db.selectFrom('artistMoments').select(['startSec', 'endSec']).orderBy('startSec').execute(),
  ).toEqual([
    { startSec: 1, endSec: 3 },
    { startSec: 4, endSec: 6 },
  ]);
  expect((await requireVideo(db, newKey)).subtitleTracks).toMatchObject([
    { name: 'New English' },
    { name: 'Old Korean' },
  ]);
  expect((await requireVideo(db, oldKey)).retiredAt).not.toBeNull();
});

test('episodes added at once get a number each, and a second replacement retires the first', async ({
  server,
}) => {
  const { db, services } = server;
  const { id: titleId } = await insertTitle(server, { kind: 'series' });
  const source = { path: await sampleVideo() };
  const [added] = await Promise.all(
    ['A', 'B', 'C'].map((name) => addEpisode(services, { titleId, name, source })),
  );
  const episodes = await db.selectFrom('episodes').select('number').orderBy('number').execute();
  expect(episodes.map(({ number }) => number)).toEqual([1, 2, 3, 4]);

  await replaceEpisodeVideo(services, added.episodeId, { source, was: { key: added.videoKey } });
  expect((await requireVideo(db, added.videoKey)).retiredAt).not.toBeNull();
});
