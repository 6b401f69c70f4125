import { hasBlockedWord } from '@movietv/domain/chat/blocked-words';
import type { Topic } from '../../../infra/bus';
import type { Services } from '../../../services';

export const wordsChanged: Topic<null> = { name: 'blocked-words-changed' };

/** Whether a text has a blocked word. */
export type WordFilter = (text: string) => Promise<boolean>;

/** Reads the list once, and again after an editor has changed it on any process. */
export function createWordFilter({ db, bus }: Services): WordFilter {
  let keys: Promise<string[]> | undefined;
  const forget = (): void => (keys = undefined);
  bus.subscribe(wordsChanged, forget);
  bus.onLost(forget);

  async function loadKeys(): Promise<string[]> {
    try {
      const rows = await db.selectFrom('blockedWords').select('key').execute();
      return rows.map((row) => row.key);
    } catch (error) {
      forget();
      throw error;
    }
  }

  return async (text) => hasBlockedWord(text, await (bus.connected ? (keys ??= loadKeys()) : loadKeys()));
}
