import { ApiError } from '@movietv/domain/errors';
import { isDuplicate } from '../../infra/database';
import type { Services } from '../../services';
import { updateUser, type Account } from '../auth/users';

export async function saveMembership(
  { db, memberships }: Services,
  userId: string,
  membershipNo: string,
): Promise<Account> {
  const confirmed = await memberships.confirm(membershipNo).catch((cause: unknown) => {
    throw new ApiError('memberships_unavailable', {}, { cause });
  });
  if (!confirmed) throw new ApiError('membership_unknown');
  return updateUser(db, userId, { membershipNo }).catch((error: unknown) => {
    throw isDuplicate(error) ? new ApiError('membership_taken') : error;
  });
}
