import { DAY_SEC, HOUR_SEC } from '@movietv/domain/time';
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { Job } from '../../../infra/jobs';
import type { Services } from '../../../services';
import { chargeFor } from '../orders/charge';
import type { OrderRow } from '../orders/orders';
import { workThrough } from '../work-through';
import { recordPayment } from './settle';

/** An order that the provider has seen no attempt at by then was walked away from. */
const ABANDONED_AFTER_SEC = HOUR_SEC;
/** A failed attempt may be followed by a paid one, so a declined order is still asked about for this long. */
const DECLINED_WATCH_SEC = 3 * DAY_SEC;
const LONGEST_PAUSE_SEC = 6 * HOUR_SEC;

/** Settles the orders whose notification never came, and finishes refunds. */
export const sweepOrders: Job<unknown, Services> = {
  name: 'sweep-orders',
  cron: '* * * * *',
  async run(services, _payload, signal) {
    const { db, clock, log } = services;
    const due = await db.selectFrom('orders').where('checkAt', '<=', clock.now()).selectAll().execute();
    await workThrough(due, { log, signal, failure: 'could not settle an order' }, (order) =>
      check(services, order),
    );
  },
};

async function check(services: Services, order: OrderRow): Promise<void> {
  const { db, clock, payments, settings } = services;
  const now = clock.now();
  const ageSec = differenceInSeconds(now, order.triedAt);
  const reported = await payments.resolve(chargeFor(order, settings));
  const abandoned = reported.status === 'unpaid' && ageSec > ABANDONED_AFTER_SEC;
  const payment = abandoned ? ({ status: 'declined' } as const) : reported;
  await recordPayment(services, order, payment);

  const givenUp = payment.status === 'declined' && ageSec > DECLINED_WATCH_SEC;
  await db
    .updateTable('orders')
    .set({ checkAt: givenUp ? null : addSeconds(now, Math.min(ageSec / 4, LONGEST_PAUSE_SEC)) })
    .where('id', '=', order.id)
    .where('checkAt', '=', order.checkAt)
    .execute();
}
