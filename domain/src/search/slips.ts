import type { Reading } from './readings';
import { spell } from './spelling';

/** In a shorter query, one wrong letter would match nearly anything. */
const MIN_LENGTH = 4;

/** The query with one key, or one whole syllable, wrong. Initials alone are too vague to be corrected. */
export function slipReadings(typed: string): Reading[] {
  const query = spell(typed);
  if (/^[ㄱ-ㅎ]*$/.test(query.letters)) return [];
  const spellings = query.letters === query.jamo ? (['jamo'] as const) : (['jamo', 'letters'] as const);
  return spellings
    .filter((spelling) => query[spelling].length >= MIN_LENGTH)
    .map((spelling) => withOneSlip(query[spelling], spelling));
}

function withOneSlip(typed: string, spelling: 'jamo' | 'letters'): Reading {
  // One slip leaves a half whole, unless it swaps the two letters in the middle.
  const middle = typed.length >> 1;
  const clues = [typed.slice(0, middle), typed.slice(middle), swapAt(typed, middle - 1)];
  return {
    spelling: 'jamo',
    clues: clues.map((clue) => spell(clue).jamo),
    find({ [spelling]: text }) {
      let best;
      for (let start = 0; start <= text.length - typed.length + 1; start++) {
        const length = lengthWithSlip(text, start, typed);
        if (length && (!best || length === typed.length)) best = { spelling, start, end: start + length };
      }
      return best;
    },
  };
}

const swapAt = (text: string, index: number): string =>
  text.slice(0, index) + text.charAt(index + 1) + text.charAt(index) + text.slice(index + 2);

/** How much of the text from `start` was meant, if a letter was typed wrong, swapped, added or left out. Else 0. */
function lengthWithSlip(text: string, start: number, typed: string): number {
  let right = 0;
  while (right < typed.length && text[start + right] === typed[right]) right++;
  const at = start + right;
  const rest = typed.slice(right + 1);
  if (text.startsWith(rest, at + 1)) return typed.length;
  if (text[at] === rest[0] && text.startsWith(swapAt(typed, right), start)) return typed.length;
  if (text.startsWith(rest, at)) return typed.length - 1;
  return text.startsWith(typed.slice(right), at + 1) ? typed.length + 1 : 0;
}
