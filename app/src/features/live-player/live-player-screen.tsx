import { isMissing } from '@movietv/domain/errors';
import { liveApi } from '@movietv/domain/live/api';
import { useLocalSearchParams } from 'expo-router';
import Tv from 'lucide-react-native/icons/tv';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpoint } from '@/data/queries';
import { FOLLOW_GUIDE } from '@/panels/channels/guide-refresh';
import { EmptyState } from '@/ui/loading/empty-state';
import { Header, Screen } from '@/ui/screen';
import { LiveStage } from './live-stage';

export function LivePlayerScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const channel = useEndpoint(liveApi.channel, { params: { id } }, FOLLOW_GUIDE);
  // The video does not wait for the channel's details.
  if (!isMissing(channel.error)) return <LiveStage id={id} channel={channel} />;
  return (
    <Screen>
      <Header title={t('tabs.live')} />
      <EmptyState icon={Tv} title={t('common.missing')} hint={t('error.not_found')} />
    </Screen>
  );
}
