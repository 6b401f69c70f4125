import { useEffect, useMemo, useState } from 'react';
import { z } from 'zod';
import { storedForAccount } from '@/data/account-storage';
import { useMe } from '@/data/auth';

const KEPT = 10;

export interface RecentSearches {
  /** Newest first. */
  texts: string[];
  add: (text: string) => void;
  remove: (...texts: string[]) => void;
}

export function useRecentSearches(): RecentSearches {
  const { id } = useMe();
  const stored = useMemo(() => storedForAccount(id, 'searches', z.array(z.string())), [id]);
  const [texts, setTexts] = useState<string[]>([]);
  useEffect(() => {
    const load = (): void => void stored.load().then((kept) => kept && setTexts(kept));
    load();
    return stored.watch(load);
  }, [stored]);

  function keep(next: string[]): void {
    setTexts(next);
    void stored.save(next);
  }

  return {
    texts,
    add: (text) => keep([...new Set([text, ...texts])].filter(Boolean).slice(0, KEPT)),
    remove: (...unwanted) => keep(texts.filter((text) => !unwanted.includes(text))),
  };
}
