import { z } from 'zod';
import { MAX_VIDEO_SEC } from '../media/rules';

export const second = z.int().min(0).max(MAX_VIDEO_SEC);

/** A stretch of an episode. */
export const span = z
  .object({ startSec: second, endSec: second })
  .refine(({ startSec, endSec }) => startSec < endSec, {
    path: ['endSec'],
    params: { code: 'range_backwards' },
  });
export type Span = z.output<typeof span>;

/** Spans that only touch do not overlap. */
export const overlap = (a: Span, b: Span): boolean => a.startSec < b.endSec && b.startSec < a.endSec;
