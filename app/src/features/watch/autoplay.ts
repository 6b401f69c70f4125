import type { EpisodePlayback, PlaybackEpisode } from '@movietv/domain/playback/playback';
import type { Player } from '@/player/core/player';
import { endOf } from '@/player/core/programme';
import { isPlaying, type PlayerState } from '@/player/core/state';

const COUNTDOWN_SEC = 10;

type State = PlayerState<EpisodePlayback>;

/** From the credits on, or in the last seconds of an episode whose credits are not marked. */
export function isFinishing({ programme, range, positionSec, phase }: State): boolean {
  if (!programme || !range || range.isAd || phase === 'failed') return false;
  const fromSec = Math.min(programme.about.creditsStartSec ?? Infinity, endOf(range) - COUNTDOWN_SEC);
  return phase === 'ended' || positionSec >= fromSec;
}

/**
 * Where the next episode takes over: shortly into the credits, or at the end for a viewer who is already past that.
 * The countdown is in the video's own time, so it stops in a pause and needs no timer.
 */
function handoverSec({ programme, range, positionSec, sleep, asleep, detour }: State): number | null {
  if (!programme || !range || range.isAd || sleep?.choice === 'end' || asleep || detour) return null;
  const inCreditsSec = (programme.about.creditsStartSec ?? Infinity) + COUNTDOWN_SEC;
  return positionSec < inCreditsSec ? Math.min(inCreditsSec, endOf(range)) : endOf(range);
}

/** Whole seconds until the next episode starts by itself, or null when no countdown is running. */
export function countdownSec(state: State): number | null {
  const leftSec = (handoverSec(state) ?? Infinity) - state.positionSec;
  return leftSec <= COUNTDOWN_SEC ? Math.max(1, Math.ceil(leftSec / state.speed)) : null;
}

/** Calls `onDue` when the countdown runs out. Gives the function that stops watching. */
export function watchForHandover(
  player: Player<EpisodePlayback>,
  onDue: (next: PlaybackEpisode) => void,
): () => void {
  return player.subscribe((state, before) => {
    const atSec = handoverSec(before);
    const next = state.programme?.about.next;
    if (!next || atSec === null || player.getState().asleep || !state.range) return;
    const ended = state.phase === 'ended' && before.phase !== 'ended';
    const playedPast = isPlaying(before) && isPlaying(state) && state.positionSec >= atSec;
    if (ended || (playedPast && atSec < endOf(state.range))) onDue(next);
  });
}
