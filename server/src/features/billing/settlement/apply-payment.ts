import type { Database } from '../../../infra/database';
import { findEntitlement, updateEntitlement, type Entitlement } from '../entitlements';
import type { OrderRow } from '../orders/orders';
import type { Payment } from '../payment-gateway';
import { canGrant, grant, isDueRenewal } from './grant';
import { revoke } from './revoke';

/** Gives the order's new status. It never moves back, so an answer that was overtaken changes nothing. */
export async function applyPayment(
  transaction: Database,
  order: OrderRow,
  payment: Payment,
  now: Date,
): Promise<OrderRow['status']> {
  const entitlement = await entitlementOf(transaction, order);
  if (payment.status === 'refunded') {
    if (order.status === 'paid' && entitlement) await revoke(transaction, order, entitlement, now);
    return 'refunded';
  }
  const open = order.status === 'pending' || order.status === 'declined';
  if (!open || payment.status === 'unpaid' || payment.status === 'pending') return order.status;

  const paidInFull = payment.status === 'paid' && payment.amount === order.amount;
  if (
    paidInFull &&
    entitlement &&
    canGrant(order, entitlement, now) &&
    !(await isOrphaned(transaction, order))
  ) {
    await grant(transaction, order, entitlement, now);
    return 'paid';
  }
  if (entitlement && isDueRenewal(order, entitlement)) {
    await updateEntitlement(transaction, entitlement.id, { renewalFailed: true });
  }
  return payment.status === 'paid' ? 'refunding' : 'declined';
}

/** There is none once the account or the film has been deleted. */
async function entitlementOf(
  db: Database,
  { userId, kind, titleId }: OrderRow,
): Promise<Entitlement | undefined> {
  return userId && (kind !== 'film' || titleId) ? findEntitlement(db, userId, titleId) : undefined;
}

/** Whether its viewer has asked to be deleted, or its film was withdrawn or has lost its video. */
async function isOrphaned(db: Database, { userId, titleId }: OrderRow): Promise<boolean> {
  const leaving = db.selectFrom('deletionRequests').where('userId', '=', userId).select('id');
  const unplayable = db
    .selectFrom('titles')
    .where('id', '=', titleId)
    .where((eb) => eb('withdrawn', '=', true).or('readyEpisodes', '=', 0))
    .select('id');
  return (await leaving.unionAll(unplayable).execute()).length > 0;
}
