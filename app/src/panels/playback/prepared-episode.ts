import type { EpisodeCard } from '@movietv/domain/library/progress';
import type { EpisodePlayback } from '@movietv/domain/playback/playback';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import type { Player } from '@/player/core/player';
import { loadEpisode } from './load-episode';
import { newPlayer } from './new-player';

/** After this long, the position may have moved on another device. */
const FRESH_MS = 60_000;

/** The screen that prepared it may lose the focus a moment before the watch screen opens. */
const HANDOVER_MS = 2000;

let prepared: { episodeId: string; player: Player<EpisodePlayback>; at: number } | null = null;

function discard(player = prepared?.player): void {
  if (player !== prepared?.player) return;
  prepared = null;
  player?.close();
}

/** While the screen is open, loads the first seconds of an episode, so that Play has nothing to wait for. */
export function usePreparedEpisode(episode: Pick<EpisodeCard, 'id' | 'positionSec'> | null): void {
  const { id: episodeId, positionSec } = episode ?? {};
  useFocusEffect(
    useCallback(() => {
      if (episodeId === undefined || positionSec === undefined) return;
      discard();
      const player = newPlayer<EpisodePlayback>();
      prepared = { episodeId, player, at: Date.now() };
      player.open(() => loadEpisode(episodeId), { paused: true });
      return () => void setTimeout(() => discard(player), HANDOVER_MS);
    }, [episodeId, positionSec]),
  );
}

/** Hands over the paused player that holds this episode, if there is one and all is well with it. */
export function takePrepared(episodeId: string): Player<EpisodePlayback> | null {
  if (prepared?.episodeId !== episodeId || Date.now() - prepared.at > FRESH_MS) return null;
  const { player } = prepared;
  if (!['loading', 'ready'].includes(player.getState().phase)) return null;
  prepared = null;
  return player;
}
