import { libraryApi } from '@movietv/domain/library/api';
import { router } from 'expo-router';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePages } from '@/data/queries';
import { openTitle } from '@/panels/titles/title-links';
import { describePlace, progressBarOf } from '@/panels/titles/title-text';
import { usePageLayout } from '@/panels/titles/use-page-layout';
import { formatDate } from '@/strings/format';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/loading/empty-state';
import { PagedList } from '@/ui/loading/paged-list';
import { MediaRow, MediaRowsSkeleton } from '@/ui/media-row';

export function WatchedTitles(): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedList
      query={usePages(libraryApi.watched, { query: {} })}
      numColumns={usePageLayout().rowColumns}
      skeleton={<MediaRowsSkeleton />}
      empty={
        <EmptyState icon={CirclePlay} title={t('my.nothingWatched')} hint={t('my.nothingWatchedHint')}>
          <Button label={t('my.findSomething')} onPress={() => router.navigate('/')} />
        </EmptyState>
      }
      keyExtractor={(title) => title.id}
      renderItem={({ item: title }) => (
        <MediaRow
          imageUrl={title.stillUrl ?? title.posterUrl}
          title={title.name}
          detail={`${describePlace(title, title.episode)}\n${formatDate(title.watchedAt)}`}
          progress={progressBarOf(title.episode)}
          onPress={() => openTitle(title)}
        />
      )}
    />
  );
}
