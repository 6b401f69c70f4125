import type { z } from 'zod';
import { stored, storedFolder, type Stored, type StoredFolder } from '@/platform/device-storage';
import { ACCOUNT_KEYS, isSignedIn } from './session';

/** A value that goes when its account signs out. A save that comes later than that is dropped. */
export function storedForAccount<Schema extends z.ZodType>(
  userId: string,
  name: string,
  schema: Schema,
): Stored<z.input<Schema>> {
  const value = stored(`${ACCOUNT_KEYS}${userId}/${name}`, schema);
  return {
    ...value,
    async save(next) {
      if (isSignedIn(userId)) await value.save(next);
    },
  };
}

export function folderForAccount<Schema extends z.ZodType>(
  userId: string,
  name: string,
  schema: Schema,
): StoredFolder<z.input<Schema>> {
  return storedFolder(`${ACCOUNT_KEYS}${userId}/${name}/`, (item) =>
    storedForAccount(userId, `${name}/${item}`, schema),
  );
}
