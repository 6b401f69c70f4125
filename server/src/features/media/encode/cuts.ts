import type { Source } from '../source/inspect';
import type { Pass } from './plan';

export const SEGMENT_SEC = 2;

/** A shorter remainder joins the segment before it, since players stumble on slivers. */
const MIN_LAST_SEC = 0.4;

/** Where a pass's encoded rungs get their keyframes, and so their cuts, as a value for `-force_key_frames`. */
export const cutsOf = (source: Source, { method }: Pass): string =>
  method === 'encode' ? regularCuts(source) : cutsOfCopy(source);

/** At 0, 1, 2, 4, 6 s and so on. Playback starts sooner on a short first segment. */
const regularCuts = ({ seconds }: Source): string =>
  `expr:gte(t,max(n_forced,${SEGMENT_SEC}*(n_forced-1)))*lt(t,${seconds - MIN_LAST_SEC})`;

/**
 * Wherever the HLS muxer cuts the source's own video, so that encoded rungs line up with a copied one.
 * The muxer ends its nth segment at the first keyframe that is n segment lengths in.
 */
function cutsOfCopy({ picture, frameRate }: Source): string {
  const cuts = [0];
  for (const frame of picture.keyframes) {
    const elapsed = (picture.frameTimes[frame] ?? 0) - picture.start;
    // A little early, so that rounding cannot move a cut to the frame after.
    if (elapsed >= cuts.length * SEGMENT_SEC - 1e-9) cuts.push((frame - 0.25) / frameRate);
  }
  return cuts.map((time) => time.toFixed(3)).join(',');
}

/** Sound is cut into equal parts, with room in them for the AAC encoder's delay. */
export const soundSegmentSec = (seconds: number): number =>
  (seconds + 0.1) / Math.ceil(seconds / SEGMENT_SEC);
