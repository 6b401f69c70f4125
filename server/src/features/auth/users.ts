import type { authApi } from '@movietv/domain/auth/api';
import type { Result } from '@movietv/domain/endpoint';
import { notFound } from '@movietv/domain/errors';
import { imageUrl } from '@movietv/domain/media/image-address';
import type { Updateable } from 'kysely';
import type { Database, Tables } from '../../infra/database';
import { enqueue } from '../../infra/jobs';
import { removeFiles } from '../../infra/storage/remove-files';

export type Account = Result<typeof authApi.me>;

/** Gives the id of the number's account. */
export async function findOrCreateUser(db: Database, phone: string, now: Date): Promise<string> {
  const { id } = await db
    .insertInto('users')
    .values({ phone, createdAt: now })
    .onConflict((conflict) => conflict.column('phone').doUpdateSet({ phone }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function loadAccount(db: Database, userId: string): Promise<Account> {
  const { photoKey, ...user } = await db
    .selectFrom('users')
    .leftJoin('deletionRequests', 'deletionRequests.userId', 'users.id')
    .where('users.id', '=', userId)
    .selectAll('users')
    .select('requestedAt as deletionRequestedAt')
    .executeTakeFirstOrThrow(notFound);
  return { ...user, photoUrl: imageUrl(photoKey) };
}

export async function updateUser(
  db: Database,
  userId: string,
  changes: Updateable<Tables['users']>,
): Promise<Account> {
  await db.updateTable('users').set(changes).where('id', '=', userId).execute();
  return loadAccount(db, userId);
}

/** Every other row about the viewer follows by foreign key. */
export async function deleteUser(transaction: Database, userId: string): Promise<void> {
  const { phone, photoKey } = await transaction
    .deleteFrom('users')
    .where('id', '=', userId)
    .returning(['phone', 'photoKey'])
    .executeTakeFirstOrThrow();
  await transaction.deleteFrom('signInAttempts').where('phone', '=', phone).execute();
  if (photoKey) await enqueue(transaction, removeFiles, { keys: [photoKey] });
}
