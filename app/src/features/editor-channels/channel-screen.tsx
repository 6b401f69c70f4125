import { channelEditorApi } from '@movietv/domain/live/editor-api';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpoint } from '@/data/queries';
import { FormSkeleton } from '@/panels/editor/form-skeleton';
import { WIDESCREEN } from '@/ui/artwork';
import { Loaded } from '@/ui/loading/loaded';
import { Header, Screen } from '@/ui/screen';
import { ChannelEditor } from './channel-editor';

export function ChannelScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEndpoint(channelEditorApi.get, { params: { id } });
  return (
    <Screen>
      {!query.data && <Header parent="/editor/channels" title={t('editor.channels')} />}
      <Loaded query={query} skeleton={<FormSkeleton width={260} ratio={WIDESCREEN} />}>
        {(channel) => <ChannelEditor key={channel.id} channel={channel} />}
      </Loaded>
    </Screen>
  );
}
