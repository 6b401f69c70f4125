import { plainReadings, slipReadings, type Name, type Reading } from './readings';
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

/** One bit for each pair of neighbouring letters. A text cannot hold a clue that has a bit which it lacks. */
function pairBits(text: string): number {
  let bits = 0;
  for (let index = 1; index < text.length; index++) {
    bits |= 1 << (Math.imul((text.charCodeAt(index - 1) << 16) | text.charCodeAt(index), 0x9e3779b1) >>> 27);
  }
  return bits;
}

/**
 * Finds each id once, by its likeliest reading and then shortest name first, which puts an exact match on top.
 * A search runs through one number a name, and reads only the few names that pass.
 */
export function indexNames<Entry extends Name & { id: string }>(entries: Entry[]): FindNames<Entry> {
  // In place, so that indexing them again after a small change finds them nearly in order.
  entries.sort((a, b) => a.jamo.length - b.jamo.length || (a.id < b.id ? -1 : 1));
  const bits = {
    jamo: new Int32Array(entries.map(({ jamo }) => pairBits(jamo))),
    initials: new Int32Array(entries.map(({ initials }) => pairBits(initials))),
  };

  return (typed, limit, accepts = () => true) => {
    const found = new Map<string, { entry: Entry; span: Span }>();

    function collect(reading: Reading): void {
      const has = bits[reading.spelling];
      const [first = 0, second = first] = reading.clues.map(pairBits);
      for (let index = 0; index < has.length; index++) {
        const lacks = ~(has[index] ?? 0);
        if (first & lacks && second & lacks) continue;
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
