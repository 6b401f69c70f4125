import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from 'vitest';
import { test } from '../../../../../test/support/api-test';
import { madeByFfmpeg, sampleVideo } from '../../../../../test/support/films';
import { ingest } from '../../../../../test/support/packages';

/** A Blu-ray subtitle segment that ends a display set: "PG", two times, its type and no data. */
const PGS_SEGMENT = '50470000000000000000800000';

test('subtitles that are pictures are named as left out, and text beside them is kept', async ({
  server,
}) => {
  const [pictures, text] = ['ko.sup', 'en.srt'].map((name) => join(server.services.settings.MEDIA_DIR, name));
  await writeFile(pictures, PGS_SEGMENT.repeat(8), 'hex');
  await writeFile(text, '1\n00:00:01,000 --> 00:00:02,000\nHello\n');
  const path = await madeByFfmpeg(
    [
      ...[await sampleVideo(), pictures, text].flatMap((input) => ['-i', input]),
      ...'-map 0 -map 1 -map 2 -c copy -metadata:s:s:0 language=kor -metadata:s:s:1 language=eng'.split(' '),
    ],
    'mkv',
  );
  expect(await ingest(server, path)).toMatchObject({
    status: 'ready',
    subtitleTracks: [{ name: 'English', cueCount: 1 }],
    leftOutSubtitles: ['한국어 (PGS)'],
  });
});
