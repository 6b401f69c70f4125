import { randomInt } from 'node:crypto';
import { notFound } from '@movietv/domain/errors';
import type { Page } from '@movietv/domain/values';
import { subYears } from 'date-fns/subYears';
import type { Insertable, Selectable, Updateable } from 'kysely';
import { z } from 'zod';
import type { Database, Tables } from '../../../infra/database';
import type { Job } from '../../../infra/jobs';
import { byTime, readPage } from '../../../infra/paging';

const ID_CHARACTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789';
const ID_LENGTH = 20;
const KEPT_YEARS = 5;

export type OrderRow = Selectable<Tables['orders']>;
type NewOrder = Omit<Insertable<Tables['orders']>, 'id' | 'createdAt' | 'triedAt'>;

export const newOrderId = (): string =>
  Array.from({ length: ID_LENGTH }, () => ID_CHARACTERS[randomInt(ID_CHARACTERS.length)]).join('');

export function createOrder(db: Database, order: NewOrder, now: Date): Promise<OrderRow> {
  return db
    .insertInto('orders')
    .values({ ...order, id: newOrderId(), createdAt: now, triedAt: now, checkAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateOrder(
  db: Database,
  id: string,
  changes: Updateable<Tables['orders']>,
): Promise<OrderRow> {
  return db.updateTable('orders').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();
}

export function findOrder(db: Database, id: string): Promise<OrderRow | undefined> {
  return db.selectFrom('orders').where('id', '=', id).selectAll().executeTakeFirst();
}

export async function loadOwnOrder(db: Database, userId: string, id: string): Promise<OrderRow> {
  const order = await findOrder(db, id);
  if (order?.userId !== userId) throw notFound();
  return order;
}

export async function latestPendingCheckout(db: Database, userId: string): Promise<string | null> {
  const order = await db
    .selectFrom('orders')
    .where('userId', '=', userId)
    .where('status', '=', 'pending')
    .where('kind', '!=', 'renewal')
    .orderBy('triedAt', 'desc')
    .select('id')
    .executeTakeFirst();
  return order?.id ?? null;
}

export function listOrders(db: Database, userId: string, cursor?: string): Promise<Page<OrderRow>> {
  const orders = db.selectFrom('orders').where('userId', '=', userId).selectAll();
  return readPage(orders, byTime('desc', 'createdAt', 'id', z.string()), cursor);
}

/** Korea's E-Commerce Act has records of payment kept for five years. */
export const removeOldOrders: Job = {
  name: 'remove-old-orders',
  cron: '20 19 * * *',
  async run({ db, clock }) {
    await db.deleteFrom('orders').where('createdAt', '<', subYears(clock.now(), KEPT_YEARS)).execute();
  },
};
