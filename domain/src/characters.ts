import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** The longest emoji sequence takes 35 bytes; a letter under a pile of combining marks takes any number. */
const MAX_BYTES_A_CHARACTER = 40;

/** Control characters other than a line break, bidi overrides, and halves of surrogate pairs. */
const UNPRINTABLE = /(?!\n)[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;

/** Spaces, format characters and the Hangul fillers that people use to fake an empty name. */
const BLANK = /^[\s\p{Cf}\u115f\u1160\u3164\uffa0]*$/u;

/** Text as it is stored and counted. Line breaks become spaces unless it is `multiline`. */
export function cleanText(typed: string, { multiline = false } = {}): string {
  const spaced = typed.replace(/\r\n?|[\n\u2028\u2029]/g, multiline ? '\n' : ' ').replaceAll('\t', ' ');
  const text = spaced.replace(UNPRINTABLE, '').normalize('NFC').trim();
  return BLANK.test(text) ? '' : text;
}

/** Characters as a reader sees them. */
export const countCharacters = (typed: string): number => countGraphemes(cleanText(typed));

export const firstCharacter = (text: string): string => [...splitGraphemes(text)][0] ?? '';

/** The schema of all text that people type: cleaned, and `min` to `max` characters long. */
export function characters(min: number, max: number, options?: { multiline: boolean }): z.ZodString {
  return z
    .string()
    .overwrite((typed) => cleanText(typed, options))
    .check(({ value: input, issues }) => {
      const oversize = new TextEncoder().encode(input).length > max * MAX_BYTES_A_CHARACTER;
      const count = oversize ? Infinity : countGraphemes(input);
      if (count < min)
        issues.push({ code: 'too_small', origin: 'string', minimum: min, inclusive: true, input });
      if (count > max)
        issues.push({ code: 'too_big', origin: 'string', maximum: max, inclusive: true, input });
    })
    .describe(`${min} to ${max} characters`);
}

const loosely = (text: string): string => text.normalize('NFKC').toLowerCase().replace(/[\s-]/g, '');

/** Whether a name holds what was typed, whatever the letter case, spaces and hyphens of either. */
export const looselyHolds = (name: string, typed: string): boolean => loosely(name).includes(loosely(typed));
