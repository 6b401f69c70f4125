import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect } from 'vitest';
import { test } from '../../../../../test/support/api-test';
import { madeByFfmpeg } from '../../../../../test/support/films';
import { ingest } from '../../../../../test/support/packages';

const H264 = '-c:v libx264 -preset veryfast -pix_fmt yuv420p';
const sizes = ({ rungs }) => rungs.map(({ width, height }) => `${width}x${height}`);
const near = (...values) => values.map((value) => expect.closeTo(value, -1.4));

/** Black until `at` seconds, then white. */
const flash = (at, seconds, size = '160x90') =>
  `-f lavfi -i color=black:${size}:r=25:d=${seconds},negate=enable='gte(t,${at})'`;
/** Silent until `at` seconds, then a tone. */
const beep = (at, seconds, layout = 'stereo') =>
  `-f lavfi -i aevalsrc='gte(t,${at})*sin(2764*t)/2':s=48000:d=${seconds}:c=${layout}`;

describe.concurrent('the picture', () => {
  test('of a phone held upright comes out upright, and without its location', async ({ server }) => {
    const redLeft = await madeByFfmpeg(`-f lavfi -i color=red:80x90:d=1,pad=160:90:0:0:blue ${H264}`, 'mp4');
    const tagged = await madeByFfmpeg(
      ['-i', redLeft, '-c', 'copy', '-metadata', 'location=+37.5+127.0/'],
      'mov',
    );
    // The flag that sets a rotation differs between versions of ffmpeg, so the track's matrix is set here.
    const bytes = await readFile(tagged);
    [0, 1, 0, -1, 0].forEach((cell, at) =>
      bytes.writeInt32BE(cell << 16, bytes.indexOf('tkhd') + 44 + 4 * at),
    );
    const path = join(server.services.settings.MEDIA_DIR, 'phone.mov');
    await writeFile(path, bytes);

    const video = await ingest(server, path);
    expect(sizes(video)).toEqual(['90x160']);
    expect(await video.pixels('90p', 'scale=1:2:flags=neighbor')).toEqual(near(255, 0, 0, 0, 0, 255));
    expect(String(bytes)).toContain('+37.5');
    expect(await video.text('90p-init.mp4')).not.toMatch(/xyz|loci|37\.5/);
  });

  test.for([
    ['an odd size', 'testsrc=163x91:d=1 -c:v ffv1', 'mkv', '162x90', 25],
    ['wide pixels', `testsrc=120x90:d=1,setsar=4/3 ${H264}`, 'mp4', '160x90', 25],
    ['120 frames a second', `testsrc=160x90:r=120:d=1 ${H264}`, 'mp4', '160x90', 60],
    ['frames without times', 'testsrc=160x90:d=1 -c:v mpeg4 -bf 2', 'avi', '160x90', 25],
    ['less than a second', `testsrc=160x90:d=0.3 ${H264}`, 'mp4', '160x90', 25],
    ['no duration header', 'testsrc=160x90:d=1 -c:v mpeg4 -live 1', 'mkv', '160x90', 25],
  ])(
    'with %s gets square pixels and a steady rate',
    async ([, input, extension, size, frameRate], { server }) => {
      const video = await ingest(server, await madeByFfmpeg(`-f lavfi -i ${input}`, extension));
      expect(video).toMatchObject({
        status: 'ready',
        durationSec: 1,
        rungs: [{ frameRate }],
        audioTracks: [],
      });
      expect(sizes(video)).toEqual([size]);
      expect(await video.text('master.m3u8')).not.toContain('mp4a');
    },
  );

  test('of an interlaced video is not combed', async ({ server }) => {
    const fields = `color=black:160x96:r=50:d=1,negate=enable='mod(n,2)',interlace=lowpass=off`;
    const video = await ingest(
      server,
      await madeByFfmpeg(`-f lavfi -i ${fields} ${H264} -flags +ildct`, 'mp4'),
    );
    const column = await video.pixels('96p', 'crop=1:20');
    expect(Math.max(...column) - Math.min(...column)).toBeLessThan(20);
  });

  test.for(['smpte2084', 'arib-std-b67'])(
    'in %s HDR gets its ordinary colours back',
    async (curve, { server }) => {
      const toHdr = `format=gbrp,zscale=tin=709:pin=709:t=${curve}:p=2020:m=2020_ncl:r=tv:npl=203,format=yuv420p10le`;
      const tags = `-color_trc ${curve} -color_primaries bt2020 -colorspace bt2020nc`;
      const path = await madeByFfmpeg(
        `-f lavfi -i color=0x905030:160x90:d=1,${toHdr} -c:v ffv1 ${tags}`,
        'mkv',
      );
      const video = await ingest(server, path);
      expect(await video.pixels('90p', 'crop=1:1')).toEqual(near(0x90, 0x50, 0x30));
    },
  );

  test('in full range keeps its shadows', async ({ server }) => {
    const video = await ingest(
      server,
      await madeByFfmpeg('-f lavfi -i color=0x141414:160x90:d=1 -c:v mjpeg', 'avi'),
    );
    expect(await video.pixels('90p', 'crop=1:1')).toEqual(near(20, 20, 20));
  });
});

