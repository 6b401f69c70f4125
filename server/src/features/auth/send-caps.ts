import { ApiError } from '@movietv/domain/errors';
import { DAY_SEC, HOUR_SEC, secondsUntil } from '@movietv/domain/time';
import { addSeconds } from 'date-fns/addSeconds';
import { takeTurn, type Database } from '../../infra/database';
import type { Settings } from '../../settings';

interface Send {
  phone: string;
  clientAddress: string;
  sentAt: Date;
}

/** Texts cost money. Refuses one that would pass a cap, and says when there is room again. */
export async function enforceSendCaps(transaction: Database, settings: Settings, send: Send): Promise<void> {
  await takeTurn(transaction, 'send-caps');
  const codes = transaction.selectFrom('signInCodes').select('sentAt').orderBy('sentAt', 'desc');
  const unverified = codes.where('verified', '=', false);

  async function enforce(counted: typeof codes, cap: number, windowSec: number): Promise<void> {
    const oldest = await counted
      .where('sentAt', '>', addSeconds(send.sentAt, -windowSec))
      .offset(cap - 1)
      .limit(1)
      .executeTakeFirst();
    if (!oldest) return;
    const retryAfterSec = secondsUntil(addSeconds(oldest.sentAt, windowSec), send.sentAt);
    throw new ApiError('too_many_codes', { retryAfterSec });
  }

  await enforce(codes.where('phone', '=', send.phone), settings.CODES_PER_NUMBER, DAY_SEC);
  await enforce(
    unverified.where('clientAddress', '=', send.clientAddress),
    settings.CODES_PER_ADDRESS,
    HOUR_SEC,
  );
  const account = await transaction
    .selectFrom('users')
    .where('phone', '=', send.phone)
    .select('id')
    .executeTakeFirst();
  if (!account) await enforce(unverified, settings.CODES_PER_DAY, DAY_SEC);
}
