import { titleKind, type TitleKind } from '@movietv/domain/catalog/kinds';
import { titlesApi } from '@movietv/domain/catalog/titles-api';
import { router } from 'expo-router';
import Film from 'lucide-react-native/icons/film';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePages } from '@/data/queries';
import { AddButton } from '@/panels/editor/header-buttons';
import { SearchedList, useSearch } from '@/panels/editor/searched-list';
import { Chips } from '@/ui/choices';
import { EmptyState } from '@/ui/loading/empty-state';
import { Header, Screen } from '@/ui/screen';
import { TitleRow, TitleRowsSkeleton } from './title-row';

const REFRESH_MS = 10_000;

export function TitlesScreen(): ReactNode {
  const { t } = useTranslation();
  const search = useSearch(t('catalog.searchTitles'));
  const [kind, setKind] = useState<TitleKind>();
  const titles = usePages(
    titlesApi.list,
    { query: { q: search.q, kind } },
    { refetchInterval: REFRESH_MS, keepPrevious: true },
  );
  const kinds = titleKind.options.map((value) => ({ value, label: t(`kind.${value}`) }));
  return (
    <Screen>
      <Header back={false} title={t('editor.titles')}>
        <AddButton label={t('catalog.newTitle')} onPress={() => router.navigate('/editor/titles/new')} />
      </Header>
      <SearchedList
        search={search}
        query={titles}
        skeleton={<TitleRowsSkeleton />}
        filter={
          <Chips
            label={t('catalog.filter')}
            options={[{ value: undefined, label: t('catalog.allKinds') }, ...kinds]}
            value={kind}
            onChange={setKind}
          />
        }
        empty={
          <EmptyState
            icon={Film}
            title={t(kind ? 'catalog.noneOfKind' : 'catalog.noTitles')}
            hint={t('catalog.noTitlesHint')}
          />
        }
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TitleRow title={item} />}
      />
    </Screen>
  );
}
