import { convertQwertyToAlphabet } from 'es-hangul';
import { START } from './sieve';
import { spell, type Span, type Spelling } from './spelling';

export interface Name extends Spelling {
  text: string;
}

/** One way of understanding what was typed. */
export interface Reading {
  /** A name can match only if this spelling of it holds one of the `clues`. */
  spelling: 'jamo' | 'initials';
  clues: string[];
  find(name: Name): Span | undefined;
}

const spanAt = (spelling: keyof Spelling, start: number, length: number): Span | undefined =>
  start < 0 ? undefined : { spelling, start, end: start + length };

/** The query taken at its word, likeliest reading first. */
export function plainReadings(typed: string): Reading[] {
  const query = spell(typed);
  const asTyped = /[^\p{L}\p{N}\p{M}\s]/u.test(typed) ? [withPunctuation(typed, query)] : [];
  if (!query.letters) return asTyped;

  const words = typed
    .split(/\s+/)
    .map(spell)
    .filter(({ letters }) => letters);
  const inKorean = /^[a-z\d\s]+$/i.test(typed) ? asKoreanKeys(typed) : [];
  return [
    ...asTyped,
    ...[query, ...inKorean].flatMap((meant) => [...atPlace(meant, 'start'), ...atPlace(meant, 'anywhere')]),
    ...(words.length > 1 ? [inAnyOrder(words)] : []),
  ];
}

/** A capital may mean a doubled consonant, or only that the keyboard capitalised it. */
const asKoreanKeys = (typed: string): Spelling[] =>
  [...new Set([typed, typed.toLowerCase()].map((keys) => convertQwertyToAlphabet(keys)))].map(spell);

function atPlace(query: Spelling, place: 'start' | 'anywhere'): Reading[] {
  function by(spelling: keyof Spelling, fits?: (name: Name, start: number) => boolean): Reading {
    const part = query[spelling];
    const sifted = spelling === 'initials' ? 'initials' : 'jamo';
    return {
      spelling: sifted,
      clues: [(place === 'start' ? START : '') + query[sifted]],
      find(name) {
        let start = name[spelling].indexOf(part);
        while (start >= 0 && fits && !fits(name, start)) start = name[spelling].indexOf(part, start + 1);
        return place === 'start' && start > 0 ? undefined : spanAt(spelling, start, part.length);
      },
    };
  }

  const readings = [by('letters')];
  if (query.jamo !== query.letters || /[ㅏ-ㅣ]/.test(query.jamo)) readings.push(by('jamo'));
  if (/[ㄱ-ㅎ]/.test(query.letters)) {
    // 겨울 ㄷㄷ mixes whole syllables with initials.
    const syllables = new RegExp(`^${query.letters.replace(/[ㄱ-ㅎ]/g, '.')}`);
    readings.push(by('initials', ({ letters }, start) => syllables.test(letters.slice(start))));
  }
  return readings;
}

function withPunctuation(typed: string, { letters, jamo }: Spelling): Reading {
  const wanted = typed.normalize('NFC').toLowerCase();
  return {
    spelling: 'jamo',
    clues: [jamo],
    find: (name) =>
      name.text.toLowerCase().includes(wanted)
        ? spanAt('letters', name.letters.indexOf(letters), letters.length)
        : undefined,
  };
}

function inAnyOrder(words: Spelling[]): Reading {
  const longest = words.reduce((best, { jamo }) => (jamo.length > best.length ? jamo : best), '');
  return {
    spelling: 'jamo',
    clues: [longest],
    find: ({ jamo }) =>
      words.every((word) => jamo.includes(word.jamo))
        ? spanAt('jamo', jamo.indexOf(longest), longest.length)
        : undefined,
  };
}
