import type { Database } from '../../../infra/database';
import { enqueue, type Job } from '../../../infra/jobs';
import type { Services } from '../../../services';
import { workThrough } from '../work-through';

/** Gives up at the provider every key that no viewer has any more, and only then forgets it. */
export const giveUpBillingKeys: Job<unknown, Services> = {
  name: 'give-up-billing-keys',
  cron: '40 * * * *',
  async run({ db, payments, log }, _payload, signal) {
    const unused = await db.selectFrom('billingKeys').where('userId', 'is', null).select('key').execute();
    await workThrough(
      unused,
      { log, signal, failure: 'could not give up a billing key' },
      async ({ key }) => {
        await payments.stopRenewal(key);
        await db.deleteFrom('billingKeys').where('key', '=', key).execute();
      },
    );
  },
};

const giveUpSoon = (db: Database): Promise<void> =>
  enqueue(db, giveUpBillingKeys, {}, { key: giveUpBillingKeys.name });

/** Parts a viewer from their billing key, which a job then gives up. */
export async function dropBillingKey(transaction: Database, userId: string): Promise<void> {
  const { numUpdatedRows } = await transaction
    .updateTable('billingKeys')
    .set({ userId: null })
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) await giveUpSoon(transaction);
}

/** Keeps the key that came with an order if that order began a pass which still runs, else gives it up. */
export async function receiveBillingKey(transaction: Database, key: string, orderId: string): Promise<void> {
  const pass = await transaction
    .selectFrom('orders')
    .innerJoin('entitlements', 'entitlements.userId', 'orders.userId')
    .leftJoin('billingKeys', 'billingKeys.userId', 'orders.userId')
    .where('orders.id', '=', orderId)
    .where('externalRef', '=', orderId)
    .where('entitlements.status', 'in', ['active', 'cancelled'])
    .where('key', 'is', null)
    .select('entitlements.userId')
    .executeTakeFirst();
  const added = await transaction
    .insertInto('billingKeys')
    .values({ key, userId: pass?.userId })
    .onConflict((conflict) => conflict.column('key').doNothing())
    .returning('key')
    .executeTakeFirst();
  if (added && !pass) await giveUpSoon(transaction);
}
