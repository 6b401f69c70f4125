import { characters } from '../characters';

export const MIN_CLIP_SEC = 3;
export const MAX_CLIP_SEC = 180;
export const MAX_CLIPS = 200;
export const CLIP_NAME_LENGTH = 60;

export const clipName = characters(1, CLIP_NAME_LENGTH);

export interface Marks {
  startSec: number;
  endSec: number;
}

export type MarksProblem = 'clip_too_short' | 'clip_too_long' | 'clip_outside_video';

export function marksProblem({ startSec, endSec }: Marks, durationSec: number): MarksProblem | undefined {
  if (startSec < 0 || endSec > durationSec) return 'clip_outside_video';
  if (endSec - startSec < MIN_CLIP_SEC) return 'clip_too_short';
  if (endSec - startSec > MAX_CLIP_SEC) return 'clip_too_long';
  return undefined;
}

/**
 * The marks within a video that may have been replaced by a shorter one. A clip that runs past the end
 * is cut there, and one with too little left becomes the video's last seconds.
 */
export function fitMarks(marks: Marks, durationSec: number): Marks {
  const endSec = Math.min(marks.endSec, durationSec);
  return { startSec: Math.max(0, Math.min(marks.startSec, endSec - MIN_CLIP_SEC)), endSec };
}
