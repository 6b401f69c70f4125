import { randomInt } from 'node:crypto';
import { CODE_LENGTH, RESEND_WAIT_SEC } from '@movietv/domain/auth/rules';
import { ApiError } from '@movietv/domain/errors';
import { secondsUntil } from '@movietv/domain/time';
import { addSeconds } from 'date-fns/addSeconds';
import type { Services } from '../../services';
import { hashCode, newestCode, refuseIfLocked } from './codes';
import { enforceSendCaps } from './send-caps';

const TEXTS = {
  ko: (code: string) => `[MovieTV] 인증번호 ${code} 타인에게 알려주지 마세요.`,
  en: (code: string) => `[MovieTV] Your code is ${code}. Do not share it.`,
};

interface CodeRequest {
  phone: string;
  language: keyof typeof TEXTS;
  clientAddress: string;
}

export async function sendCode(services: Services, request: CodeRequest): Promise<void> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const { id } = await recordCode(services, request, code);
  try {
    await services.sms.send({ to: request.phone, text: TEXTS[request.language](code) });
  } catch (cause) {
    // Nothing was sent, so the viewer may ask again at once, and their earlier code still works.
    await services.db.deleteFrom('signInCodes').where('id', '=', id).execute();
    throw new ApiError('sms_failed', {}, { cause });
  }
}

function recordCode(
  { db, clock, settings }: Services,
  { phone, clientAddress }: CodeRequest,
  code: string,
): Promise<{ id: number }> {
  const now = clock.now();
  return db.transaction().execute(async (transaction) => {
    const { lockedUntil } = await transaction
      .insertInto('signInAttempts')
      .values({ phone, lastSentAt: now })
      .onConflict((conflict) => conflict.column('phone').doUpdateSet({ lastSentAt: now }))
      .returning('lockedUntil')
      .executeTakeFirstOrThrow();
    refuseIfLocked(lockedUntil, now);

    const previous = await newestCode(transaction, phone);
    if (previous && !previous.verified) {
      const retryAfterSec = secondsUntil(addSeconds(previous.sentAt, RESEND_WAIT_SEC), now);
      if (retryAfterSec > 0) throw new ApiError('resend_too_soon', { retryAfterSec });
    }

    const send = { phone, clientAddress, sentAt: now };
    await enforceSendCaps(transaction, settings, send);
    return transaction
      .insertInto('signInCodes')
      .values({ ...send, codeHash: hashCode(settings.SIGNING_SECRET, phone, code) })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
}
