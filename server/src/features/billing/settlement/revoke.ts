import { monthFrom } from '@movietv/domain/billing/period';
import { publish } from '../../../infra/bus';
import type { Database } from '../../../infra/database';
import { accessEnded } from '../../auth/access-ended';
import { updateEntitlement, type Entitlement } from '../entitlements';
import type { OrderRow } from '../orders/orders';
import { dropBillingKey } from '../pass/billing-keys';
import { givePeriod } from './grant';

/** Ends the access that a refunded order gave, and none that another order paid for. */
export async function revoke(
  transaction: Database,
  order: OrderRow,
  entitlement: Entitlement,
  now: Date,
): Promise<void> {
  if (order.kind === 'film') await updateEntitlement(transaction, entitlement.id, { status: 'cancelled' });
  else await takeBackPeriod(transaction, order, entitlement, now);
  await publish(transaction, accessEnded, { userId: entitlement.userId });
}

async function takeBackPeriod(
  transaction: Database,
  { periodStart, periodEnd }: OrderRow,
  pass: Entitlement,
  now: Date,
): Promise<void> {
  if (!periodStart || !periodEnd || periodEnd <= now) return;
  if (periodStart > now) {
    return updateEntitlement(transaction, pass.id, { status: 'cancelled', periodEnd: periodStart });
  }

  const nextMonth = await transaction
    .selectFrom('orders')
    .where('userId', '=', pass.userId)
    .where('renewsAt', '=', periodEnd)
    .where('status', '=', 'paid')
    .select('id')
    .executeTakeFirst();
  if (nextMonth) return givePeriod(transaction, nextMonth.id, pass.id, monthFrom(now));

  await updateEntitlement(transaction, pass.id, { status: 'expired', periodEnd: now, renewalFailed: false });
  await dropBillingKey(transaction, pass.userId);
}
