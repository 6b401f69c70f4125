import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fitMarks, marksProblem, MAX_CLIP_SEC, MIN_CLIP_SEC } from './rules';

const marks = fc
  .tuple(fc.nat(400), fc.integer({ min: MIN_CLIP_SEC, max: MAX_CLIP_SEC }))
  .map(([startSec, length]) => ({ startSec, endSec: startSec + length }));

test('fitted marks are valid in a video of any length, and valid ones are left alone', () => {
  fc.assert(
    fc.property(marks, fc.integer({ min: MIN_CLIP_SEC, max: 600 }), (saved, durationSec) => {
      const fitted = fitMarks(saved, durationSec);
      expect(marksProblem(fitted, durationSec)).toBeUndefined();
      if (!marksProblem(saved, durationSec)) expect(fitted).toEqual(saved);
    }),
  );
});
