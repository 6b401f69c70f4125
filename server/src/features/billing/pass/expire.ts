import type { Database } from '../../../infra/database';
import type { Job } from '../../../infra/jobs';
import { updateEntitlement, type Entitlement } from '../entitlements';
import { withViewerLocked } from '../locks';
import { dropBillingKey } from './billing-keys';

/** Only tidies up: access has already ended by the clock. */
export const expirePasses: Job = {
  name: 'expire-passes',
  cron: '*/5 * * * *',
  async run({ db, clock }) {
    for (const { userId } of await endedPasses(db, clock.now())) {
      await withViewerLocked(db, userId, async (transaction) => {
        const [pass] = await endedPasses(transaction, clock.now(), userId);
        if (!pass) return;
        await updateEntitlement(transaction, pass.id, {
          status: 'expired',
          renewalFailed: pass.status === 'active',
        });
        await dropBillingKey(transaction, userId);
      });
    }
  },
};

/** Leaves out a pass whose renewal may still turn out to be paid. */
function endedPasses(db: Database, now: Date, userId?: string): Promise<Entitlement[]> {
  const query = db
    .selectFrom('entitlements as pass')
    .leftJoin('orders', (join) =>
      join.onRef('orders.userId', '=', 'pass.userId').onRef('orders.renewsAt', '=', 'pass.periodEnd'),
    )
    .where('pass.status', 'in', ['active', 'cancelled'])
    .where('pass.periodEnd', '<=', now)
    .where('orders.status', 'is distinct from', 'pending')
    .selectAll('pass');
  return (userId ? query.where('pass.userId', '=', userId) : query).execute();
}
