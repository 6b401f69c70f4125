import { AUTOMATIC_DELETION_DAYS } from '@movietv/domain/account/rules';
import { subDays } from 'date-fns/subDays';
import type { Database } from '../../infra/database';
import { enqueue, type Job } from '../../infra/jobs';
import { refuseIfLastEditor } from '../auth/editors';
import { endSessions } from '../auth/sessions';
import { deleteUser } from '../auth/users';
import { giveUpBillingKeys } from '../billing/pass/billing-keys';
import { cancelIfActive } from '../billing/pass/pass';

export function requestDeletion(db: Database, userId: string, now: Date): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await refuseIfLastEditor(transaction, userId);
    await cancelIfActive(transaction, userId);
    await transaction
      .insertInto('deletionRequests')
      .values({ userId, requestedAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await endSessions(transaction, userId);
  });
}

export async function withdrawDeletion(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('deletionRequests').where('userId', '=', userId).execute();
}

/** False if there is no such request, as when the viewer has just withdrawn it. */
export function completeDeletion(db: Database, requestId: string): Promise<boolean> {
  return db.transaction().execute(async (transaction) => {
    const request = await transaction
      .selectFrom('deletionRequests')
      .where('id', '=', requestId)
      .select('userId')
      .forUpdate()
      .executeTakeFirst();
    if (request?.userId) {
      await deleteUser(transaction, request.userId);
      await enqueue(transaction, giveUpBillingKeys, {});
    }
    return request !== undefined;
  });
}

export const completeOverdueDeletions: Job = {
  name: 'complete-overdue-deletions',
  cron: '23 * * * *',
  async run({ db, clock }) {
    const overdue = await db
      .selectFrom('deletionRequests')
      .where('status', '=', 'requested')
      .where('requestedAt', '<=', subDays(clock.now(), AUTOMATIC_DELETION_DAYS))
      .select('id')
      .execute();
    for (const { id } of overdue) await completeDeletion(db, id);
  },
};
