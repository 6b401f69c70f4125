import type { Range, Watched } from './programme';
import { isPlaying, type Clock, type PlayerStore } from './state';

const SAVE_EVERY_MS = 10_000;

export interface ProgressSaver {
  /** Saves what has been watched since the last save, if anything has. */
  flush: () => void;
  tick: () => void;
}

/**
 * A position counts once its frame has been shown, and carries the time at which it was. So a start that fails
 * saves nothing, and closing a long-paused player cannot undo what was watched on another device meanwhile.
 */
export function createProgressSaver({ subscribe }: PlayerStore, now: Clock): ProgressSaver {
  let played: Range | null = null;
  let lastSec: number | null = null;
  let unsaved: Watched | null = null;
  let saveAt = 0;

  function flush(): void {
    if (unsaved) played?.onWatched?.(unsaved);
    unsaved = null;
  }

  subscribe((state, before) => {
    const { range, positionSec, phase, paused } = state;
    if (range !== before.range) flush();
    const advanced = isPlaying(state) && before.phase === 'ready' && positionSec !== before.positionSec;
    const arrived = phase === 'ready' || phase === 'ended';
    const sought = range === played && arrived && Math.abs(positionSec - (lastSec ?? 0)) >= 1;
    if ((advanced || sought) && !state.detour) {
      if (!unsaved) saveAt = now() + SAVE_EVERY_MS;
      played = range;
      lastSec = positionSec;
      unsaved = { positionSec, watchedAt: now() };
    }
    if (paused && !before.paused) flush();
  });

  return {
    flush,
    tick() {
      if (now() >= saveAt) flush();
    },
  };
}
