import type { RangeList } from './range-list';
import type { PlayerStore } from './state';

/** Looking around a video without watching it: nothing is saved as progress, and its end leads nowhere. */
export interface Detour {
  /** Pauses, and remembers the place. */
  beginDetour: () => void;
  /** During a detour, plays this span and pauses at its end. */
  preview: (startSec: number, endSec: number) => void;
  /** Goes back to the place, and plays on if it was playing. */
  endDetour: () => void;
}

export function createDetour({ getState, setState }: PlayerStore, { seek }: RangeList): Detour {
  return {
    beginDetour() {
      const { detour, positionSec, paused } = getState();
      if (!detour)
        setState({ paused: true, detour: { returnSec: positionSec, wasPaused: paused, stopSec: null } });
    },
    preview(startSec, endSec) {
      const { detour } = getState();
      if (!detour) return;
      seek(startSec);
      setState({ paused: false, detour: { ...detour, stopSec: endSec } });
    },
    endDetour() {
      const { detour, asleep } = getState();
      if (!detour) return;
      seek(detour.returnSec);
      setState({ paused: detour.wasPaused || asleep, detour: null });
    },
  };
}
