import { isApiError } from '@movietv/domain/errors';
import type { playbackApi } from '@movietv/domain/playback/api';
import type { ChannelPlayback } from '@movietv/domain/playback/playback';
import { useEffect, useEffectEvent, useState } from 'react';
import { call } from '@/data/call';
import type { Player } from '@/player/core/player';
import { toProgramme } from '../playback/to-programme';
import { usePlayback } from '../playback/use-playback';

/** The longest wait between tries. Each is random, so that an audience does not return all at once. */
const RETRY_MS = 5000;

export interface ChannelPlayer {
  player: Player;
  offAir: boolean;
}

/** Plays a channel. While it is off air, it keeps trying, for as long as its screen is open. */
export function useChannelPlayer(
  id: string,
  endpoint: (typeof playbackApi)['playChannel' | 'previewChannel'],
): ChannelPlayer {
  const start = (): Promise<ChannelPlayback> => call(endpoint, { params: { id } });
  const player = usePlayback(id, start);
  const [offAir, setOffAir] = useState(false);

  // Opened afresh, since the feed may come back with other rungs. What was paused, or put to sleep, stays so.
  const reopen = useEffectEvent(() =>
    player.open(async () => toProgramme(await start()), { paused: player.getState().paused }),
  );
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = player.subscribe(({ error, phase }, before) => {
      if (phase === before.phase) return;
      clearTimeout(timer);
      if (phase === 'loading') return;
      const refused = phase === 'failed' && isApiError(error, 'channel_off_air');
      setOffAir(refused);
      if (refused) timer = setTimeout(() => reopen(), (RETRY_MS * (1 + Math.random())) / 2);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [player]);

  return { player, offAir };
}
