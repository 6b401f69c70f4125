import type { Rung } from '@movietv/domain/media/video';
import { flags } from '../ffmpeg';
import { rateLimit } from './ladder';

/** Less searching than `veryfast` does. */
const QUICKER = 'me=dia:chroma-me=0:b-adapt=0';

/** Small motion blocks earn their time only in a small picture. */
const partitions = ({ quality }: Rung): string => `partitions=${quality > 480 ? 'i8x8' : 'i8x8,p8x8'}`;

/** Better spending of the bits, which wins that quality back for less time. */
const THRIFTIER = 'rc-lookahead=20:bframes=5:trellis=1:aq-mode=2:psy=0:chroma-qp-offset=-2';

const ONLY_FORCED_KEYFRAMES = 'keyint=infinite:scenecut=0';

/** Constant quality under the rung's rate limit, with a closed GOP starting at each of the `cuts`. */
export function x264(rung: Rung, frameRate: number, cuts: string): string[] {
  const maxrate = rateLimit(rung, frameRate);
  return flags({
    c: 'libx264',
    preset: 'veryfast',
    'x264-params': [QUICKER, partitions(rung), THRIFTIER, ONLY_FORCED_KEYFRAMES].join(':'),
    crf: 23.5,
    maxrate,
    bufsize: 2 * maxrate,
    force_key_frames: cuts,
    'forced-idr': 1,
  });
}