describe.concurrent('picture and sound stay in step', () => {
  async function expectInStep(video, second) {
    expect(video.failure).toBeNull();
    const heard = await video.beepAt('audio0');
    expect(heard).toBeCloseTo(second, 0.5);
    for (const { quality } of video.rungs) expect(await video.flashAt(`${quality}p`)).toBeCloseTo(heard, 1);
  }

  test.for([
    ['the video is copied', `${flash(2, 3, '512x288')} ${beep(2, 3)} -g 25`, 'mp4'],
    ['the sound starts late', `${flash(2, 3)} -itsoffset 1 ${beep(1, 2)} -c:a aac`, 'mkv'],
    ['the picture starts late', `-itsoffset 1 ${flash(1, 2)} ${beep(2, 3)} -c:a aac -fps_mode vfr`, 'mkv'],
    [
      'a broadcast starts at 10:00:00, its picture a second later',
      `-itsoffset 1 ${flash(1, 2, '512x288')} ${beep(2, 3)} -fps_mode vfr -output_ts_offset 36000`,
      'ts',
    ],
    [
      'the frame rate varies',
      `${flash(2, 3)} ${beep(2, 3)} -vf select='lt(n,9)+gte(n,50)' -fps_mode vfr`,
      'mp4',
    ],
    ['only the centre of 5.1 speaks', `${flash(2, 3)} ${beep(2, 3)} -af pan=5.1|FC=c0 -c:a ac3`, 'mkv'],
  ])('when %s', async ([, args, extension], { server }) => {
    await expectInStep(await ingest(server, await madeByFfmpeg(`${args} ${H264}`, extension)), 2);
  });

  test('when a broadcast changes its clock, size and channels midway', async ({ server }) => {
    const parts = await Promise.all([
      madeByFfmpeg(`${flash(9, 4)} ${beep(9, 4)} ${H264} -c:a ac3`, 'ts'),
      madeByFfmpeg(
        `${flash(1, 2, '320x180')} ${beep(1, 2, '5.1')} ${H264} -c:a ac3 -output_ts_offset 900`,
        'ts',
      ),
    ]);
    const path = join(server.services.settings.MEDIA_DIR, 'spliced.ts');
    await writeFile(path, await Promise.all(parts.map((part) => readFile(part))));
    const video = await ingest(server, path);
    expect(video.durationSec).toBe(6);
    await expectInStep(video, 5);
  });

  test('when the sound outlasts the picture, whose last frame is held', async ({ server }) => {
    const video = await ingest(server, await madeByFfmpeg(`${flash(0, 1)} ${beep(4, 6)} ${H264}`, 'mp4'));
    expect(await video.segments('90p')).toEqual([1, 1, 2, 2]);
    expect(await video.segments('audio0')).toHaveLength(3);
    expect(await video.beepAt('audio0')).toBeCloseTo(4, 1);
  });
});

test('a master with ten unnamed channels gets stereo sound', async ({ server }) => {
  const path = await madeByFfmpeg(
    `${flash(0, 1)} -f s16le -ac 10 -t 1 -i /dev/zero ${H264} -c:a copy`,
    'mkv',
  );
  expect(await ingest(server, path)).toMatchObject({ status: 'ready', audioTracks: [{ name: 'Audio' }] });
});
