import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect } from 'vitest';
import { test } from '../../../../../test/support/api-test';
import { madeByFfmpeg } from '../../../../../test/support/films';
import { ingest } from '../../../../../test/support/packages';
import { inspect } from '../source/inspect';
import { planPasses } from './plan';

const h264 = (options, extension, picture = '160x90:r=25:d=6') =>
  madeByFfmpeg(
    `-f lavfi -i testsrc2=${picture} -c:v libx264 -preset veryfast -pix_fmt yuv420p ${options}`,
    extension,
  );

const methodFor = async (path) => planPasses(await inspect(path, new AbortController().signal))[0].method;

describe.concurrent('the top rung', () => {
  test.for([
    ['GOPs of 4 s', 'copy', '-g 100', 'mp4'],
    ['Matroska', 'copy', '-g 50', 'mkv'],
    ['GOPs of over 4 s', 'encode', '-g 110', 'mp4'],
    ['open GOPs', 'encode', '-g 50 -x264-params open-gop=1', 'mp4'],
    ['10 bits', 'encode', '-g 50 -pix_fmt yuv420p10le', 'mp4'],
    ['a master’s bit rate', 'encode', '-g 50 -crf 1', 'mp4'],
    ['a transport stream', 'encode', '-g 50', 'ts'],
  ])('for %s is made by %s', async ([, method, options, extension]) => {
    expect(await methodFor(await h264(options, extension))).toBe(method);
  });

  test('of a file with a damaged stretch is encoded', async ({ server }) => {
    const path = join(server.services.settings.MEDIA_DIR, 'damaged.mp4');
    await writeFile(path, (await readFile(await h264('-g 100', 'mp4'))).fill(0, 9000, 12_000));
    expect(await methodFor(path)).toBe('encode');
  });

  test.for(['mp4', 'mkv'])('copied from %s has the others cut where it is', async (extension, { server }) => {
    const keyframes = '-force_key_frames 0.5,1.9,2.3,6.1,6.2,6.9,8';
    const video = await ingest(server, await h264(keyframes, extension, '512x288:r=30000/1001:d=9'));
    for (const rung of ['288p', '240p']) {
      expect(await video.segments(rung)).toEqual([2.3, 3.8, 0.1, 1.8, expect.closeTo(1, 1)]);
    }
  });
});
