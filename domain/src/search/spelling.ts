import { disassemble } from 'es-hangul';

/** A name without its spaces, punctuation, accents and capitals, in the three ways that people type it. */
export interface Spelling {
  /** 겨울등대 */
  letters: string;
  /** ㄱㅕㅇㅜㄹㄷㅡㅇㄷㅐ: one for each key, so a syllable that is still being composed is a prefix. */
  jamo: string;
  /** ㄱㅇㄷㄷ, in step with `letters`. */
  initials: string;
}

/** A stretch of one of those spellings. */
export interface Span {
  spelling: keyof Spelling;
  start: number;
  end: number;
}

/** Unicode has the jamo twice: as keyboards type them, and as the halves of decomposed syllables. */
const KEYBOARD_JAMO = new Map(
  Array.from({ length: 51 }, (_, index) => String.fromCharCode(0x3131 + index)).map((jamo) => [
    jamo.normalize('NFKD'),
    jamo,
  ]),
);

const syllables = new Map<string, Spelling>();

function spellCharacter(character: string): Spelling {
  if (character >= '가' && character <= '힣') return syllables.get(character) ?? spellSyllable(character);
  const plain = character
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
  const jamo = KEYBOARD_JAMO.get(plain);
  // A keyboard joins ㄱ and ㅅ into ㄳ even when they were meant as two initials.
  const letters = jamo ? disassemble(jamo) : plain;
  return { letters, jamo: letters, initials: letters };
}

function spellSyllable(syllable: string): Spelling {
  const jamo = disassemble(syllable);
  const spelling = { letters: syllable, jamo, initials: jamo.charAt(0) };
  syllables.set(syllable, spelling);
  return spelling;
}

export function spell(text: string): Spelling {
  const characters = Array.from(text.normalize('NFC'), spellCharacter);
  const joined = (spelling: keyof Spelling): string =>
    characters.map((character) => character[spelling]).join('');
  return { letters: joined('letters'), jamo: joined('jamo'), initials: joined('initials') };
}

/** Where a span stands in the text that was spelled, which must be in NFC. */
export function locate(text: string, { spelling, start, end }: Span): [from: number, to: number] {
  let [spelled, from, to] = [0, 0, 0];
  for (const character of text) {
    if (spelled >= end) break;
    spelled += spellCharacter(character)[spelling].length;
    to += character.length;
    if (spelled <= start) from = to;
  }
  return [from, to];
}
