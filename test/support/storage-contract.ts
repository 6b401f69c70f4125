import { randomUUID } from 'node:crypto';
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

  test('no key leaves the store', async () => {
    const { storage, folder } = await withDigits();
    await expect(storage.read(`${folder}/../${folder}/digits`)).rejects.toThrow('Not a storage key');
    await expect(storage.remove('')).rejects.toThrow('Not a storage key');
  });
}
