import { replaceNames, type NameIndex } from '@movietv/domain/search/name-index';
import pLimit from 'p-limit';
import type { Topic } from '../../infra/bus';
import type { Services } from '../../services';
import { loadNames, type SearchEntry } from './load-names';

/** The id of a title or channel. Triggers publish it, so no writer can forget to. */
const namesChanged: Topic<string> = { name: 'names-changed' };

/** This process's index of names. The first call builds it, and each later one catches it up. */
export function currentIndex({ db, bus }: Services): () => Promise<NameIndex<SearchEntry>> {
  let index: NameIndex<SearchEntry> = [];
  let stale: Set<string> | 'all' = 'all';
  const inTurn = pLimit(1);

  bus.subscribe(namesChanged, (id) => stale !== 'all' && stale.add(id));
  bus.onLost(() => (stale = 'all'));

  async function catchUp(): Promise<NameIndex<SearchEntry>> {
    const ids = stale === 'all' ? undefined : [...stale];
    // Without the bus, every search would read all the names again.
    if (ids?.length === 0 || (!bus.connected && index.length > 0)) return index;
    stale = bus.connected ? new Set() : 'all';
    try {
      return (index = replaceNames(ids ? index : [], ids ?? [], await loadNames(db, ids)));
    } catch (error) {
      stale = 'all';
      throw error;
    }
  }

  return () => inTurn(catchUp);
}
