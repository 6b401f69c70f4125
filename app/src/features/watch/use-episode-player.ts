import type { EpisodePlayback } from '@movietv/domain/playback/playback';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { loadEpisode } from '@/panels/playback/load-episode';
import { newPlayer } from '@/panels/playback/new-player';
import { claimPlayer, preparedPlayer } from '@/panels/playback/prepared-episode';
import { usePlayer } from '@/panels/playback/use-player';
import type { Player } from '@/player/core/player';

interface EpisodePlayer {
  player: Player<EpisodePlayback>;
  /** In the same player, so that the sleep timer and picture in picture go on. */
  playEpisode: (episodeId: string) => void;
}

/** Plays the episode that the address names. */
export function useEpisodePlayer(): EpisodePlayer {
  const { episodeId } = useLocalSearchParams<{ episodeId: string }>();
  const player = usePlayer(() => preparedPlayer(episodeId) ?? newPlayer<EpisodePlayback>());
  const opened = useRef(episodeId);

  const open = useCallback(
    (id: string) => {
      opened.current = id;
      player.open(() => loadEpisode(id));
    },
    [player],
  );

  useLayoutEffect(() => {
    claimPlayer(player);
    if (opened.current !== episodeId || player.getState().phase === 'closed') open(episodeId);
    else player.play();
  }, [episodeId, open, player]);

  const playEpisode = useCallback(
    (id: string) => {
      // Not left to the address alone: a locked phone may not render.
      open(id);
      router.setParams({ episodeId: id });
    },
    [open],
  );

  return { player, playEpisode };
}
