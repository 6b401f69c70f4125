import { ApiError, notFound } from '@movietv/domain/errors';
import type { Core } from '../../infra/core';
import { takeTurn, type Database } from '../../infra/database';
import { endSessions } from './sessions';
import { findOrCreateUser, updateUser } from './users';

/** The number need not have signed in yet. Gives the id of its account. */
export async function grantEditor({ db, clock }: Core, phone: string): Promise<string> {
  const userId = await findOrCreateUser(db, phone, clock.now());
  await updateUser(db, userId, { role: 'editor' });
  return userId;
}

/** Also signs the account out, which ends the previews and chat rooms that it had open as an editor. */
export async function revokeEditor({ db }: Core, phone: string): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    const { id } = await transaction
      .selectFrom('users')
      .where('phone', '=', phone)
      .where('role', '=', 'editor')
      .select('id')
      .executeTakeFirstOrThrow(notFound);
    await refuseIfLastEditor(transaction, id);
    await updateUser(transaction, id, { role: 'viewer' });
    await endSessions(transaction, id);
  });
}

/** Editors who are waiting to be deleted no longer count. */
export async function refuseIfLastEditor(transaction: Database, userId: string): Promise<void> {
  await takeTurn(transaction, 'editors');
  const editors = await transaction
    .selectFrom('users')
    .leftJoin('deletionRequests', 'deletionRequests.userId', 'users.id')
    .where('role', '=', 'editor')
    .where('deletionRequests.id', 'is', null)
    .select('users.id')
    .limit(2)
    .execute();
  if (editors.length === 1 && editors[0]?.id === userId) throw new ApiError('last_editor');
}
