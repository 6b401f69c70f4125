import { MINUTE_SEC } from '@movietv/domain/time';
import { endOf } from './programme';
import type { Clock, PlayerState, PlayerStore, SleepChoice } from './state';

export const SLEEP_MINUTES = [15, 30, 60, 90];

const FADE_SEC = 5;

export interface SleepTimer {
  set: (choice: SleepChoice | null) => void;
  tick: () => void;
}

/** It keeps a deadline and looks at it on each tick, because a locked Android phone runs no JS timer. */
export function createSleepTimer({ getState, setState, subscribe }: PlayerStore, now: Clock): SleepTimer {
  function fallAsleep(): void {
    // Two steps, so that the sound has stopped before the volume comes back.
    setState({ paused: true, asleep: true, sleep: null });
    setState({ fade: 1 });
  }

  subscribe(({ phase, sleep }) => {
    if (phase === 'ended' && sleep && now() >= (sleep.endsAt ?? 0)) fallAsleep();
  });

  return {
    set(choice) {
      const endsAt = typeof choice === 'number' ? now() + choice * MINUTE_SEC * 1000 : null;
      setState({ sleep: choice === null ? null : { choice, endsAt }, fade: 1 });
    },
    tick() {
      const state = getState();
      if (!state.sleep) return;
      const { endsAt } = state.sleep;
      const silentInSec = endsAt === null ? secondsToEnd(state) : (endsAt - now()) / 1000 + FADE_SEC;
      if (endsAt !== null && silentInSec <= 0) fallAsleep();
      else setState({ fade: Math.max(0, Math.min(1, silentInSec / FADE_SEC)) });
    },
  };
}

/** Seconds of the viewer's time until the programme ends. */
export function secondsToEnd({ programme, range, positionSec, speed }: PlayerState): number {
  if (!programme || !range) return Infinity;
  const later = programme.ranges.slice(programme.ranges.indexOf(range) + 1);
  const laterSec = later.reduce((sum, each) => sum + endOf(each) - (each.resumeSec ?? each.startSec), 0);
  return (endOf(range) - positionSec + laterSec) / speed;
}
