const BUCKET_BITS = 10;

/** Gives, in order, the positions of the texts that may hold one of the clues. It never misses one that does. */
export type Sieve = (clues: string[]) => Iterable<number>;

/** A number for each pair of neighbouring letters. */
function pairsOf(text: string): number[] {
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
    for (const pair of pairsOf(text)) {
      const word = pair * width + (position >> 5);
      rows[word] = (rows[word] ?? 0) | (1 << position);
    }
  });

  function sift(clues: string[]): Int32Array {
    const passed = new Int32Array(width);
    for (const pairs of clues.map(pairsOf)) {
      for (let word = 0; word < width; word++) {
        let bits = ~0;
        for (let next = 0; bits && next < pairs.length; next++)
          bits &= rows[(pairs[next] ?? 0) * width + word] ?? 0;
        passed[word] = (passed[word] ?? 0) | bits;
      }
    }
    return passed;
  }

  return function* (clues) {
    const passed = sift(clues);
    for (let word = 0; word < width; word++) {
      for (let bits = passed[word] ?? 0; bits; bits &= bits - 1)
        yield word * 32 + 31 - Math.clz32(bits & -bits);
    }
  };
}
