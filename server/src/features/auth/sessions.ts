import { hash, randomBytes } from 'node:crypto';
import { differenceInHours } from 'date-fns/differenceInHours';
import { publish } from '../../infra/bus';
import type { Core } from '../../infra/core';
import { inTransaction, type Database } from '../../infra/database';
import type { Viewer } from '../../infra/http/viewer';
import { accessEnded } from './access-ended';

const hashToken = (token: string): Buffer => hash('sha256', token, 'buffer');

export async function startSession(
  db: Database,
  userId: string,
  device: string | null,
  now: Date,
): Promise<string> {
  // The prefix lets a scrubber or a secret scanner recognise a token wherever it turns up.
  const token = `mtv_${randomBytes(32).toString('base64url')}`;
  await db
    .insertInto('sessions')
    .values({ userId, tokenHash: hashToken(token), device, createdAt: now, lastSeenAt: now })
    .execute();
  return token;
}

export async function findViewer(
  { db, clock }: Core,
  token: string | undefined,
): Promise<Viewer | undefined> {
  if (!token) return undefined;
  const row = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('deletionRequests', 'deletionRequests.userId', 'users.id')
    .where('tokenHash', '=', hashToken(token))
    .select((eb) => [
      'users.id',
      'sessions.id as sessionId',
      'role',
      'nickname',
      'lastSeenAt',
      eb('membershipNo', 'is not', null).$castTo<boolean>().as('hasMembership'),
      eb('deletionRequests.id', 'is not', null).$castTo<boolean>().as('deletionPending'),
    ])
    .executeTakeFirst();
  if (!row) return undefined;

  const { lastSeenAt, ...viewer } = row;
  const now = clock.now();
  if (differenceInHours(now, lastSeenAt) >= 1) {
    await db.updateTable('sessions').set({ lastSeenAt: now }).where('id', '=', viewer.sessionId).execute();
  }
  return viewer;
}

/** Ends one of a viewer's sign-ins, or all of them, and says how many there were. */
export function endSessions(db: Database, userId: string, sessionId?: string): Promise<number> {
  return inTransaction(db, async (transaction) => {
    const own = transaction.deleteFrom('sessions').where('userId', '=', userId);
    const ended = await (sessionId ? own.where('id', '=', sessionId) : own).returning('id').execute();
    await publish(transaction, accessEnded, { userId });
    return ended.length;
  });
}

/** The hash can end its sign-in but cannot use it, so a device may keep it after signing out. */
export async function endSessionByHash(db: Database, tokenHash: Buffer): Promise<void> {
  const session = await db
    .selectFrom('sessions')
    .select(['id', 'userId'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (session) await endSessions(db, session.userId, session.id);
}
