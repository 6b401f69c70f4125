import { cleanText } from '@movietv/domain/characters';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { ListScreen } from '@/panels/titles/list-screen';
import { useBackButton } from '@/ui/use-back-button';
import { RecentList } from './recent-list';
import { Results } from './results';
import { SearchBar } from './search-bar';
import { Suggestions } from './suggestions';
import { useRecentSearches } from './use-recent-searches';

export function SearchScreen(): ReactNode {
  const [typed, setTyped] = useState('');
  const text = cleanText(useDeferredValue(typed));
  const recent = useRecentSearches();
  useBackButton(typed ? () => setTyped('') : null);
  const remember = (): void => recent.add(cleanText(typed));
  return (
    <ListScreen>
      <SearchBar text={typed} onChange={setTyped} onSubmit={remember} />
      {text ? (
        <Results text={text} onOpen={remember} />
      ) : (
        <RecentList recent={recent} onChoose={setTyped}>
          {!cleanText(typed) && <Suggestions />}
        </RecentList>
      )}
    </ListScreen>
  );
}
