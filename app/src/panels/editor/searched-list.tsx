import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListSearch } from '@/ui/forms/search-field';
import { useSettled } from '@/ui/forms/use-settled';
import { EmptyState } from '@/ui/loading/empty-state';
import { PagedList } from '@/ui/loading/paged-list';

interface Search {
  /** What the server is asked for. */
  q: string;
  field: { label: string; value: string; onChangeText: (typed: string) => void };
}

export function useSearch(label: string): Search {
  const [value, onChangeText] = useState('');
  return { q: useSettled(value).trim(), field: { label, value, onChangeText } };
}

type Props<Item> = ComponentProps<typeof PagedList<Item>> & {
  search: Search;
  /** Between the field and the list. */
  filter?: ReactNode;
};

export function SearchedList<Item>({ search: { q, field }, filter, empty, ...list }: Props<Item>): ReactNode {
  return (
    <>
      <ListSearch {...field} />
      {filter}
      <PagedList empty={q ? <NoMatch q={q} /> : empty} {...list} />
    </>
  );
}

export function NoMatch({ q }: { q: string }): ReactNode {
  const { t } = useTranslation();
  return <EmptyState icon={SearchX} title={t('editor.noneFound', { q })} hint={t('editor.noneFoundHint')} />;
}
