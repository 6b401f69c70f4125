import { countCharacters } from '@movietv/domain/characters';
import { keyOfWord } from '@movietv/domain/chat/blocked-words';
import type { BlockedWord } from '@movietv/domain/chat/moderation-api';
import { MAX_BLOCKED_WORDS, MAX_WORD_CHARACTERS } from '@movietv/domain/chat/rules';
import { ApiError } from '@movietv/domain/errors';
import type { ListQuery, Page } from '@movietv/domain/values';
import { sql } from 'kysely';
import { z } from 'zod';
import { publish } from '../../../infra/bus';
import { takeTurn, type Database } from '../../../infra/database';
import { looselyHolds } from '../../../infra/loose-match';
import { readPage, type ListOrder } from '../../../infra/paging';
import { wordsChanged } from './word-filter';

const LATEST_FIRST: ListOrder = {
  keys: [sql.ref('position')],
  direction: 'desc',
  position: z.tuple([z.int32()]),
};

export function listWords(db: Database, { q, cursor }: ListQuery): Promise<Page<BlockedWord>> {
  const words = db.selectFrom('blockedWords').where((eb) => looselyHolds(eb.ref('word'), q));
  return readPage(words.select(['id', 'word']), LATEST_FIRST, cursor);
}

function readWords(list: string): { word: string; key: string }[] {
  const words = list.split(/[,，、;\n]/).flatMap((word) => word.trim() || []);
  return (words.length > 0 ? words : [list]).map((word) => {
    const key = keyOfWord(word);
    if (key && countCharacters(word) <= MAX_WORD_CHARACTERS) return { word, key };
    throw new ApiError('word_unusable', { word, limit: MAX_WORD_CHARACTERS });
  });
}

/** Adds all of them or none. A word that is already there, in any spelling, is left as it is. */
export async function addWords(db: Database, list: string): Promise<void> {
  const words = readWords(list);
  await db.transaction().execute(async (transaction) => {
    await takeTurn(transaction, 'blocked words');
    await transaction
      .insertInto('blockedWords')
      .values(words)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const { count } = await transaction
      .selectFrom('blockedWords')
      .select((eb) => eb.fn.countAll<number>().as('count'))
      .executeTakeFirstOrThrow();
    if (count > MAX_BLOCKED_WORDS) throw new ApiError('too_many_words', { limit: MAX_BLOCKED_WORDS });
    await publish(transaction, wordsChanged, null);
  });
}

export async function removeWord(db: Database, id: string): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('blockedWords').where('id', '=', id).execute();
    await publish(transaction, wordsChanged, null);
  });
}
