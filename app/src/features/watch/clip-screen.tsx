import { playbackApi } from '@movietv/domain/playback/api';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { call } from '@/data/call';
import { usePlayback } from '@/panels/playback/use-playback';
import { usePlayerState } from '@/player/use-player-state';
import { WatchInFull } from './watch-in-full';
import { WatchStage } from './watch-stage';

export function ClipScreen(): ReactNode {
  const { clipId: id } = useLocalSearchParams<{ clipId: string }>();
  const player = usePlayback(id, () => call(playbackApi.playClip, { params: { id } }));
  const clipName = usePlayerState(player, (state) => state.programme?.about.clipName);
  return <WatchStage player={player} subtitle={clipName} prompts={<WatchInFull player={player} />} />;
}
