import { notFound } from '@movietv/domain/errors';
import type { Database } from '../../infra/database';
import { updateUser, type Account } from '../auth/users';
import { releaseImages } from '../media/images';

/** The files of the photo before it are removed. */
export async function replacePhoto(
  transaction: Database,
  userId: string,
  photoKey: string | null,
): Promise<Account> {
  const before = await transaction
    .selectFrom('users')
    .where('id', '=', userId)
    .select('photoKey')
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
  await releaseImages(transaction, [before.photoKey]);
  return updateUser(transaction, userId, { photoKey });
}
