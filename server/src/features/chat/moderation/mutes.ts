import type { moderationApi } from '@movietv/domain/chat/moderation-api';
import { requireUnchanged, type Was } from '@movietv/domain/edits';
import type { Result } from '@movietv/domain/endpoint';
import { ApiError } from '@movietv/domain/errors';
import { secondsUntil } from '@movietv/domain/time';
import type { ListQuery } from '@movietv/domain/values';
import { sql, type RawBuilder } from 'kysely';
import type { Database, Tables } from '../../../infra/database';
import { looselyHolds } from '../../../infra/loose-match';
import { byTime, readPage } from '../../../infra/paging';

/** SQL: this row of `chat_mutes` is a ban, or a time-out that has not run out. */
export const inForce = (now: Date): RawBuilder<boolean> => sql`(until is null or until > ${now})`;

/** A second verdict never shortens the first. */
export async function muteViewer(db: Database, mute: Tables['chatMutes']): Promise<void> {
  await db
    .insertInto('chatMutes')
    .values(mute)
    .onConflict((conflict) =>
      conflict
        .column('userId')
        .doUpdateSet(mute)
        .where(sql<boolean>`chat_mutes.until < coalesce(excluded.until, 'infinity')`),
    )
    .execute();
}

/** A time-out that another editor has meanwhile made longer, or a ban, stays. */
export function liftMute(db: Database, userId: string, was: Was): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const lifted = await transaction
      .deleteFrom('chatMutes')
      .where('userId', '=', userId)
      .returning('until')
      .executeTakeFirst();
    if (lifted) requireUnchanged({ until: lifted.until?.toISOString() ?? null }, was);
  });
}

export async function requireUnmuted(db: Database, userId: string, now: Date): Promise<void> {
  const mute = await db
    .selectFrom('chatMutes')
    .where('userId', '=', userId)
    .where(inForce(now))
    .select('until')
    .executeTakeFirst();
  if (mute?.until) throw new ApiError('chat_timed_out', { retryAfterSec: secondsUntil(mute.until, now) });
  if (mute) throw new ApiError('chat_banned');
}

export function listMutes(
  db: Database,
  now: Date,
  { q, cursor }: ListQuery,
): Promise<Result<typeof moderationApi.mutes>> {
  const mutes = db
    .selectFrom('chatMutes')
    .innerJoin('users', 'users.id', 'userId')
    .where(inForce(now))
    .where((eb) => looselyHolds(eb.ref('nickname'), q))
    .select(['userId', 'nickname', 'mutedAt', 'until']);
  return readPage(mutes, byTime('desc', 'mutedAt', 'userId'), cursor);
}
