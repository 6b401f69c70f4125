import type { EpisodePlayback, PlaybackEpisode } from '@movietv/domain/playback/playback';
import { useEffect, useState } from 'react';
import type { Player } from '@/player/core/player';
import { usePlayerState } from '@/player/use-player-state';
import { watchForHandover } from './autoplay';

export interface NextEpisode {
  episode: PlaybackEpisode;
  play: () => void;
  /** Stops it from starting by itself. */
  cancel: () => void;
  cancelled: boolean;
}

/** Starts the next episode when this one is over. Null for the last. */
export function useNextEpisode(
  player: Player<EpisodePlayback>,
  playEpisode: (id: string) => void,
): NextEpisode | null {
  const next = usePlayerState(player, (state) => state.programme?.about.next ?? null);
  const [declined, setDeclined] = useState<typeof next>(null);
  useEffect(
    () => watchForHandover(player, (due) => due !== declined && playEpisode(due.id)),
    [declined, playEpisode, player],
  );
  return (
    next && {
      episode: next,
      cancelled: next === declined,
      play: () => playEpisode(next.id),
      cancel: () => setDeclined(next),
    }
  );
}
