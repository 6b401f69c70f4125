import { browseApi } from '@movietv/domain/browse/api';
import { playbackApi } from '@movietv/domain/playback/api';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/data/call';
import { useEndpoint } from '@/data/queries';
import { usePlayback } from '@/panels/playback/use-playback';
import { PlayButton } from '@/panels/titles/play-button';
import { usePlayerState } from '@/player/use-player-state';
import { WatchStage } from './watch-stage';

export function TrailerScreen(): ReactNode {
  const { t } = useTranslation();
  const { titleId: id } = useLocalSearchParams<{ titleId: string }>();
  const player = usePlayback(id, () => call(playbackApi.playTrailer, { params: { id } }));
  const ended = usePlayerState(player, (state) => state.phase === 'ended');
  const title = useEndpoint(browseApi.title, { params: { titleId: id } }).data;
  return (
    <WatchStage
      player={player}
      subtitle={t('player.trailer')}
      prompts={ended && title && <PlayButton replace title={title} />}
    />
  );
}
