import { searchApi, type SearchKind } from '@movietv/domain/search/api';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePages } from '@/data/queries';
import { usePageLayout } from '@/panels/titles/use-page-layout';
import { Button } from '@/ui/button';
import { Chips } from '@/ui/choices';
import { EmptyState } from '@/ui/loading/empty-state';
import { PagedList } from '@/ui/loading/paged-list';
import { MediaRowsSkeleton } from '@/ui/media-row';
import { ResultRow } from './result-row';

const KINDS = [
  [undefined, 'search.all'],
  ['movie', 'search.movie'],
  ['series', 'kind.series'],
  ['entertainment', 'kind.entertainment'],
  ['sports', 'kind.sports'],
  ['live', 'tabs.live'],
] as const;

export function Results({ text, onOpen }: { text: string; onOpen: () => void }): ReactNode {
  const { t } = useTranslation();
  const [kind, setKind] = useState<SearchKind>();
  const options = KINDS.map(([value, label]) => ({ value, label: t(label) }));
  return (
    <>
      <Chips label={t('search.kinds')} options={options} value={kind} onChange={setKind} />
      <PagedList
        query={usePages(searchApi.search, { query: { q: text, kind } }, { keepPrevious: true })}
        numColumns={usePageLayout().rowColumns}
        keyboardDismissMode="on-drag"
        skeleton={<MediaRowsSkeleton />}
        empty={
          <EmptyState icon={SearchX} title={t('search.noResults', { text })} hint={t('search.noResultsHint')}>
            {kind && <Button label={t('search.searchAll')} onPress={() => setKind(undefined)} />}
          </EmptyState>
        }
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ResultRow result={item} onOpen={onOpen} />}
      />
    </>
  );
}
