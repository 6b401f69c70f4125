import { renewalPrice } from '@movietv/domain/billing/price';
import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import type { Database } from '../../../infra/database';
import type { Job } from '../../../infra/jobs';
import type { Services } from '../../../services';
import { withViewerLocked } from '../locks';
import { chargeFor } from '../orders/charge';
import { createOrder, updateOrder, type OrderRow } from '../orders/orders';
import { recordPayment } from '../settlement/settle';
import { workThrough } from '../work-through';
import { loadPlan } from './plan';

const LEAD_HOURS = 24;
const RETRY_DECLINED_HOURS = 4;
/** Far longer than a provider takes to answer, so the try before is surely over. */
const RETRY_UNANSWERED_MINUTES = 10;

interface DuePass {
  userId: string;
  periodEnd: Date | null;
  agreedPrice: number | null;
  billingKey: string;
  /** The order of an earlier try for the same period. */
  orderId: string | null;
}

interface Attempt {
  order: OrderRow;
  billingKey: string;
  isRetry: boolean;
}

export const renewPasses: Job<unknown, Services> = {
  name: 'renew-passes',
  cron: '* * * * *',
  async run(services, _payload, signal) {
    const { db, clock, log } = services;
    const due = await duePasses(db, clock.now());
    await workThrough(due, { log, signal, failure: 'could not renew a pass' }, ({ userId }) =>
      renew(services, userId),
    );
  },
};

async function renew(services: Services, userId: string): Promise<void> {
  const { db, clock, payments, settings } = services;
  const attempt = await withViewerLocked(db, userId, (transaction) =>
    claim(transaction, userId, clock.now()),
  );
  if (!attempt) return;

  const charge = chargeFor(attempt.order, settings);
  // The try before may have charged the card and died before it could say so.
  const earlier = attempt.isRetry ? await payments.resolve(charge) : ({ status: 'unpaid' } as const);
  const mayCharge = earlier.status === 'unpaid' || earlier.status === 'declined';
  const payment = mayCharge ? await payments.renew(charge, attempt.billingKey) : earlier;
  await recordPayment(services, attempt.order, payment);
}

/** Commits the order and the time of this try before any charge, which keeps every other worker off it. */
async function claim(transaction: Database, userId: string, now: Date): Promise<Attempt | undefined> {
  const [pass] = await duePasses(transaction, now, userId);
  if (!pass) return undefined;
  const { billingKey, orderId, periodEnd: renewsAt, agreedPrice } = pass;
  const { name, price } = await loadPlan(transaction);
  const amount = renewalPrice(price, agreedPrice);
  const order = orderId
    ? await updateOrder(transaction, orderId, { status: 'pending', triedAt: now, checkAt: now })
    : await createOrder(transaction, { kind: 'renewal', userId, name, amount, renewsAt }, now);
  return { order, billingKey, isRetry: orderId !== null };
}

function duePasses(db: Database, now: Date, userId?: string): Promise<DuePass[]> {
  const query = db
    .selectFrom('entitlements as pass')
    .innerJoin('billingKeys', 'billingKeys.userId', 'pass.userId')
    .leftJoin('orders', (join) =>
      join.onRef('orders.userId', '=', 'pass.userId').onRef('orders.renewsAt', '=', 'pass.periodEnd'),
    )
    .where('pass.status', '=', 'active')
    .where('pass.periodEnd', '>', now)
    .where('pass.periodEnd', '<=', addHours(now, LEAD_HOURS))
    .where((eb) =>
      eb.or([
        eb('orders.id', 'is', null),
        eb('orders.status', '=', 'declined').and('triedAt', '<=', subHours(now, RETRY_DECLINED_HOURS)),
        eb('orders.status', '=', 'pending').and('triedAt', '<=', subMinutes(now, RETRY_UNANSWERED_MINUTES)),
      ]),
    )
    .select(['pass.userId', 'pass.periodEnd', 'agreedPrice', 'key as billingKey', 'orders.id as orderId']);
  return (userId ? query.where('pass.userId', '=', userId) : query).execute();
}
