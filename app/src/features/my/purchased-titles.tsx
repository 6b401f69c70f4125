import { libraryApi } from '@movietv/domain/library/api';
import { router } from 'expo-router';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePages } from '@/data/queries';
import { openTitle } from '@/panels/titles/title-links';
import { usePageLayout } from '@/panels/titles/use-page-layout';
import { formatDate, joinFacts } from '@/strings/format';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/loading/empty-state';
import { PagedList } from '@/ui/loading/paged-list';
import { MediaRow, MediaRowsSkeleton } from '@/ui/media-row';

export function PurchasedTitles(): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedList
      query={usePages(libraryApi.purchased, { query: {} })}
      numColumns={usePageLayout().rowColumns}
      skeleton={<MediaRowsSkeleton />}
      empty={
        <EmptyState icon={Ticket} title={t('my.noPurchases')} hint={t('my.noPurchasesHint')}>
          <Button label={t('my.seeNewFilms')} onPress={() => router.navigate('/browse/movie')} />
        </EmptyState>
      }
      keyExtractor={(film) => film.id}
      renderItem={({ item: film }) => (
        <MediaRow
          imageUrl={film.stillUrl ?? film.posterUrl}
          title={film.name}
          detail={joinFacts(film.year, t('my.boughtOn', { date: formatDate(film.purchasedAt) }))}
          onPress={() => openTitle(film)}
        />
      )}
    />
  );
}
