import type { billingApi } from '@movietv/domain/billing/api';
import { isHeld, passStateAt } from '@movietv/domain/billing/pass';
import { renewalPrice } from '@movietv/domain/billing/price';
import type { Result } from '@movietv/domain/endpoint';
import { ApiError } from '@movietv/domain/errors';
import type { Database } from '../../../infra/database';
import { findEntitlement, updateEntitlement } from '../entitlements';
import { lockViewer, withViewerLocked } from '../locks';
import { latestPendingCheckout } from '../orders/orders';
import { loadPlan } from './plan';

type Pass = Result<typeof billingApi.pass>;

export async function loadPass(db: Database, userId: string, now: Date): Promise<Pass> {
  const plan = await loadPlan(db);
  const pass = await findEntitlement(db, userId);
  return {
    plan,
    state: passStateAt(pass, now),
    periodEnd: pass?.periodEnd ?? null,
    renewalPrice: renewalPrice(plan.price, pass?.agreedPrice),
    pendingOrderId: await latestPendingCheckout(db, userId),
  };
}

/** Cancels the viewer's pass, if they have one. The billing key stays until it ends, so this can be undone. */
export async function cancelIfActive(transaction: Database, userId: string): Promise<void> {
  await lockViewer(transaction, userId);
  const pass = await findEntitlement(transaction, userId);
  if (pass?.status === 'active') await updateEntitlement(transaction, pass.id, { status: 'cancelled' });
}

export function cancelPass(db: Database, userId: string, now: Date): Promise<Pass> {
  return db.transaction().execute(async (transaction) => {
    await cancelIfActive(transaction, userId);
    return loadPass(transaction, userId, now);
  });
}

export function resumePass(db: Database, userId: string, now: Date): Promise<Pass> {
  return withViewerLocked(db, userId, async (transaction) => {
    const pass = await findEntitlement(transaction, userId);
    if (!pass || !isHeld(passStateAt(pass, now))) throw new ApiError('pass_ended');
    await updateEntitlement(transaction, pass.id, { status: 'active' });
    // An order is paid only once, so a renewal that was refunded must make way for another.
    await transaction
      .updateTable('orders')
      .set({ renewsAt: null })
      .where('userId', '=', userId)
      .where('renewsAt', '=', pass.periodEnd)
      .where('status', 'in', ['refunding', 'refunded'])
      .execute();
    return loadPass(transaction, userId, now);
  });
}
