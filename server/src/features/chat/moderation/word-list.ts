import { countCharacters } from '@movietv/domain/characters';
import { keyOfWord } from '@movietv/domain/chat/blocked-words';
import type { BlockedWord } from '@movietv/domain/chat/moderation-api';
import { MAX_BLOCKED_WORDS, MAX_WORD_CHARACTERS } from '@movietv/domain/chat/rules';
import { ApiError } from '@movietv/domain/errors';
import type { Page } from '@movietv/domain/values';
import { z } from 'zod';
import { publish } from '../../../infra/bus';
import { takeTurn, type Database } from '../../../infra/database';
import { PAGE_LIMIT, readCursor, toPage } from '../../../infra/paging';
import { wordsChanged } from './word-filter';

export async function listWords(db: Database, cursor: string | undefined): Promise<Page<BlockedWord>> {
  const after = readCursor(cursor, z.int32());
  let query = db.selectFrom('blockedWords').selectAll().orderBy('position', 'desc').limit(PAGE_LIMIT);
  if (after) query = query.where('position', '<', after);
  return toPage(await query.execute(), (word) => word.position);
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
