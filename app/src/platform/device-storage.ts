import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/** A value kept on the device. One that is damaged, or no longer fits its schema, loads as missing. */
export interface Stored<Value> {
  load(): Promise<Value | undefined>;
  /** Never fails: on a full disk, the app goes on with what it holds in memory. */
  save(value: Value): Promise<void>;
  remove(): Promise<void>;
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
  };
}

export async function removeStored(prefix: string): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
