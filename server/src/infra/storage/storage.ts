import type { Readable } from 'node:stream';

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** All media passes through here. A key is a relative path with forward slashes. */
export interface Storage {
  /** Readers see the whole object or none of it. */
  put(key: string, content: Buffer | Readable): Promise<void>;
  /** The whole object, or undefined if there is none. */
  read(key: string): Promise<Buffer | undefined>;
  /**
   * The object's size, or undefined if there is none. If `allocate` gives a buffer of that size,
   * the object is read into it.
   */
  readInto(key: string, allocate: (size: number) => Buffer | undefined): Promise<number | undefined>;
  /** The object or a range of it as a stream, or undefined if there is none. */
  stream(key: string, range?: ByteRange): Promise<Readable | undefined>;
  /** Removes the object with this key, and everything under it. */
  remove(prefix: string): Promise<void>;
}

/** Names of letters, digits, `_`, `-` and `.`, none starting with a dot, so no key leaves the store. */
export const isStorageKey = (key: string): boolean => /^[\w-][\w.-]{0,199}(\/[\w-][\w.-]{0,199})*$/.test(key);

export function checkedKey(key: string): string {
  if (!isStorageKey(key)) throw new Error(`Not a storage key: ${key}`);
  return key;
}
