import { createHmac } from 'node:crypto';
import { readPhone } from '@movietv/domain/auth/phone';
import { ApiError } from '@movietv/domain/errors';
import { secondsUntil } from '@movietv/domain/time';
import { subDays } from 'date-fns/subDays';
import type { Selectable } from 'kysely';
import type { Database, Tables } from '../../infra/database';
import type { Job } from '../../infra/jobs';

export function requirePhone(typed: string, countries: string[]): string {
  const reading = readPhone(typed, countries);
  if ('problem' in reading) throw new ApiError(reading.problem);
  return reading.phone;
}

/** Keyed, because a plain hash of six digits is undone by trying them all. */
export const hashCode = (secret: string, phone: string, code: string): Buffer =>
  createHmac('sha256', secret).update(`sign-in ${phone} ${code}`).digest();

/** Only the newest code of a number can sign in. */
export const newestCode = (
  db: Database,
  phone: string,
): Promise<Selectable<Tables['signInCodes']> | undefined> =>
  db
    .selectFrom('signInCodes')
    .where('phone', '=', phone)
    .orderBy('id', 'desc')
    .limit(1)
    .selectAll()
    .executeTakeFirst();

export function refuseIfLocked(lockedUntil: Date | null, now: Date): void {
  const retryAfterSec = secondsUntil(lockedUntil ?? now, now);
  if (retryAfterSec > 0) throw new ApiError('sign_in_locked', { retryAfterSec });
}

/** Numbers and client addresses are kept only as long as the caps on sending count them. */
export const forgetOldCodes: Job = {
  name: 'forget-old-codes',
  cron: '17 * * * *',
  async run({ db, clock }) {
    const yesterday = subDays(clock.now(), 1);
    await db.deleteFrom('signInAttempts').where('lastSentAt', '<', yesterday).execute();
    await db.deleteFrom('signInCodes').where('sentAt', '<', yesterday).execute();
  },
};
