import { titleKind, type TitleKind } from '@movietv/domain/catalog/kinds';
import { titlesApi } from '@movietv/domain/catalog/titles-api';
import { router } from 'expo-router';
import Film from 'lucide-react-native/icons/film';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePages } from '@/data/queries';
import { Button } from '@/ui/button';
import { Chips } from '@/ui/choices';
import { ListSearch } from '@/ui/forms/search-field';
import { useSettled } from '@/ui/forms/use-settled';
import { EmptyState } from '@/ui/loading/empty-state';
import { PagedList } from '@/ui/loading/paged-list';
import { Header, Screen } from '@/ui/screen';
import { TitleRow, TitleRowsSkeleton } from './title-row';

const REFRESH_MS = 10_000;

export function TitlesScreen(): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [kind, setKind] = useState<TitleKind>();
  const q = useSettled(typed);
  const titles = usePages(
    titlesApi.list,
    { query: { q, kind } },
    { refetchInterval: REFRESH_MS, keepPrevious: true },
  );
  const kinds = titleKind.options.map((value) => ({ value, label: t(`kind.${value}`) }));
  return (
    <Screen>
      <Header back={false} title={t('editor.titles')}>
        <Button
          look="primary"
          icon={Plus}
          label={t('catalog.newTitle')}
          onPress={() => router.navigate('/editor/titles/new')}
        />
      </Header>
      <ListSearch label={t('catalog.searchTitles')} value={typed} onChangeText={setTyped} />
      <Chips
        label={t('catalog.filter')}
        options={[{ value: undefined, label: t('catalog.allKinds') }, ...kinds]}
        value={kind}
        onChange={setKind}
      />
      <PagedList
        query={titles}
        skeleton={<TitleRowsSkeleton />}
        empty={
          q || kind ? (
            <EmptyState icon={SearchX} title={t('catalog.noneFound')} hint={t('catalog.noneFoundHint')} />
          ) : (
            <EmptyState icon={Film} title={t('catalog.noTitles')} hint={t('catalog.noTitlesHint')} />
          )
        }
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TitleRow title={item} />}
      />
    </Screen>
  );
}
