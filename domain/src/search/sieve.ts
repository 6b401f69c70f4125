const BUCKET_BITS = 10;

/** Put before a clue that must stand at the start of a text. No spelling holds it. */
export const START = '^';

/**
 * Gives, in order, the positions of the texts that have all the pairs of some clue. It never misses a text that
 * holds the clue, and may give others, or positions past the last text.
 */
export type Sieve = (clues: number[][]) => number[];

/** A number for each pair of neighbouring letters. */
export function pairsOf(text: string): number[] {
  const pairs = [];
  for (let index = 1; index < text.length; index++) {
    const pair = (text.charCodeAt(index - 1) << 16) | text.charCodeAt(index);
    pairs.push(Math.imul(pair, 0x9e3779b1) >>> (32 - BUCKET_BITS));
  }
  return pairs;
}

/** Each pair has a row with one bit for every text, so one AND rules out 32 texts at a time. */
export function createSieve(texts: string[]): Sieve {
  const width = Math.ceil(texts.length / 32);
  const rows = new Int32Array(width << BUCKET_BITS);
  texts.forEach((text, position) => {
    for (const pair of pairsOf(START + text)) {
      const word = pair * width + (position >> 5);
      rows[word] = (rows[word] ?? 0) | (1 << position);
    }
  });

  function holding(pairs: number[], word: number): number {
    let bits = ~0;
    for (let next = 0; bits && next < pairs.length; next++)
      bits &= rows[(pairs[next] ?? 0) * width + word] ?? 0;
    return bits;
  }

  return (clues) => {
    const positions = [];
    for (let word = 0; word < width; word++) {
      let bits = 0;
      for (const pairs of clues) bits |= holding(pairs, word);
      for (; bits; bits &= bits - 1) positions.push(word * 32 + 31 - Math.clz32(bits & -bits));
    }
    return positions;
  };
}
