import { browseApi } from '@movietv/domain/browse/api';
import { isMissing, notFound } from '@movietv/domain/errors';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { tappedCard } from '@/data/offline/tapped-card';
import { useEndpoint } from '@/data/queries';
import { usePreparedEpisode } from '@/panels/playback/prepared-episode';
import { HeroPage } from '@/panels/titles/hero-page';
import { HeroSkeleton } from '@/panels/titles/hero-skeleton';
import { usePageTitle } from '@/platform/use-page-title';
import { Loaded } from '@/ui/loading/loaded';
import { TitleBar } from './title-bar';
import { TitleHero } from './title-hero';
import { TitleSections } from './title-sections';

export function TitleScreen(): ReactNode {
  const { titleId } = useLocalSearchParams<{ titleId: string }>();
  const query = useEndpoint(browseApi.title, { params: { titleId } });
  const missing = isMissing(query.error);
  const card = missing ? undefined : (query.data ?? tappedCard(titleId));
  usePageTitle(card?.name);
  usePreparedEpisode(query.data?.access === 'allowed' ? query.data.upNext : null);
  return (
    <HeroPage bar={<TitleBar title={card} />} name={card?.name} onRefresh={query.refetch}>
      {card && <TitleHero card={card} title={query.data} loading={query.isLoading} />}
      <Loaded
        query={{ ...query, error: missing ? notFound() : query.error }}
        skeleton={!card && <HeroSkeleton />}
      >
        {(title) => <TitleSections title={title} />}
      </Loaded>
    </HeroPage>
  );
}
