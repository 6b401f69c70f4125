import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { checkedKey, type Storage } from './storage';

export function diskStorage(root: string): Storage {
  const pathOf = (key: string): string => join(root, checkedKey(key));

  return {
    async put(key, content) {
      const path = pathOf(key);
      const partial = join(dirname(path), `.${randomUUID()}`);
      await mkdir(dirname(path), { recursive: true });
      try {
        await writeFile(partial, content);
        await rename(partial, path);
      } catch (error) {
        await rm(partial, { force: true });
        throw error;
      }
    },
    read: async (key) => readFile(pathOf(key)).catch(undefinedIfMissing),
    async readInto(key, allocate) {
      const file = await open(pathOf(key)).catch(undefinedIfMissing);
      if (!file) return undefined;
      try {
        const stats = await file.stat();
        if (!stats.isFile()) return undefined;
        const buffer = allocate(stats.size);
        if (buffer && (await file.read({ buffer })).bytesRead < stats.size) {
          throw new Error(`Only a part of ${key} could be read.`);
        }
        return stats.size;
      } finally {
        await file.close();
      }
    },
    stream: async (key, range) =>
      (await open(pathOf(key)).catch(undefinedIfMissing))?.createReadStream(range),
    remove: async (prefix) => rm(pathOf(prefix), { recursive: true, force: true }),
  };
}

function undefinedIfMissing(error: NodeJS.ErrnoException): undefined {
  if (!['ENOENT', 'ENOTDIR', 'EISDIR'].includes(error.code ?? '')) throw error;
}
