import { isHeld, passStateAt } from '@movietv/domain/billing/pass';
import { monthFrom, type Period } from '@movietv/domain/billing/period';
import type { Database } from '../../../infra/database';
import { updateEntitlement, type Entitlement } from '../entitlements';
import { updateOrder, type OrderRow } from '../orders/orders';
import { dropBillingKey } from '../pass/billing-keys';

/** Whether this order is the renewal that the pass is waiting for. */
export const isDueRenewal = ({ renewsAt }: OrderRow, pass: Entitlement): boolean =>
  pass.status === 'active' && renewsAt !== null && +renewsAt === pass.periodEnd?.getTime();

/** False for a duplicate, and for the renewal of a pass that has been cancelled or begun anew since. */
export function canGrant(order: OrderRow, entitlement: Entitlement, now: Date): boolean {
  switch (order.kind) {
    case 'film':
      return entitlement.status !== 'active';
    case 'pass':
      return !isHeld(passStateAt(entitlement, now));
    case 'renewal':
      // Only a charge that was still under way when the period ended can revive the pass.
      return (
        isDueRenewal(order, entitlement) &&
        (order.status === 'pending' || isHeld(passStateAt(entitlement, now)))
      );
  }
}

/** Gives the access that an order paid for. */
export async function grant(
  transaction: Database,
  order: OrderRow,
  entitlement: Entitlement,
  now: Date,
): Promise<void> {
  const { id, userId, periodEnd, billingDay } = entitlement;
  const activation = { status: 'active', externalRef: order.id, activatedAt: now } as const;
  switch (order.kind) {
    case 'film':
      return updateEntitlement(transaction, id, activation);
    case 'pass':
      await dropBillingKey(transaction, userId);
      await updateEntitlement(transaction, id, { ...activation, agreedPrice: order.amount });
      return givePeriod(transaction, order.id, id, monthFrom(now));
    case 'renewal': {
      // Paid after the pass ran out, the month starts now: nobody pays for time they could not watch.
      const period = periodEnd && periodEnd > now ? monthFrom(periodEnd, billingDay) : monthFrom(now);
      return givePeriod(transaction, order.id, id, period);
    }
  }
}

export async function givePeriod(
  transaction: Database,
  orderId: string,
  passId: string,
  { start, end, billingDay }: Period,
): Promise<void> {
  await updateOrder(transaction, orderId, { periodStart: start, periodEnd: end });
  await updateEntitlement(transaction, passId, { periodEnd: end, billingDay, renewalFailed: false });
}
