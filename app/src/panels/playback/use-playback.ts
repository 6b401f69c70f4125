import type { Playback } from '@movietv/domain/playback/playback';
import { useEffect, useEffectEvent } from 'react';
import type { Player } from '@/player/core/player';
import { newPlayer } from './new-player';
import { toProgramme } from './to-programme';
import { usePlayer } from './use-player';

/**
 * Plays what `start` asks the server for, and asks again whenever `key` changes. The answer is then the state's
 * `programme.about`, and a refusal its `error`. Show it with `<Video player>`.
 */
export function usePlayback<About extends Playback>(
  key: string,
  start: () => Promise<About>,
  options?: { paused?: boolean },
): Player<About> {
  const player = usePlayer(newPlayer<About>);
  const open = useEffectEvent(() => player.open(async () => toProgramme(await start()), options));
  useEffect(() => open(), [key]);
  return player;
}
