import type { playbackApi } from '@movietv/domain/playback/api';
import { useEffect, useState } from 'react';
import { call } from '@/data/call';
import type { Player } from '@/player/core/player';
import { isOffAir } from '@/player/core/recovery';
import { usePlayback } from '../playback/use-playback';

export interface ChannelPlayer {
  player: Player;
  offAir: boolean;
}

/** Plays a channel. The player keeps trying one that is off air, which counts as such until its picture is back. */
export function useChannelPlayer(
  id: string,
  endpoint: (typeof playbackApi)['playChannel' | 'previewChannel'],
): ChannelPlayer {
  const player = usePlayback(id, () => call(endpoint, { params: { id } }));
  const [offAir, setOffAir] = useState(false);
  useEffect(
    () =>
      player.subscribe(({ error, phase }, before) => {
        const news = phase !== before.phase || (!!error && error !== before.error);
        if (news && phase !== 'loading') setOffAir(phase === 'failed' && isOffAir(error));
      }),
    [player],
  );
  return { player, offAir };
}
