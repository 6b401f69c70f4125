import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { checkedKey, type Storage } from './storage';

const openDescriptor = promisify(fs.open);
const readDescriptor = promisify(fs.read);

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
      const file = await openDescriptor(pathOf(key), 'r').catch(undefinedIfMissing);
      if (file === undefined) return undefined;
      // Only opening and reading wait for the disk. A trip to the thread pool would cost the rest more than they do.
      try {
        const stats = fs.fstatSync(file);
        if (!stats.isFile()) return undefined;
        const buffer = allocate(stats.size);
        if (buffer && (await readDescriptor(file, buffer, 0, stats.size, 0)).bytesRead < stats.size) {
          throw new Error(`Only a part of ${key} could be read.`);
        }
        return stats.size;
      } finally {
        fs.closeSync(file);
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
