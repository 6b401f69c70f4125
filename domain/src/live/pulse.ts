/** A player starts three segments from the end, so it has run dry by then. */
const TARGETS_IN_HAND = 3;
const MIN_STALL_MS = 8000;

/** A cache in front of the broadcaster may answer with a playlist this many segments old. */
const MAX_LAG = 2;

/** The sequence numbers in one copy of a live playlist, and its target duration. */
export interface Window {
  first: number;
  last: number;
  targetSec: number;
}

/** What the copies of a playlist have shown so far. Times are in milliseconds. */
export interface Pulse {
  /** Goes up whenever the numbering breaks. */
  run: number;
  last: number;
  targetMs: number;
  seenAt: number;
  grewAt: number;
  hasGrown: boolean;
  restartingUntil: number;
}

export type PulseState = 'checking' | 'healthy' | 'feed_stalled' | 'feed_restarting';

export function followPulse(before: Pulse | undefined, window: Window, now: number): Pulse {
  const { first, last } = window;
  const targetMs = window.targetSec * 1000;
  const seen = { last, targetMs, seenAt: now, grewAt: now };
  if (!before) return { ...seen, run: 0, hasGrown: false, restartingUntil: 0 };

  if (last < before.last - MAX_LAG || first > before.last + 1) {
    const watched = now - before.seenAt < TARGETS_IN_HAND * targetMs;
    // Players must run dry and load afresh: they cannot follow a playlist into a new numbering.
    const restartingUntil = watched ? now + TARGETS_IN_HAND * targetMs : 0;
    return { ...seen, run: before.run + 1, hasGrown: false, restartingUntil };
  }
  return last > before.last ? { ...before, ...seen, hasGrown: true } : { ...before, seenAt: now };
}

export function pulseState({ targetMs, grewAt, hasGrown, restartingUntil }: Pulse, now: number): PulseState {
  if (now < restartingUntil) return 'feed_restarting';
  if (now - grewAt > Math.max(TARGETS_IN_HAND * targetMs, MIN_STALL_MS)) return 'feed_stalled';
  return hasGrown ? 'healthy' : 'checking';
}
