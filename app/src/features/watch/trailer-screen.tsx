import { playbackApi } from '@movietv/domain/playback/api';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/data/call';
import { usePlayback } from '@/panels/playback/use-playback';
import { WatchStage } from './watch-stage';

export function TrailerScreen(): ReactNode {
  const { t } = useTranslation();
  const { titleId: id } = useLocalSearchParams<{ titleId: string }>();
  const player = usePlayback(id, () => call(playbackApi.playTrailer, { params: { id } }));
  return <WatchStage player={player} subtitle={t('player.trailer')} />;
}
