const WORD = /[a-z]+|\p{N}+|(?:(?![a-z])\p{L})+|\p{Extended_Pictographic}/gu;
const ACCENT_OR_INVISIBLE = /[\p{M}\p{Default_Ignorable_Code_Point}]/gu;

function wordsOf(text: string): string[] {
  const plain = text.normalize('NFKD').toLowerCase().replace(ACCENT_OR_INVISIBLE, '');
  return plain.normalize('NFC').match(WORD) ?? [];
}

/** A word or phrase without its case, accents, spaces and punctuation. Empty if it had nothing else. */
export const keyOfWord = (word: string): string => wordsOf(word).join('');

/**
 * A Latin word counts only as a whole, so "ass" leaves "pass" alone. A Korean word counts inside another,
 * because particles attach to it. Either counts when it is spelled out with gaps, but not when it merely
 * joins the end of one word to the start of the next, as 시발 does in "다시 발로".
 */
export function hasBlockedWord(text: string, keys: readonly string[]): boolean {
  const words = wordsOf(text);
  const joined = words.join('');
  let end = 0;
  const edges = [0, ...words.map((word) => (end += word.length))];

  return keys.some((key) => {
    if (!joined.includes(key)) return false;
    const starts = edges.filter((edge) => joined.startsWith(key, edge));
    if (/^[a-z\d]+$/.test(key)) return starts.some((start) => edges.includes(start + key.length));
    return starts.length > 0 || words.some((word) => word.includes(key));
  });
}
