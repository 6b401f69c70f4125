import { Directory, File, Paths } from 'expo-file-system';
import { z } from 'zod';
import type { CacheFolder, Listing } from './file-cache';

const RECORD = 'order.json';
const UNFINISHED = '.part';

const listing = z.array(z.tuple([z.string(), z.int().min(0)]));

/** A folder among the app's caches, which are not backed up, and which the system empties when space runs low. */
export function deviceFolder(folderName: string): CacheFolder {
  const directory = new Directory(Paths.cache, folderName);
  const fileOf = (name: string): File => new File(directory, name);

  function remove(name: string): void {
    const file = fileOf(name);
    if (file.exists) file.delete();
  }

  function readRecord(): Listing {
    try {
      return listing.parse(JSON.parse(fileOf(RECORD).textSync()));
    } catch {
      return [];
    }
  }

  return {
    remove,
    list() {
      const unrecorded = new Set(directory.exists ? directory.info().files : []);
      unrecorded.delete(RECORD);
      const found = readRecord().filter(([name]) => unrecorded.delete(name));
      for (const name of unrecorded) {
        if (name.endsWith(UNFINISHED)) remove(name);
        else found.push([name, fileOf(name).size]);
      }
      return found;
    },
    record(files) {
      // Without it only the order is lost.
      fileOf(RECORD)
        .write(JSON.stringify(files))
        .catch(() => undefined);
    },
    uriOf(name) {
      const file = fileOf(name);
      return file.exists ? file.uri : undefined;
    },
    async download(url, name) {
      directory.create({ idempotent: true, intermediates: true });
      // Android writes straight into the target. The header keeps iOS from caching a second copy of its own.
      const options = { idempotent: true, headers: { 'Cache-Control': 'no-store' } };
      try {
        const file = await File.downloadFileAsync(url, fileOf(name + UNFINISHED), options);
        file.rename(name);
        return file.size;
      } finally {
        remove(name + UNFINISHED);
      }
    },
  };
}
