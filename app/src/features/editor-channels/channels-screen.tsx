import { looselyHolds } from '@movietv/domain/characters';
import type { ChannelCard } from '@movietv/domain/live/api';
import { channelEditorApi } from '@movietv/domain/live/editor-api';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Tv from 'lucide-react-native/icons/tv';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpoint } from '@/data/queries';
import { titleOf } from '@/panels/channels/programme-text';
import { AddButton } from '@/panels/editor/header-buttons';
import { NoMatch } from '@/panels/editor/searched-list';
import { StatusRow } from '@/panels/editor/status-row';
import { ListSearch } from '@/ui/forms/search-field';
import { EmptyState } from '@/ui/loading/empty-state';
import { Loaded } from '@/ui/loading/loaded';
import { MediaRowsSkeleton } from '@/ui/media-row';
import { Header, Screen } from '@/ui/screen';
import { Status } from '@/ui/status';
import { NewChannelSheet } from './new-channel-sheet';
import { useFeedHealth } from './use-feed-health';

const open = (id: string): void => router.navigate(`/editor/channels/${id}`);

export function ChannelsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useEndpoint(channelEditorApi.list, {});
  const [typed, setTyped] = useState('');
  const [adding, setAdding] = useState(false);
  return (
    <Screen>
      <Header back={false} title={t('editor.channels')}>
        <AddButton label={t('channels.new')} onPress={() => setAdding(true)} />
      </Header>
      <ListSearch label={t('channels.search')} value={typed} onChangeText={setTyped} />
      <Loaded query={query} skeleton={<MediaRowsSkeleton />}>
        {(channels) => {
          if (channels.length === 0)
            return <EmptyState icon={Tv} title={t('channels.empty')} hint={t('channels.emptyHint')} />;
          const found = channels.filter(({ name }) => looselyHolds(name, typed));
          if (found.length === 0) return <NoMatch q={typed} />;
          return (
            <FlashList
              data={found}
              keyboardShouldPersistTaps="handled"
              maintainVisibleContentPosition={{ disabled: true }}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <ChannelRow {...item} />}
            />
          );
        }}
      </Loaded>
      {adding && <NewChannelSheet onCreated={open} onClose={() => setAdding(false)} />}
    </Screen>
  );
}

function ChannelRow({ id, name, imageUrl, isLive, now }: ChannelCard & { isLive: boolean }): ReactNode {
  const { t } = useTranslation();
  const { status } = useFeedHealth(id);
  const showing = now ? titleOf(now) : t('channels.noProgramme');
  return (
    <StatusRow
      imageUrl={imageUrl}
      title={name}
      detail={isLive ? showing : t('channels.hidden')}
      onPress={() => open(id)}
      status={<Status {...status} />}
    />
  );
}
