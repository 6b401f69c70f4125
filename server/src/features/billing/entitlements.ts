import type { Selectable, Updateable } from 'kysely';
import type { Database, Tables } from '../../infra/database';

export type Entitlement = Selectable<Tables['entitlements']>;

/** Whatever changes a viewer's orders or entitlements takes this lock first, and so does deleting them. */
export async function lockViewer(transaction: Database, userId: string | null): Promise<void> {
  await transaction.selectFrom('users').where('id', '=', userId).select('id').forNoKeyUpdate().execute();
}

export function withViewerLocked<Result>(
  db: Database,
  userId: string | null,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    await lockViewer(transaction, userId);
    return work(transaction);
  });
}

/** The viewer's entitlement to a film, or to the pass when there is no title. */
export function findEntitlement(
  db: Database,
  userId: string,
  titleId: string | null = null,
): Promise<Entitlement | undefined> {
  return db
    .selectFrom('entitlements')
    .where('userId', '=', userId)
    .where('titleId', titleId ? '=' : 'is', titleId)
    .selectAll()
    .executeTakeFirst();
}

export async function updateEntitlement(
  db: Database,
  id: string,
  changes: Updateable<Tables['entitlements']>,
): Promise<void> {
  await db.updateTable('entitlements').set(changes).where('id', '=', id).execute();
}
