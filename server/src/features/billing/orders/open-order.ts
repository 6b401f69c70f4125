import { ApiError } from '@movietv/domain/errors';
import type { Core } from '../../../infra/core';
import type { Database } from '../../../infra/database';
import type { Viewer } from '../../../infra/http/viewer';
import { hasPass } from '../access';
import { findEntitlement, updateEntitlement } from '../entitlements';
import { loadFilmOffer } from '../film-offer';
import { holdFilm, withViewerLocked } from '../locks';
import { dropBillingKey } from '../pass/billing-keys';
import { loadPlan } from '../pass/plan';
import { createOrder, updateOrder, type OrderRow } from './orders';

const ATTEMPTS_LOOKED_AT = 10;

interface Wish {
  titleId?: string;
  shownPrice?: number;
  returnUrl: string;
}

type Item = Pick<OrderRow, 'kind' | 'name' | 'amount'>;

/** Fixes the price, and gives the order to pay: the one already waiting for the same thing, or a new one. */
export function openOrder(
  { db, clock }: Core,
  viewer: Viewer,
  { titleId, shownPrice, returnUrl }: Wish,
): Promise<OrderRow> {
  const userId = viewer.id;
  return withViewerLocked(db, userId, async (transaction) => {
    if (titleId) await holdFilm(transaction, titleId);
    const now = clock.now();
    const item = await (titleId
      ? filmItem(transaction, viewer, titleId)
      : passItem(transaction, userId, now));
    if ((shownPrice ?? item.amount) !== item.amount)
      throw new ApiError('price_changed', { price: item.amount });

    const earlier = await unsettledOrders(transaction, userId, titleId);
    const same = earlier.find(
      ({ status, kind, amount }) => status === 'pending' && kind === item.kind && amount === item.amount,
    );
    const order = same
      ? await updateOrder(transaction, same.id, { returnUrl, triedAt: now, checkAt: now })
      : await createOrder(transaction, { ...item, userId, titleId, returnUrl }, now);
    await awaitPayment(transaction, userId, order);
    return order;
  });
}

/** The viewer's latest orders for a film, or for the pass, that may yet turn out to be paid. */
export function unsettledOrders(db: Database, userId: string, titleId?: string): Promise<OrderRow[]> {
  return db
    .selectFrom('orders')
    .where('userId', '=', userId)
    .where('status', 'in', ['pending', 'declined'])
    .where('checkAt', 'is not', null)
    .where((eb) => (titleId ? eb('titleId', '=', titleId) : eb('kind', '!=', 'film')))
    .orderBy('triedAt', 'desc')
    .limit(ATTEMPTS_LOOKED_AT)
    .selectAll()
    .execute();
}

async function filmItem(db: Database, viewer: Viewer, titleId: string): Promise<Item> {
  const { name, owned, sale } = await loadFilmOffer(db, viewer, titleId);
  if (owned) throw new ApiError('already_held');
  if (!sale) throw new ApiError('not_for_sale');
  return { kind: 'film', name, amount: sale.price };
}

async function passItem(db: Database, userId: string, now: Date): Promise<Item> {
  if (await hasPass(db, userId, now)) throw new ApiError('already_held');
  const { name, price } = await loadPlan(db);
  return { kind: 'pass', name, amount: price };
}

async function awaitPayment(transaction: Database, userId: string, { id, titleId }: OrderRow): Promise<void> {
  const type = titleId ? 'film' : 'pass';
  const pending = { status: 'pending', externalRef: id } as const;
  const former = await findEntitlement(transaction, userId, titleId);
  if (former) await updateEntitlement(transaction, former.id, pending);
  else
    await transaction
      .insertInto('entitlements')
      .values({ ...pending, userId, type, titleId })
      .execute();
  if (type === 'pass') await dropBillingKey(transaction, userId);
}
