import type { Database } from '../../infra/database';
import type { Services } from '../../services';
import { receiveBillingKey } from './billing-keys';
import { chargeFor } from './charge';
import { findEntitlement, updateEntitlement, withViewerLocked, type Entitlement } from './entitlements';
import { canGrant, grant, isDueRenewal } from './grant';
import { updateOrder, type OrderRow } from './orders';
import type { Payment, ReturnQuery } from './payment-gateway';
import { revoke } from './revoke';

/** Asks the provider what became of an order, and acts on it. Safe to repeat, and to run in parallel. */
export async function settle(services: Services, order: OrderRow, returned?: ReturnQuery): Promise<void> {
  const payment = await services.payments.resolve(chargeFor(order, services.settings), returned);
  const leftUnpaid = returned && payment.status === 'unpaid';
  await recordPayment(services, order, leftUnpaid ? { status: 'declined' } : payment);
}

/** The one place where the provider's word changes an order and the access that goes with it. */
export async function recordPayment(
  { db, clock, payments }: Services,
  seen: OrderRow,
  payment: Payment,
): Promise<void> {
  const outcome = await withViewerLocked(db, seen.userId, async (transaction) => {
    const order = await lockOrder(transaction, seen);
    const status = await applyPayment(transaction, order, payment, clock.now());
    if (status !== order.status) await moveOrder(transaction, order, status, clock.now());
    if (order.kind === 'pass' && 'billingKey' in payment && payment.billingKey) {
      await receiveBillingKey(transaction, payment.billingKey, order.id);
    }
    return status;
  });

  // `refunding` is committed first, so the sweep finishes a refund that fails or is cut short here.
  if (outcome === 'refunding') {
    await payments.refund(seen.id);
    await moveOrder(db, seen, 'refunded', clock.now());
  }
}

/** Its title is held too, so that an editor who deletes it either sees the buyer or comes first. */
async function lockOrder(transaction: Database, { id, titleId }: OrderRow): Promise<OrderRow> {
  if (titleId)
    await transaction.selectFrom('titles').where('id', '=', titleId).select('id').forShare().execute();
  return transaction
    .selectFrom('orders')
    .where('id', '=', id)
    .selectAll()
    .forUpdate()
    .executeTakeFirstOrThrow();
}

/** Gives the order's new status. It never moves back, so an answer that was overtaken changes nothing. */
async function applyPayment(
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

/** Whether its viewer has asked to be deleted, or its film is kept only for earlier buyers. */
async function isOrphaned(db: Database, { userId, titleId }: OrderRow): Promise<boolean> {
  const leaving = db.selectFrom('deletionRequests').where('userId', '=', userId).select('id');
  const withdrawn = db
    .selectFrom('titles')
    .where('id', '=', titleId)
    .where('withdrawn', '=', true)
    .select('id');
  return (await leaving.unionAll(withdrawn).execute()).length > 0;
}

async function moveOrder(
  db: Database,
  order: OrderRow,
  status: OrderRow['status'],
  now: Date,
): Promise<void> {
  const checkAt = { pending: now, declined: order.checkAt, paid: null, refunding: now, refunded: null }[
    status
  ];
  await updateOrder(db, order.id, { status, checkAt });
}
