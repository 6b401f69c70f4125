import type { Name } from './readings';
import { createSieve, type Sieve } from './sieve';

/** A change indexes one block again, which takes a millisecond or two. */
const BLOCK_SIZE = 2048;

export interface IndexedName extends Name {
  /** Of what bears the name, which may bear others too. */
  id: string;
}

interface Block<Entry> {
  entries: Entry[];
  ids: Set<string>;
  sieves: Record<'jamo' | 'initials', Sieve>;
}

/** All names, shortest first, in blocks. It is never changed, and it starts as `[]`. */
export type NameIndex<Entry> = readonly Block<Entry>[];

/** A total order, so that every process pages through results alike, whatever changes it has seen. */
const compare = (a: IndexedName, b: IndexedName): number =>
  a.jamo.length - b.jamo.length || ((a.id === b.id ? a.text < b.text : a.id < b.id) ? -1 : 1);

/** The index without the names of `ids`, and with `added`. It shares the blocks that did not change. */
export function replaceNames<Entry extends IndexedName>(
  index: NameIndex<Entry>,
  ids: string[],
  added: Entry[],
): NameIndex<Entry> {
  const waiting = [...added].sort(compare);
  if (index.length === 0) return toBlocks(waiting);

  return index.flatMap((block, position) => {
    const next = index[position + 1]?.entries[0];
    const later = waiting.findIndex((entry) => next && compare(next, entry) < 0);
    const arriving = waiting.splice(0, later < 0 ? Infinity : later);
    const leaving = new Set(ids.filter((id) => block.ids.has(id)));
    if (arriving.length + leaving.size === 0) return block;
    return toBlocks([...block.entries.filter(({ id }) => !leaving.has(id)), ...arriving].sort(compare));
  });
}

function toBlocks<Entry extends IndexedName>(entries: Entry[]): Block<Entry>[] {
  if (entries.length === 0) return [];
  if (entries.length > BLOCK_SIZE) {
    const half = entries.length >> 1;
    return [entries.slice(0, half), entries.slice(half)].flatMap(toBlocks);
  }
  const sieves = {
    jamo: createSieve(entries.map(({ jamo }) => jamo)),
    initials: createSieve(entries.map(({ initials }) => initials)),
  };
  return [{ entries, ids: new Set(entries.map(({ id }) => id)), sieves }];
}
