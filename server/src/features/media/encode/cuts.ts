import type { Source } from '../source/inspect';

export const SEGMENT_SEC = 2;

/** Keyframes at 0, 1, 2, 4, 6 s and so on. Playback starts sooner on a short first segment. */
export const REGULAR_CUTS = `expr:gte(t,max(n_forced,${SEGMENT_SEC}*(n_forced-1)))`;

/**
 * Keyframes wherever the HLS muxer cuts the source's own video, so that encoded rungs line up with a
 * copied one. The muxer ends its nth segment at the first keyframe that is n segment lengths in.
 */
export function cutsOfCopy({ picture, frameRate }: Source): string {
  const cuts = [0];
  for (const frame of picture.keyframes) {
    const elapsed = (picture.frameTimes[frame] ?? 0) - picture.start;
    // A little early, so that rounding cannot move a cut to the frame after.
    if (elapsed >= cuts.length * SEGMENT_SEC - 1e-9) cuts.push((frame - 0.25) / frameRate);
  }
  return cuts.map((time) => time.toFixed(3)).join(',');
}
