import type { Job } from '../jobs';

/** Enqueue it in the transaction that drops the keys, so that files go exactly when their rows do. */
export const removeFiles: Job<{ keys: string[] }> = {
  name: 'remove-files',
  async run({ storage }, { keys }) {
    for (const key of keys) await storage.remove(key);
  },
};
