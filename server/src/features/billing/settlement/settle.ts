import type { Database } from '../../../infra/database';
import type { Services } from '../../../services';
import { holdFilm, withViewerLocked } from '../locks';
import { chargeFor } from '../orders/charge';
import { updateOrder, type OrderRow } from '../orders/orders';
import { receiveBillingKey } from '../pass/billing-keys';
import type { Payment, ReturnQuery } from '../payment-gateway';
import { applyPayment } from './apply-payment';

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

async function lockOrder(transaction: Database, { id, titleId }: OrderRow): Promise<OrderRow> {
  if (titleId) await holdFilm(transaction, titleId);
  return transaction
    .selectFrom('orders')
    .where('id', '=', id)
    .selectAll()
    .forUpdate()
    .executeTakeFirstOrThrow();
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
