import { notFound } from '@movietv/domain/errors';
import type { Database } from '../../infra/database';
import { enqueue } from '../../infra/jobs';
import { removeFiles } from '../../infra/storage/remove-files';
import { updateUser, type Account } from '../auth/users';

/** The files of the photo before it are removed. */
export function replacePhoto(db: Database, userId: string, photoKey: string | null): Promise<Account> {
  return db.transaction().execute(async (transaction) => {
    const before = await transaction
      .selectFrom('users')
      .where('id', '=', userId)
      .select('photoKey')
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(notFound);
    if (before.photoKey) await enqueue(transaction, removeFiles, { keys: [before.photoKey] });
    return updateUser(transaction, userId, { photoKey });
  });
}
