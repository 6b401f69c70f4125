import { LRUCache } from 'lru-cache';
import { createBufferPool } from './buffer-pool';
import type { Storage } from './storage';

/** The rest of the memory is for files that are being read, or that left the cache while being sent. */
const KEPT_SHARE = 3 / 4;
const LARGEST_FILE_SHARE = 1 / 8;

export interface CachedFile {
  size: number;
  /** Left out when the file is too large or the memory is all in use. It must then be streamed. */
  bytes?: Buffer;
}

/** For files that never change. Those who ask for one together share one read and one copy. */
export interface FileCache {
  /** The bytes are lent only until `use` settles: after that, another file may overwrite them. */
  lend<Result>(key: string, use: (file: CachedFile | undefined) => Promise<Result>): Promise<Result>;
}

interface Entry {
  /** Each borrower, and the cache itself while it keeps the entry. */
  holders: number;
  size?: Promise<number | undefined>;
  bytes?: Buffer;
}

export function createFileCache(storage: Storage, maxBytes: number): FileCache {
  const pool = createBufferPool(maxBytes);
  const loading = new Map<string, Entry>();
  const maxSize = Math.ceil(maxBytes * KEPT_SHARE);
  const kept = new LRUCache<string, Entry>({ maxSize, dispose: release });
  const readOnce = new LRUCache<string, true>({ maxSize });

  function release(entry: Entry): void {
    if (--entry.holders === 0 && entry.bytes) pool.giveBack(entry.bytes);
  }

  /** Someone who watches a film alone must not push out what many watch, so a file is kept once two want it. */
  function keepIfWantedAgain(key: string, entry: Entry, size: number): void {
    if (readOnce.delete(key) || entry.holders > 1) {
      entry.holders++;
      kept.set(key, entry, { size });
    } else {
      readOnce.set(key, true, { size });
    }
  }

  async function read(key: string, entry: Entry): Promise<number | undefined> {
    loading.set(key, entry);
    try {
      const size = await storage.readInto(key, (wanted) => {
        if (wanted <= maxBytes * LARGEST_FILE_SHARE) entry.bytes = pool.take(wanted);
        return entry.bytes;
      });
      if (entry.bytes) keepIfWantedAgain(key, entry, entry.bytes.buffer.byteLength);
      return size;
    } finally {
      loading.delete(key);
    }
  }

  return {
    async lend(key, use) {
      const entry = kept.get(key) ?? loading.get(key) ?? { holders: 0 };
      entry.holders++;
      try {
        const size = await (entry.size ??= read(key, entry));
        return await use(size === undefined ? undefined : { size, bytes: entry.bytes });
      } finally {
        release(entry);
      }
    },
  };
}
