import { browseApi } from '@movietv/domain/browse/api';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEndpoint } from '@/data/queries';
import { ChannelCard } from '@/panels/channels/channel-card';
import { HeroPage } from '@/panels/titles/hero-page';
import { HeroSkeleton } from '@/panels/titles/hero-skeleton';
import { PosterShelf } from '@/panels/titles/poster-shelf';
import { Shelf } from '@/panels/titles/shelf';
import { usePageLayout } from '@/panels/titles/use-page-layout';
import { usePageTitle } from '@/platform/use-page-title';
import { Loaded } from '@/ui/loading/loaded';
import { Logo } from '@/ui/logo';
import { useWide } from '@/ui/use-wide';
import { ContinueShelf } from './continue-shelf';
import { EmptyHome } from './empty-home';
import { FeaturedTitle } from './featured-title';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  usePageTitle(t('tabs.home'));
  const { barBottom, stillWidth } = usePageLayout();
  // A wide window has the logo beside the tabs.
  const wide = useWide();
  const home = useEndpoint(browseApi.home, {});
  return (
    <HeroPage bar={!wide && <Logo />} onRefresh={home.refetch}>
      <Loaded query={home} skeleton={<HeroSkeleton />}>
        {({ featured, continueWatching, channels, rows }) => (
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
        )}
      </Loaded>
    </HeroPage>
  );
}
