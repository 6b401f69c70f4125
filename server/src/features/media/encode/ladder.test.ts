import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ladderFor, previewRung } from './ladder';

test.for([
  [3840, 2160, '1920x1080 1280x720 854x480 640x360 426x240'],
  [1920, 800, '1920x800 1280x534 854x356 640x266 426x178'],
  [720, 1280, '720x1280 480x854 360x640 240x426'],
  [640, 480, '640x480 480x360 320x240'],
  [320, 180, '320x180'],
])('%i by %i gives %s', ([width, height, sizes]) => {
  expect(ladderFor({ width, height }).map((rung) => `${rung.width}x${rung.height}`)).toEqual(
    sizes.split(' '),
  );
});

test('every rung has even sides, the source’s shape and a name of its own, and none is enlarged', () => {
  const side = fc.integer({ min: 200, max: 8000 });
  fc.assert(
    fc.property(side, side, (width, height) => {
      const ladder = ladderFor({ width, height });
      expect(new Set(ladder.map(({ quality }) => quality)).size).toBe(ladder.length);
      for (const rung of ladder) {
        expect([rung.width % 2, rung.height % 2]).toEqual([0, 0]);
        expect(rung.width <= width && rung.height <= height).toBe(true);
        expect(Math.abs(rung.width * height - rung.height * width)).toBeLessThanOrEqual(2 * (width + height));
      }
      const preview = previewRung(ladder);
      expect(preview === ladder[0] || preview.height >= 360).toBe(true);
    }),
  );
});
