import type { IndexedName, NameIndex } from './name-index';
import { plainReadings, type Reading } from './readings';
import { pairsOf } from './sieve';
import { slipReadings } from './slips';
import { locate, type Span } from './spelling';

/** With this many plain matches, the query is taken to have no slip in it. */
const ENOUGH = 10;

export interface Found<Entry> {
  entry: Entry;
  /** The part of its text that matched. */
  match: [from: number, to: number];
}

/** Finds each id once, by its likeliest reading and then shortest name first, which puts an exact match on top. */
export function findNames<Entry extends IndexedName>(
  index: NameIndex<Entry>,
  typed: string,
  limit: number,
  accepts: (entry: Entry) => boolean = () => true,
): Found<Entry>[] {
  const found = new Map<string, { entry: Entry; span: Span }>();

  function collect(reading: Reading): void {
    const clues = reading.clues.map(pairsOf);
    for (const { entries, sieves } of index) {
      for (const position of sieves[reading.spelling](clues)) {
        const entry = entries[position];
        if (!entry) break;
        if (found.size >= limit) return;
        const span = accepts(entry) && reading.find(entry);
        if (span && !found.has(entry.id)) found.set(entry.id, { entry, span });
      }
    }
  }

  plainReadings(typed).forEach(collect);
  if (found.size < ENOUGH) slipReadings(typed).forEach(collect);
  return [...found.values()].map(({ entry, span }) => ({ entry, match: locate(entry.text, span) }));
}
