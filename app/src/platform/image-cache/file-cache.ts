import { LRUCache } from 'lru-cache';

/** Names with their sizes in bytes, least recently used first. */
export type Listing = [name: string, bytes: number][];

export interface CacheFolder {
  /** The files that are there, in the order last recorded. */
  list(): Listing;
  record(listing: Listing): void;
  /** Undefined if the file is not there. */
  uriOf(name: string): string | undefined;
  /** The file appears whole or not at all. Gives its size. */
  download(url: string, name: string): Promise<number>;
  remove(name: string): void;
}

export interface FileCache {
  /** The local copy, if there is one. */
  peek(url: string): string | undefined;
  /** The local copy, downloaded if need be. Undefined if it cannot be kept. */
  get(url: string): Promise<string | undefined>;
  clear(): void;
}

/** A scroll uses hundreds of files, and is recorded once. */
const RECORD_AFTER_MS = 2000;

const nameOf = (url: string): string => url.replace(/^\w+:\/\/[^/]+\//, '').replaceAll('/', '_');

/** Copies of files whose content never changes, evicted in order of use. The system may remove any at any time. */
export function openFileCache(folder: CacheFolder, maxBytes: number): FileCache {
  const sizes = new LRUCache<string, number>({
    maxSize: maxBytes,
    sizeCalculation: (bytes) => Math.max(1, bytes),
    dispose: (_bytes, name) => folder.remove(name),
    noDisposeOnSet: true,
  });
  for (const [name, bytes] of folder.list()) sizes.set(name, bytes);
  const downloads = new Map<string, Promise<void>>();
  let clearings = 0;
  let recording: ReturnType<typeof setTimeout> | undefined;

  function record(): void {
    clearTimeout(recording);
    recording = undefined;
    folder.record([...sizes.entries()].reverse());
  }

  async function download(url: string, name: string): Promise<void> {
    const clearingsBefore = clearings;
    const bytes = await folder.download(url, name).finally(() => downloads.delete(name));
    if (clearings === clearingsBefore) sizes.set(name, bytes);
    if (!sizes.has(name)) folder.remove(name);
  }

  return {
    peek: (url) => (sizes.has(nameOf(url)) ? folder.uriOf(nameOf(url)) : undefined),
    async get(url) {
      const name = nameOf(url);
      if (sizes.get(name) === undefined || !folder.uriOf(name)) {
        if (!downloads.has(name)) downloads.set(name, download(url, name));
        await downloads.get(name);
      }
      recording ??= setTimeout(record, RECORD_AFTER_MS);
      return folder.uriOf(name);
    },
    clear() {
      clearings++;
      sizes.clear();
      record();
    },
  };
}
