import { indexNames, type FindNames } from '@movietv/domain/search/name-index';
import type { Topic } from '../../infra/bus';
import type { Services } from '../../services';
import { loadNames, type SearchEntry } from './load-names';

/** The id of a title or channel. Triggers publish it, so no writer can forget to. */
const namesChanged: Topic<string> = { name: 'names-changed' };

/** This process's index of names. It is built by the first search, and each later one catches it up first. */
export function currentIndex({ db, bus }: Services): () => Promise<FindNames<SearchEntry>> {
  let entries: SearchEntry[] = [];
  let find = indexNames(entries);
  let stale: Set<string> | 'all' = 'all';
  let turn: Promise<unknown> = Promise.resolve();

  bus.subscribe(namesChanged, (id) => stale !== 'all' && stale.add(id));
  bus.onLost(() => (stale = 'all'));

  async function catchUp(): Promise<FindNames<SearchEntry>> {
    const ids = stale;
    if (ids !== 'all' && ids.size === 0) return find;
    stale = bus.connected ? new Set() : 'all';
    try {
      entries =
        ids === 'all'
          ? await loadNames(db)
          : entries.filter(({ id }) => !ids.has(id)).concat(await loadNames(db, [...ids]));
    } catch (error) {
      stale = 'all';
      throw error;
    }
    return (find = indexNames(entries));
  }

  return () => {
    const next = turn.then(catchUp, catchUp);
    turn = next;
    return next;
  };
}
