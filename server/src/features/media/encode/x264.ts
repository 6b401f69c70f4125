import type { Rung } from '@movietv/domain/media/video';
import { flags } from '../ffmpeg';
import { rateLimit } from './ladder';

/** Less searching than `veryfast` does, which saves about a third of its time. */
const QUICKER = 'me=dia:partitions=i8x8:b-adapt=0';

/** Better spending of the bits, which costs next to no time and wins that quality back. */
const THRIFTIER = 'rc-lookahead=30:bframes=4:aq-mode=2:psy=0:chroma-qp-offset=-2';

const ONLY_FORCED_KEYFRAMES = 'keyint=infinite:scenecut=0';

/** Constant quality under the rung's rate limit, with a closed GOP starting at each of the `cuts`. */
export function x264(rung: Rung, frameRate: number, cuts: string): string[] {
  const maxrate = rateLimit(rung, frameRate);
  return flags({
    c: 'libx264',
    preset: 'veryfast',
    'x264-params': [QUICKER, THRIFTIER, ONLY_FORCED_KEYFRAMES].join(':'),
    crf: 23.5,
    maxrate,
    bufsize: 2 * maxrate,
    force_key_frames: cuts,
    'forced-idr': 1,
  });
}
