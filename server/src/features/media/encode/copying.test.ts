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
    const source = await inspect(await h264(options, extension), new AbortController().signal);
    expect(planPasses(source)[0].method).toBe(method);
  });

  test.for(['mp4', 'mkv'])('copied from %s has the others cut where it is', async (extension, { server }) => {
    const keyframes = '-force_key_frames 0.5,1.9,2.3,6.1,6.2,6.9,8';
    const video = await ingest(server, await h264(keyframes, extension, '512x288:r=30000/1001:d=9'));
    for (const rung of ['288p', '240p']) {
      expect(await video.segments(rung)).toEqual([2.3, 3.8, 0.1, 1.8, expect.closeTo(1, 1)]);
    }
  });
});
