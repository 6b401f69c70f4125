import type { browseApi } from '@movietv/domain/browse/api';
import type { Answer } from '@movietv/domain/endpoint';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChannelCard } from '@/panels/channels/channel-card';
import { PosterShelf } from '@/panels/titles/poster-shelf';
import { Shelf } from '@/panels/titles/shelf';
import { usePageLayout } from '@/panels/titles/use-page-layout';
import { ContinueShelf } from './continue-shelf';
import { EmptyHome } from './empty-home';
import { FeaturedTitle } from './featured-title';

type Props = Answer<typeof browseApi.home>;

/** Its screen renders whenever it gains or loses the focus, and these only when the answer has changed. */
export const HomeRows = memo(function HomeRows({
  featured,
  continueWatching,
  channels,
  rows,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { barBottom, stillWidth } = usePageLayout();
  return (
    <>
      {featured ? <FeaturedTitle title={featured} /> : <View style={{ height: barBottom }} />}
      {[continueWatching, channels, rows].every((row) => row.length === 0) && <EmptyHome />}
      <ContinueShelf titles={continueWatching} />
      <Shelf
        name={t('browse.liveNow')}
        items={channels}
        cardWidth={stillWidth}
        onSeeAll={() => router.navigate('/live')}
      >
        {(channel) => <ChannelCard channel={channel} width={stillWidth} />}
      </Shelf>
      {rows.map(({ kind, titles }) => (
        <PosterShelf
          key={kind}
          name={t(`browse.shelf_${kind}`)}
          titles={titles}
          onSeeAll={() => router.navigate(`/browse/${kind}`)}
        />
      ))}
    </>
  );
});
