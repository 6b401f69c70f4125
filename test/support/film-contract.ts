import { readFile } from 'node:fs/promises';
import { episodesApi } from '@movietv/domain/catalog/episodes-api';
import { subtitlesApi } from '@movietv/domain/catalog/subtitles-api';
import { titlesApi } from '@movietv/domain/catalog/titles-api';
import { clipsApi } from '@movietv/domain/clips/api';
import { DAY_SEC } from '@movietv/domain/time';
import { removeRetiredVideos } from '@movietv/server/features/media/retire-video';
import { expect, test } from 'vitest';
import { outcomeOf } from './api-test';
import { sampleVideo } from './films';
import { beside, countFrames, playEpisode, statusOf } from './playbacks';
import { insertTitle, signInWithPass } from './rows';
import { startUpload } from './tus';

const SUBTITLES = '1\n00:00:01,000 --> 00:00:02,000\n안녕하세요, 항구에 오신 것을 환영합니다\n';

/** Six seconds at 12 frames each, with enough padding to be uploaded in several parts. */
async function paddedFilm() {
  const padding = Buffer.alloc(30 * 2 ** 20);
  padding.write('free', padding.writeUInt32BE(padding.length));
  return Buffer.concat([await readFile(await sampleVideo()), padding]);
}

/** A film's whole life, which must be the same in every store. `startService` is as for `testUploads`. */
export function testFilm(startService) {
  test('a film is cut off, resumed, encoded and played on different processes, and leaves nothing when deleted', async () => {
    const { server, stored } = await startService();
    const sibling = await server.startSibling();
    await server.startSibling({ worker: true });
    const editor = await server.signIn({ role: 'editor' });
    const title = await insertTitle(server, { episodes: 0 });
    const [params] = await editor.call(episodesApi.add, {
      params: title,
      body: { episodes: [{ name: '1화' }] },
    });
    const episode = () => editor.call(episodesApi.get, { params });

    const upload = await startUpload(server, editor, await paddedFilm(), '항구 1화.mp4'.normalize('NFD'));
    const attach = () =>
      outcomeOf(editor.call(episodesApi.setVideo, { params, body: { uploadId: upload.id } }));
    (await upload.stall(server, 19 * 2 ** 20)).destroy();
    const offset = await upload.offset(sibling);
    expect(offset).toBeGreaterThan(0);
    expect(await attach()).toBe('upload_incomplete');
    await upload.send(sibling, offset);
    expect(await upload.isIntact(server)).toBe(true);
    expect([await attach(), await attach()]).toEqual(['ok', 'upload_incomplete']);

    await editor.call(subtitlesApi.add, {
      params,
      query: { fileName: 'a.ko.srt' },
      file: new Blob([SUBTITLES]),
    });
    await expect.poll(episode).toMatchObject({ video: { status: 'ready', fileName: '항구 1화.mp4' } });

    const viewer = await signInWithPass(sibling);
    const [{ url }] = (await playEpisode(viewer, params)).sources;
    expect(await countFrames(sibling, url)).toBe(72);
    const [track] = (await episode()).video.subtitleTracks;
    const cues = await fetch(sibling.origin + beside(url, `subtitles-${track.id}.vtt`));
    expect(await cues.text()).toContain('안녕하세요');

    await viewer.call(clipsApi.create, {
      body: { episodeId: params.id, name: 'Dawn', startSec: 0, endSec: 3 },
    });
    const frameKey = async () =>
      (await server.db.selectFrom('clips').selectAll().executeTakeFirst()).frameKey;
    await expect.poll(frameKey).not.toBeNull();
    expect(await statusOf(server, `/${await frameKey()}/160.webp`)).toBe(200);

    await editor.call(titlesApi.remove, { params: title });
    server.clock.advance(2 * DAY_SEC);
    await sibling.runJob(removeRetiredVideos);
    await expect.poll(stored).toEqual([]);
  }, 120_000);
}
