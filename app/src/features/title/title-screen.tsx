import { browseApi } from '@movietv/domain/browse/api';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useEndpoint } from '@/data/queries';
import { HeroPage } from '@/panels/titles/hero-page';
import { HeroSkeleton } from '@/panels/titles/hero-skeleton';
import { Loaded } from '@/ui/loaded';
import { TitleBar } from './title-bar';
import { TitleSections } from './title-sections';

export function TitleScreen(): ReactNode {
  const { titleId } = useLocalSearchParams<{ titleId: string }>();
  const query = useEndpoint(browseApi.title, { params: { titleId } });
  return (
    <HeroPage bar={<TitleBar title={query.data} />} onRefresh={query.refetch}>
      <Loaded query={query} skeleton={<HeroSkeleton />}>
        {(title) => <TitleSections title={title} />}
      </Loaded>
    </HeroPage>
  );
}
