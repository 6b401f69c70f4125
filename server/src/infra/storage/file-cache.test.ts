import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { createFileCache } from './file-cache';

const MAX_BYTES = 128 * 1024;

/** The file `n` is 400 times `n` bytes, each of them `n`. */
const contentOf = (key) => Buffer.alloc(400 * Number(key), Number(key));

const numberedFiles = () => ({
  readInto: vi.fn(async (key, allocate) => {
    const content = contentOf(key);
    allocate(content.length)?.set(content);
    return content.length;
  }),
});

/** Gives the file, and keeps it until `giveBack` is called. */
const borrow = (cache, key) =>
  new Promise((lent) =>
    cache.lend(key, (file) => new Promise((giveBack) => lent({ ...file, key, giveBack }))),
  );

test('in any order of loans, lent bytes stay intact and within the limit', async () => {
  const step = fc.record({ file: fc.nat(50), returned: fc.nat(30) });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 200, size: 'max' }), async (steps) => {
      const cache = createFileCache(numberedFiles(), MAX_BYTES);
      const loans = [];
      for (const { file, returned } of steps) {
        loans.splice(returned, 1)[0]?.giveBack();
        loans.push(await borrow(cache, String(file)));

        const inMemory = loans.filter(({ bytes }) => bytes);
        const memory = [...new Set(inMemory.map(({ bytes }) => bytes.buffer))];
        expect(inMemory.every(({ key, bytes }) => bytes.equals(contentOf(key)))).toBe(true);
        expect(memory.reduce((sum, { byteLength }) => sum + byteLength, 0)).toBeLessThanOrEqual(MAX_BYTES);
      }
    }),
    { numRuns: 30 },
  );
});

test('a file is kept once two want it, and files that one wants do not push it out', async () => {
  const storage = numberedFiles();
  const cache = createFileCache(storage, MAX_BYTES);
  const ask = (key) => cache.lend(key, async () => undefined);
  const readsOf = (key) => storage.readInto.mock.calls.filter(([read]) => read === key).length;

  await Promise.all([ask('1'), ask('1')]);
  await ask('2');
  await ask('2');
  for (let file = 3; file <= 40; file++) await ask(String(file));
  for (const key of ['1', '2', '3', '3', '3']) await ask(key);

  expect(['1', '2', '3'].map(readsOf)).toEqual([1, 2, 3]);
});

test('memory that was given back serves files of other sizes', async () => {
  const cache = createFileCache(numberedFiles(), MAX_BYTES);
  for (let turn = 0; turn < 200; turn++) {
    const key = String(turn % 40);
    expect(await cache.lend(key, async ({ bytes }) => bytes.equals(contentOf(key)))).toBe(true);
  }
});

test('neither a failed read nor a missing file is remembered, or keeps its memory', async () => {
  const storage = numberedFiles();
  const cache = createFileCache(storage, MAX_BYTES);
  const lengthOf = (key) => cache.lend(key, async (file) => file?.bytes.length);
  for (let failure = 0; failure < 20; failure++) {
    storage.readInto.mockImplementationOnce(async (_key, allocate) => {
      allocate(16_000);
      throw new Error('The disk failed.');
    });
    await expect(lengthOf('40')).rejects.toThrow('The disk failed.');
  }
  storage.readInto.mockResolvedValueOnce(undefined);

  expect(await lengthOf('40')).toBeUndefined();
  expect(await lengthOf('40')).toBe(16_000);
});
