import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { watchOtherTabs } from './other-tabs';

/** A value kept on the device. One that is damaged, or no longer fits its schema, loads as missing. */
export interface Stored<Value> {
  load(): Promise<Value | undefined>;
  /** Never fails: on a full disk, the app goes on with what it holds in memory. */
  save(value: Value): Promise<void>;
  remove(): Promise<void>;
  /** Tells when another tab saves or removes it. Gives the function that stops watching. */
  watch(onStored: () => void): () => void;
}

export function stored<Schema extends z.ZodType>(key: string, schema: Schema): Stored<z.input<Schema>> {
  return {
    async load() {
      try {
        const text = await AsyncStorage.getItem(key);
        const value: unknown = text === null ? undefined : JSON.parse(text);
        return schema.safeParse(value).success ? (value as z.input<Schema>) : undefined;
      } catch {
        return undefined;
      }
    },
    save: (value) => AsyncStorage.setItem(key, JSON.stringify(value)).catch(() => undefined),
    remove: () => AsyncStorage.removeItem(key),
    watch: (onStored) => watchOtherTabs((changed) => changed === key && onStored()),
  };
}

/** Values with a key each, so that two tabs of a browser never write over each other's. */
export interface StoredFolder<Value> {
  at(name: string): Omit<Stored<Value>, 'watch'>;
  loadAll(): Promise<Value[]>;
  watch(onStored: (name: string) => void): () => void;
}

const keysFrom = async (prefix: string): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

export function storedFolder<Value>(
  prefix: string,
  at: (name: string) => Stored<Value>,
): StoredFolder<Value> {
  const nameOf = (key: string): string => key.slice(prefix.length);
  return {
    at,
    async loadAll() {
      const values = await Promise.all((await keysFrom(prefix)).map((key) => at(nameOf(key)).load()));
      return values.filter((value) => value !== undefined);
    },
    watch: (onStored) => watchOtherTabs((key) => key.startsWith(prefix) && onStored(nameOf(key))),
  };
}

export async function removeStored(prefix: string): Promise<void> {
  const keys = await keysFrom(prefix);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
