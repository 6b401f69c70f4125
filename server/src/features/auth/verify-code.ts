import { timingSafeEqual } from 'node:crypto';
import { CODE_LIFE_SEC, LOCK_SEC, MAX_WRONG_CODES } from '@movietv/domain/auth/rules';
import { ApiError } from '@movietv/domain/errors';
import { addSeconds } from 'date-fns/addSeconds';
import type { Database } from '../../infra/database';
import type { Services } from '../../services';
import { hashCode, newestCode, refuseIfLocked } from './codes';
import { startSession } from './sessions';
import { findOrCreateUser, loadAccount, type Account } from './users';

interface Guess {
  phone: string;
  code: string;
  device?: string;
}

export async function verifyCode(
  { db, clock, settings }: Services,
  { phone, code, device }: Guess,
): Promise<{ token: string; user: Account }> {
  const now = clock.now();
  const outcome = await db.transaction().execute(async (transaction) => {
    const attempts = await transaction
      .selectFrom('signInAttempts')
      .where('phone', '=', phone)
      .selectAll()
      .forUpdate()
      .executeTakeFirst();
    if (!attempts) throw new ApiError('code_incorrect');
    refuseIfLocked(attempts.lockedUntil, now);

    const sent = await newestCode(transaction, phone);
    if (!sent || sent.verified) throw new ApiError('code_incorrect');
    if (addSeconds(sent.sentAt, CODE_LIFE_SEC) <= now) throw new ApiError('code_expired');
    if (!timingSafeEqual(sent.codeHash, hashCode(settings.SIGNING_SECRET, phone, code))) {
      return countWrongCode(transaction, phone, attempts.wrongCodes + 1, now);
    }

    await transaction.updateTable('signInCodes').set({ verified: true }).where('id', '=', sent.id).execute();
    await transaction
      .updateTable('signInAttempts')
      .set({ wrongCodes: 0 })
      .where('phone', '=', phone)
      .execute();
    const userId = await findOrCreateUser(transaction, phone, now);
    const token = await startSession(transaction, userId, device || null, now);
    return { token, user: await loadAccount(transaction, userId) };
  });
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}

/** Returns the refusal instead of throwing it, which would roll the count back. */
async function countWrongCode(
  transaction: Database,
  phone: string,
  wrongCodes: number,
  now: Date,
): Promise<ApiError> {
  const triesLeft = MAX_WRONG_CODES - wrongCodes;
  await transaction
    .updateTable('signInAttempts')
    .set(triesLeft > 0 ? { wrongCodes } : { wrongCodes: 0, lockedUntil: addSeconds(now, LOCK_SEC) })
    .where('phone', '=', phone)
    .execute();
  return new ApiError(
    'code_incorrect',
    triesLeft > 0 ? { triesLeft } : { triesLeft, retryAfterSec: LOCK_SEC },
  );
}
