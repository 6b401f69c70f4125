import type { EpisodeCard } from '@movietv/domain/library/progress';
import type { EpisodePlayback } from '@movietv/domain/playback/playback';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { onAccountChange } from '@/data/session';
import type { Player } from '@/player/core/player';
import { isTroubled } from '@/player/core/state';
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

/** The paused player that holds this episode, if there is one and all is well with it. */
export function preparedPlayer(episodeId: string): Player<EpisodePlayback> | null {
  if (prepared?.episodeId !== episodeId || Date.now() - prepared.at > FRESH_MS) return null;
  return isTroubled(prepared.player.getState()) ? null : prepared.player;
}

/** Loads the first seconds of an episode into a paused player, for the watch screen to take. */
export function prepareEpisode(episodeId: string): void {
  if (preparedPlayer(episodeId)) return;
  discard();
  prepared = { episodeId, player: newPlayer(), at: Date.now() };
  prepared.player.open(() => loadEpisode(episodeId), { paused: true });
}

/** Keeps an episode prepared while the screen is open, so that Play has nothing to wait for. */
export function usePreparedEpisode(episode: Pick<EpisodeCard, 'id' | 'positionSec'> | null): void {
  const { id, positionSec } = episode ?? {};
  useFocusEffect(
    useCallback(() => {
      if (id === undefined || positionSec === undefined) return;
      discard();
      prepareEpisode(id);
      const player = prepared?.player;
      return () => void setTimeout(() => discard(player), HANDOVER_MS);
    }, [id, positionSec]),
  );
}

/** From now on `player` is the watch screen's to close. Any other that was prepared is not needed. */
export function claimPlayer(player: Player<EpisodePlayback>): void {
  if (prepared?.player === player) prepared = null;
  else discard();
}

onAccountChange(discard);
