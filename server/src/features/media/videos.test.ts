import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { thumbnailAt } from '@movietv/domain/media/thumbnails';
import { DAY_SEC, MINUTE_SEC } from '@movietv/domain/time';
import { sql } from 'kysely';
import sharp from 'sharp';
import { expect } from 'vitest';
import { ownServer, test } from '../../../../test/support/api-test';
import { madeByFfmpeg, sampleVideo } from '../../../../test/support/films';
import { ingest, packageOf } from '../../../../test/support/packages';
import { encodeVideo } from './encode/encode-video';
import { requireVideo, toVideo } from './find-videos';
import { masterPlaylist } from './hls/master-playlist';
import { removeRetiredVideos, retireVideo } from './retire-video';
import { encodeNow, queueVideo, retryVideo } from './videos';

const queue = async (server, path = sampleVideo()) =>
  queueVideo(server.services, { source: { path: await path } });

/** The server's services, with something happening just before one file is stored. */
function beforeStoring({ services }, file, event) {
  const put = async (key, content) => {
    if (key.endsWith(file)) await event();
    return services.storage.put(key, content);
  };
  return { ...services, storage: { ...services.storage, put } };
}

test('a video can be previewed at 360p before the rest of its ladder is done', async ({ server }) => {
  const key = await queue(
    server,
    madeByFfmpeg('-f lavfi -i testsrc2=854x480:r=5:d=5 -f lavfi -i sine=d=5 -c:a pcm_u8', 'avi'),
  );
  const stored = packageOf(server, key);
  let early;
  const look = async () =>
    (early = [toVideo(await requireVideo(server.db, key)), await stored.text('master.m3u8')]);
  const video = await encodeNow(beforeStoring(server, '480p-init.mp4', look), key);

  const listed = (master) => master.match(/\w+(?=\.m3u8)/g);
  expect(early[0]).toMatchObject({ status: 'encoding', previewQuality: 360, durationSec: 5 });
  expect(listed(early[1])).toEqual(['audio0', '360p']);
  expect(listed(await stored.text('master.m3u8'))).toEqual(['audio0', '240p', '360p', '480p']);
  expect(listed(masterPlaylist(video, 480))).toEqual(['audio0', '480p']);
  for (const rung of ['240p', '360p', '480p']) expect(await stored.segments(rung)).toEqual([1, 1, 2, 1]);
});

test('each thumbnail shows its own second, and the still is not a black frame', async ({ server }) => {
  const brightening = "color=black:64x36:r=2:d=60,format=gray,geq='4*T*gte(T,20)+gte(T,20)*mod(X*Y,9)'";
  const video = await ingest(server, await madeByFfmpeg(`-f lavfi -i ${brightening} -c:v ffv1`, 'mkv'));
  const brightness = async (image) => (await image.resize(1, 1).raw().toBuffer())[0];
  for (const second of [22, 48, 50, 58]) {
    const { file, ...tile } = thumbnailAt(video.thumbnails, second);
    expect(await brightness(sharp(video.path(file)).extract(tile))).toBeCloseTo(4 * second + 3, -0.9);
  }
  const still = await server.services.storage.read(`${video.stillKey}/160.webp`);
  expect(await brightness(sharp(still))).toBeGreaterThan(60);
});

test('a full disk is named, leaves no scratch files, and can be retried', async () => {
  const server = await ownServer({ env: { LOG_LEVEL: 'silent' } });
  const key = await queue(server);
  const fill = () => Promise.reject(new Error('ENOSPC: no space left on device, write'));
  const failed = await encodeNow(beforeStoring(server, 'thumbnails-0.jpg', fill), key);
  expect(failed).toMatchObject({ status: 'failed', failure: { code: 'video_disk_full' } });
  expect(await readdir(join(server.services.settings.MEDIA_DIR, 'scratch'))).toEqual([]);

  await retryVideo(server.db, key);
  const retried = await encodeNow(server.services, key);
  expect(retried).toMatchObject({ status: 'ready', failure: null, rungs: [{}], audioTracks: [{}] });
});

test('a worker that is stopped hands its video back', async ({ server }) => {
  const key = await queue(server);
  const stopping = new AbortController();
  await encodeVideo.run(
    beforeStoring(server, '180p.m3u8', () => stopping.abort()),
    { key },
    stopping.signal,
  );
  expect(await requireVideo(server.db, key)).toMatchObject({ status: 'queued', failure: null });
});

test('the encode of a worker that was killed runs again', async () => {
  const server = await ownServer();
  const key = await queue(server);
  await sql`
    update videos set status = 'encoding', attempt = 1, reported_at = now() - interval '30 s';
    update graphile_worker._private_jobs set locked_by = 'killed', locked_at = now() - interval '30 s'
  `.execute(server.db);
  await server.startSibling({ worker: true });
  await expect.poll(() => requireVideo(server.db, key)).toMatchObject({ status: 'ready' });
});

test('two processes never encode the same video', async ({ server }) => {
  const key = await queue(server);
  await Promise.all([encodeNow(server.services, key), encodeNow(server.services, key)]);
  expect(await requireVideo(server.db, key)).toMatchObject({ status: 'ready', attempt: 1 });
});

test('retiring stops an encode and removes its files, but a video being watched stays for a day', async () => {
  const server = await ownServer();
  const watched = await ingest(server, await sampleVideo());
  await server.signIn();
  await sql`
    insert into playbacks (id, session_id, purpose, video_key, lease_until)
    select gen_random_uuid(), id, 'preview', ${watched.key}, now() from sessions
  `.execute(server.db);
  await retireVideo(server.services, watched.key);
  const key = await queue(server);
  const stopped = await encodeNow(
    beforeStoring(server, '180p.m3u8', () => retireVideo(server.services, key)),
    key,
  );
  expect(stopped.rungs).toEqual([]);

  server.clock.advance(MINUTE_SEC);
  await server.runJob(removeRetiredVideos);
  expect(await readdir(join(server.services.settings.MEDIA_DIR, 'videos'))).toEqual([watched.key]);

  server.clock.advance(DAY_SEC);
  await server.runJob(removeRetiredVideos);
  const left = await readdir(server.services.settings.MEDIA_DIR, { recursive: true });
  expect(left.sort()).toEqual(['images', 'scratch', 'videos']);
  expect(await server.db.selectFrom('videos').selectAll().execute()).toEqual([]);
});
