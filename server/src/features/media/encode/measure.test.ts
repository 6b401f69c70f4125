import { readFile, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import fc from 'fast-check';
import { expect } from 'vitest';
import { outcomeOf, test } from '../../../../../test/support/api-test';
import { sampleVideo } from '../../../../../test/support/films';
import { ingest } from '../../../../../test/support/packages';
import { measure } from './measure';

test('a file that a full disk left short is noticed, wherever it ends', async ({ server }) => {
  const { path } = await ingest(server, await sampleVideo());
  const files = fc.constantFrom(...['180p.m3u8', '180p-init.mp4', '180p-1.m4s'].map(path));
  await fc.assert(
    fc.asyncProperty(files, fc.nat(), async (file, cut) => {
      const whole = await readFile(file);
      await writeFile(file, whole.subarray(0, cut % whole.length));
      const outcome = await outcomeOf(measure(dirname(file), '180p'));
      await writeFile(file, whole);
      expect(outcome).toBe('video_disk_full');
    }),
  );
});
