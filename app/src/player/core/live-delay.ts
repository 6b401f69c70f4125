import { isLive } from './programme';
import { isPlaying, type Clock, type PlayerStore } from './state';

/**
 * Adds up the time for which a channel has stood still. Phones know their own delay only if the feed carries dates.
 * Gives the function to call on each tick.
 */
export function countLiveDelay({ getState, setState }: PlayerStore, now: Clock): () => void {
  let countedAt = now();
  return () => {
    const state = getState();
    const passedSec = (now() - countedAt) / 1000;
    countedAt = now();
    if (state.range && isLive(state.range) && state.hasPicture && !isPlaying(state))
      setState({ behindLiveSec: state.behindLiveSec + passedSec });
  };
}
