import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';

/** What every `Storage` must do. */
export function testStorage(openStorage) {
  async function withDigits() {
    const [storage, folder] = [await openStorage(), randomUUID()];
    await storage.put(`${folder}/digits`, Readable.from([Buffer.from('01234'), Buffer.from('56789')]));
    return { storage, folder, key: `${folder}/digits` };
  }

  test('an object is read whole, by range, into a buffer, or only for its size', async () => {
    const { storage, key } = await withDigits();
    const memory = Buffer.alloc(12, '.');

    expect(String(await storage.read(key))).toBe('0123456789');
    expect(await text(await storage.stream(key, { start: 2, end: 4 }))).toBe('234');
    expect(await storage.readInto(key, () => undefined)).toBe(10);
    expect(await storage.readInto(key, (size) => memory.subarray(0, size))).toBe(10);
    expect(String(memory)).toBe('0123456789..');
  });

  test.for([0, 23 * 2 ** 20])('%i bytes are stored from a buffer or a stream', async (size) => {
    const { storage, key } = await withDigits();
    for (const asContent of [(bytes) => bytes, (bytes) => Readable.from([bytes])]) {
      const bytes = randomBytes(size);
      await storage.put(key, asContent(bytes));
      const memory = Buffer.alloc(size);
      expect(await storage.readInto(key, () => memory)).toBe(size);
      expect(memory.equals(bytes)).toBe(true);
    }
  });

  test('a write that fails leaves the object as it was', async () => {
    const { storage, key } = await withDigits();
    function* cutShort() {
      yield Buffer.from('half');
      throw new Error('The source failed.');
    }

    await expect(storage.put(key, Readable.from(cutShort()))).rejects.toThrow('The source failed.');
    expect(String(await storage.read(key))).toBe('0123456789');
  });

  test('removing a folder removes its objects, and not those of a folder whose name starts alike', async () => {
    const { storage, folder, key } = await withDigits();
    await storage.put(`${folder}-2/digits`, Buffer.from('kept'));

    await storage.remove(folder);
    await storage.remove(folder);

    expect(await storage.read(key)).toBeUndefined();
    expect(await storage.stream(key)).toBeUndefined();
    expect(await storage.readInto(key, Buffer.alloc)).toBeUndefined();
    expect(String(await storage.read(`${folder}-2/digits`))).toBe('kept');
  });

  test('removing one object keeps another whose name starts alike', async () => {
    const { storage, key } = await withDigits();
    await storage.put(`${key}.txt`, Buffer.from('kept'));

    await storage.remove(key);

    expect([await storage.read(key), String(await storage.read(`${key}.txt`))]).toEqual([undefined, 'kept']);
  });

  test('a folder of more than 1,000 objects is removed whole', async () => {
    const { storage, folder } = await withDigits();
    const batches = Array.from({ length: 21 }, (_, rung) =>
      Array.from({ length: 50 }, (_, segment) => `${folder}/${rung}-${segment}.m4s`),
    );
    for (const keys of batches) await Promise.all(keys.map((key) => storage.put(key, Buffer.from('video'))));

    await storage.remove(folder);

    for (const keys of batches) {
      expect((await Promise.all(keys.map((key) => storage.read(key)))).filter(Boolean)).toEqual([]);
    }
  });

  test('no key leaves the store', async () => {
    const { storage, folder } = await withDigits();
    await expect(storage.read(`${folder}/../${folder}/digits`)).rejects.toThrow('Not a storage key');
    await expect(storage.remove('')).rejects.toThrow('Not a storage key');
  });
}
