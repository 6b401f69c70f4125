import { plainReadings, type Name, type Reading } from './readings';
import { createSieve } from './sieve';
import { slipReadings } from './slips';
import { locate, type Span } from './spelling';

/** With this many plain matches, the query is taken to have no slip in it. */
const ENOUGH = 10;

export interface Found<Entry> {
  entry: Entry;
  /** The part of its text that matched. */
  match: [from: number, to: number];
}

export type FindNames<Entry> = (
  typed: string,
  limit: number,
  accepts?: (entry: Entry) => boolean,
) => Found<Entry>[];

/** Finds each id once, by its likeliest reading and then shortest name first, which puts an exact match on top. */
export function indexNames<Entry extends Name & { id: string }>(entries: Entry[]): FindNames<Entry> {
  // In place, so that indexing them again after a small change finds them nearly in order.
  entries.sort((a, b) => a.jamo.length - b.jamo.length || (a.id < b.id ? -1 : 1));
  const sieves = {
    jamo: createSieve(entries.map(({ jamo }) => jamo)),
    initials: createSieve(entries.map(({ initials }) => initials)),
  };

  return (typed, limit, accepts = () => true) => {
    const found = new Map<string, { entry: Entry; span: Span }>();

    function collect(reading: Reading): void {
      for (const index of sieves[reading.spelling](reading.clues)) {
        const entry = entries[index];
        if (!entry || found.size >= limit) return;
        const span = reading.find(entry);
        if (span && accepts(entry) && !found.has(entry.id)) found.set(entry.id, { entry, span });
      }
    }

    plainReadings(typed).forEach(collect);
    if (found.size < ENOUGH) slipReadings(typed).forEach(collect);
    return [...found.values()].map(({ entry, span }) => ({ entry, match: locate(entry.text, span) }));
  };
}
