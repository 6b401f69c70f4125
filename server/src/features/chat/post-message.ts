import type { ChatMessage } from '@movietv/domain/chat/api';
import type { OutgoingMessage } from '@movietv/domain/chat/protocol';
import { MESSAGE_WAIT_SEC, requireMessageText } from '@movietv/domain/chat/rules';
import { ApiError } from '@movietv/domain/errors';
import { secondsUntil } from '@movietv/domain/time';
import { addSeconds } from 'date-fns/addSeconds';
import { sql } from 'kysely';
import { publishing } from '../../infra/bus';
import type { Core } from '../../infra/core';
import type { Database } from '../../infra/database';
import { messageJson } from './history';
import { inForce, requireUnmuted } from './moderation/mutes';
import type { WordFilter } from './moderation/word-filter';
import { messageSaved } from './room-news';

interface Post extends OutgoingMessage {
  userId: string;
  room: string;
}

/** Saves a message and tells every process of it, or throws the reason why not. */
export async function postMessage(
  { db, clock }: Core,
  isBlocked: WordFilter,
  post: Post,
): Promise<ChatMessage> {
  const text = requireMessageText(post.text);
  const blocked = await isBlocked(text);
  const now = clock.now();
  const saved = blocked ? undefined : await saveInTurn(db, { ...post, text }, now);
  const message = saved ?? (await findSentBefore(db, post));
  if (message) return message;

  await requireUnmuted(db, post.userId, now);
  if (blocked) throw new ApiError('word_blocked');
  throw new ApiError('message_too_soon', { retryAfterSec: await secondsToWait(db, post.userId, now) });
}

/** One statement, because a full room runs it hundreds of times a second. */
async function saveInTurn(
  db: Database,
  { userId, room, key, text }: Post,
  now: Date,
): Promise<ChatMessage | undefined> {
  const { rows } = await sql<{ message: ChatMessage }>`
    with turn as (
      insert into chat_turns (user_id, taken_at)
      select ${userId}, ${now}
      where not exists (select from chat_mutes where user_id = ${userId} and ${inForce(now)})
        and not exists (select from chat_messages where user_id = ${userId} and key = ${key})
      on conflict (user_id) do update set taken_at = excluded.taken_at
        where chat_turns.taken_at <= ${addSeconds(now, -MESSAGE_WAIT_SEC)}
      returning user_id, taken_at
    ), saved as (
      insert into chat_messages (room, user_id, key, nickname, text, sent_at)
      select ${room}, user_id, ${key}, nickname, ${text}, taken_at from turn join users on id = user_id
      returning room, ${messageJson} as message
    )
    select message, ${publishing(messageSaved, sql`to_json(saved)`)} from saved
  `.execute(db);
  return rows[0]?.message;
}

async function findSentBefore(db: Database, { userId, key }: Post): Promise<ChatMessage | undefined> {
  if (!key) return undefined;
  const row = await db
    .selectFrom('chatMessages')
    .where('userId', '=', userId)
    .where('key', '=', key)
    .select(messageJson.as('message'))
    .executeTakeFirst();
  return row?.message;
}

async function secondsToWait(db: Database, userId: string, now: Date): Promise<number> {
  const { takenAt } = await db
    .selectFrom('chatTurns')
    .where('userId', '=', userId)
    .select('takenAt')
    .executeTakeFirstOrThrow();
  // The turn may have gone to a message that read the clock after this one.
  return Math.min(MESSAGE_WAIT_SEC, secondsUntil(addSeconds(takenAt, MESSAGE_WAIT_SEC), now));
}
