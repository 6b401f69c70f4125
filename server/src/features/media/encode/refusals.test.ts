import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect } from 'vitest';
import { test } from '../../../../../test/support/api-test';
import { madeByFfmpeg, sampleVideo } from '../../../../../test/support/films';
import { ingest } from '../../../../../test/support/packages';
import { inspect } from '../source/inspect';

const made = async (args, extension) => readFile(await madeByFfmpeg(args, extension));
const withCover = (extension) =>
  made(
    '-f lavfi -i sine=d=1 -f lavfi -i color=d=0.04 -map 0 -map 1 -c:v png -disposition:v attached_pic',
    extension,
  );

const film = (extension, options = '') =>
  made(`-f lavfi -i testsrc2=160x90:d=8 -f lavfi -i sine=d=8 ${options}`, extension);

async function firstHalfOf(extension, options) {
  const whole = await film(extension, options);
  return whole.subarray(0, whole.length / 2 - 1);
}

describe.concurrent('a file that is not a whole video', () => {
  test.for([
    ['notes.mp4', 'video_unreadable', () => 'These are notes, not a film.\n'.repeat(40)],
    ['empty.mp4', 'video_unreadable', () => ''],
    ['song.mp3', 'video_is_sound', () => withCover('mp3')],
    ['song.mp4', 'video_is_sound', () => withCover('m4a')],
    ['poster.mp4', 'video_is_image', () => made('-f lavfi -i color=d=0.04', 'png')],
    ['index-last.mp4', 'video_truncated', () => firstHalfOf('mp4')],
    ['index-first.mp4', 'video_truncated', () => firstHalfOf('mp4', '-movflags +faststart')],
    ['half.mkv', 'video_truncated', () => firstHalfOf('mkv')],
    ['half.avi', 'video_truncated', () => firstHalfOf('avi')],
    ['half.flv', 'video_truncated', () => firstHalfOf('flv')],
    ['half.wmv', 'video_truncated', () => firstHalfOf('wmv')],
    ['half.ts', 'video_truncated', () => firstHalfOf('ts')],
    ['half.m2ts', 'video_truncated', () => firstHalfOf('m2ts')],
    ['half.mpg', 'video_truncated', () => firstHalfOf('mpg')],
    ['half.vob', 'video_truncated', () => firstHalfOf('vob')],
    [
      'fragments.mp4',
      'video_truncated',
      () => firstHalfOf('mp4', '-g 25 -movflags frag_keyframe+empty_moov'),
    ],
    ['script.mp4', 'video_is_playlist', () => 'ffconcat version 1.0\nfile other.mp4\n'],
    [
      'list.mp4',
      'video_is_playlist',
      () => '#EXTM3U\n#EXT-X-TARGETDURATION:6\n#EXTINF:6,\nother.mp4\n#EXT-X-ENDLIST\n',
    ],
  ])('%s fails with %s', async ([name, code, content], { server }) => {
    const path = join(server.services.settings.MEDIA_DIR, name);
    await writeFile(path, await content());
    expect(await ingest(server, path)).toMatchObject({ status: 'failed', failure: { code }, rungs: [] });
  });
});

test.for(['ts', 'm2ts', 'mpg', 'vob'])(
  'a .%s recording that begins inside a packet is whole',
  async (extension, { server }) => {
    const path = join(server.services.settings.MEDIA_DIR, `recording.${extension}`);
    const whole = await film(extension);
    await writeFile(path, Buffer.concat([whole.subarray(-50), whole]));
    expect((await inspect(path, new AbortController().signal)).seconds).toBeCloseTo(8, 0);
  },
);

test('a video over its limit fails with both lengths', async ({ server }) => {
  const { failure } = await ingest(server, await sampleVideo({ seconds: 6 }), { maxSeconds: 5 });
  expect(failure).toEqual({ code: 'video_too_long', details: { seconds: 6, maxSeconds: 5 } });
});
