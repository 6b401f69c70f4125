import type { Database } from '../../infra/database';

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

/** After the viewer and before any order, so that an editor who deletes the film either sees the buyer or comes first. */
export async function holdFilm(transaction: Database, titleId: string): Promise<void> {
  await transaction.selectFrom('titles').where('id', '=', titleId).select('id').forShare().execute();
}
