import { billingApi } from '@movietv/domain/billing/api';
import { DAY_SEC, HOUR_SEC } from '@movietv/domain/time';
import { expect, vi } from 'vitest';
import { signNotification } from '../../../../../dev/stand-ins/payment-notifications';
import { ownServer, test } from '../../../../../test/support/api-test';
import {
  accessTo,
  alterPayment,
  checkout,
  holdsPass,
  insertNewRelease,
  notify,
  postNotification,
  statusOf,
  waitingOrder,
} from '../../../../../test/support/billing';
import { accessEnded } from '../../auth/access-ended';
import { RETURN_PATH } from '../orders/charge';
import { findOrder, removeOldOrders } from '../orders/orders';
import { giveUpBillingKeys } from '../pass/billing-keys';
import { sweepOrders } from './sweep';

const atProvider = ({ standIns }, orderId) => standIns.payments.ledger.get(orderId);

function pay(server, orderId, changes = {}) {
  alterPayment(server, orderId, { status: 'paid', ...changes });
  return notify(server, orderId);
}

test('an unsigned or altered notification grants nothing', async ({ server }) => {
  const viewer = await server.signIn();
  const orderId = await waitingOrder(server, viewer);
  alterPayment(server, orderId, { status: 'paid' });
  const { body } = signNotification(orderId);

  for (const headers of [{ 'content-type': 'application/json' }, signNotification('OTHER').headers]) {
    expect(await postNotification(server, { headers, body })).toBe(403);
  }
  expect(await postNotification(server, {})).toBe(403);
  expect(await holdsPass(server, viewer)).toBe(false);

  expect(await notify(server, orderId)).toBe(200);
  expect(await holdsPass(server, viewer)).toBe(true);
});

test('a signed notification grants nothing that the provider has not been paid for', async ({ server }) => {
  const viewer = await server.signIn();
  expect(await notify(server, await waitingOrder(server, viewer))).toBe(200);
  expect(await notify(server, 'UNKNOWN')).toBe(200);
  expect(await holdsPass(server, viewer)).toBe(false);
});

test.for([9990, 10_010])(
  'a payment of %i for 10,000 grants nothing and is refunded',
  async (amount, { server }) => {
    const [viewer, film] = [await server.signIn(), await insertNewRelease(server)];
    const orderId = await waitingOrder(server, viewer, film);
    await pay(server, orderId, { amount });

    expect(await accessTo(server, viewer, film)).toBe('purchase_required');
    expect(await statusOf(viewer, orderId)).toBe('refunded');
    expect(atProvider(server, orderId).status).toBe('refunded');
  },
);

test('a declined order that is paid after its successor is refunded, and takes nothing away', async ({
  server,
}) => {
  const viewer = await server.signIn();
  server.standIns.payments.next = 'decline';
  const [first, second] = [await checkout(viewer), await checkout(viewer)];
  await pay(server, first.orderId);
  await server.runJob(giveUpBillingKeys);

  expect(atProvider(server, first.orderId)).toMatchObject({ status: 'refunded', keyGivenUp: true });
  expect(atProvider(server, second.orderId).keyGivenUp).toBeUndefined();
  expect(await holdsPass(server, viewer)).toBe(true);
});

test.for(
  Object.entries({
    'a deleted film': (db, _viewer, film) => db.deleteFrom('titles').where('id', '=', film.id),
    'a withdrawn film': (db, _viewer, film) =>
      db.updateTable('titles').set({ withdrawn: true }).where('id', '=', film.id),
    'a film whose video was deleted': (db, _viewer, film) =>
      db.deleteFrom('episodes').where('titleId', '=', film.id),
    'a deleted account': (db, viewer) => db.deleteFrom('users').where('id', '=', viewer.id),
    'an account that is being deleted': (db, viewer) =>
      db.insertInto('deletionRequests').values({ userId: viewer.id, requestedAt: new Date() }),
  }),
)('a payment for %s is refunded', async ([, remove], { server }) => {
  const [viewer, film] = [await server.signIn(), await insertNewRelease(server)];
  await waitingOrder(server, viewer);
  const orderId = await waitingOrder(server, viewer, film);
  await remove(server.db, viewer, film).execute();
  await pay(server, orderId);

  expect(atProvider(server, orderId).status).toBe('refunded');
  expect(await accessTo(server, viewer, film)).not.toBe('allowed');
  expect(await holdsPass(server, viewer)).toBe(false);
});

test('a refund at the provider ends access on every process, and the film can be bought again', async ({
  server,
}) => {
  const [viewer, film] = [await server.signIn(), await insertNewRelease(server)];
  const heard = vi.fn();
  server.services.bus.subscribe(accessEnded, heard);
  await server.standIns.payments.refund((await checkout(viewer, film)).orderId);

  expect(await accessTo(server, viewer, film)).toBe('purchase_required');
  await vi.waitFor(() => expect(heard).toHaveBeenCalledWith({ userId: viewer.id }), 10_000);
  await checkout(viewer, film);
  expect(await accessTo(server, viewer, film)).toBe('allowed');
});

test('a billing key that comes only with the return, after the notification, is kept', async ({ server }) => {
  const viewer = await server.signIn();
  vi.spyOn(server.standIns.payments, 'resolve').mockResolvedValueOnce({ status: 'paid', amount: 9900 });
  const { url } = await checkout(viewer);
  const keys = server.db.selectFrom('billingKeys').where('userId', '=', viewer.id).select('key');
  expect(await keys.execute()).toHaveLength(0);

  await server.http.inject(url);
  expect(await keys.execute()).toHaveLength(1);
});

test('the sweep settles an order whose notification never came', async ({ server }) => {
  const viewer = await server.signIn();
  const orderId = await waitingOrder(server, viewer);
  server.clock.advance(5 * DAY_SEC);
  await server.runJob(sweepOrders);
  expect(await viewer.call(billingApi.pass)).toMatchObject({ state: 'none', pendingOrderId: orderId });

  alterPayment(server, orderId, { status: 'paid' });
  server.clock.advance(6 * HOUR_SEC);
  await server.runJob(sweepOrders);
  expect(await viewer.call(billingApi.pass)).toMatchObject({ state: 'renewing', pendingOrderId: null });
});

test('the sweep finishes a refund that failed', async ({ server }) => {
  const viewer = await server.signIn();
  const orderId = await waitingOrder(server, viewer);
  vi.spyOn(server.standIns.payments, 'refund').mockRejectedValueOnce(new Error('down'));
  expect(await pay(server, orderId, { amount: 1 })).toBe(500);
  expect(await statusOf(viewer, orderId)).toBe('refunding');

  await server.runJob(sweepOrders);
  expect(await statusOf(viewer, orderId)).toBe('refunded');
  expect(atProvider(server, orderId).status).toBe('refunded');
});

test('the sweep closes an order that was walked away from, and in time stops asking', async ({ server }) => {
  vi.spyOn(server.standIns.payments, 'startCheckout').mockResolvedValueOnce({ url: server.origin });
  const { orderId } = await checkout(await server.signIn());
  const sweepAfter = async (seconds) => {
    server.clock.advance(seconds);
    await server.runJob(sweepOrders);
    return findOrder(server.db, orderId);
  };

  expect(await sweepAfter(HOUR_SEC / 2)).toMatchObject({ status: 'pending' });
  expect(await sweepAfter(HOUR_SEC)).toMatchObject({ status: 'declined', checkAt: expect.any(Date) });
  expect(await sweepAfter(3 * DAY_SEC)).toMatchObject({ status: 'declined', checkAt: null });
});

test('a deleted account leaves no billing key, and orders that go after five years', async ({ server }) => {
  const viewer = await server.signIn();
  const { orderId } = await checkout(viewer);
  await server.db.deleteFrom('users').where('id', '=', viewer.id).execute();
  await server.runJob(giveUpBillingKeys);
  await notify(server, orderId);

  expect(atProvider(server, orderId)).toMatchObject({ status: 'paid', keyGivenUp: true });
  expect(await server.db.selectFrom('billingKeys').where('userId', 'is', null).selectAll().execute()).toEqual(
    [],
  );

  server.clock.advance(5 * 365 * DAY_SEC);
  await server.runJob(removeOldOrders);
  expect(await findOrder(server.db, orderId)).toMatchObject({ userId: null, amount: 9900 });
  server.clock.advance(3 * DAY_SEC);
  await server.runJob(removeOldOrders);
  expect(await findOrder(server.db, orderId)).toBeUndefined();
});

test('a return address that is opened over and over stops reaching the provider', async () => {
  const server = await ownServer({ env: { REQUESTS_PER_ADDRESS: '1' } });
  const orderId = await waitingOrder(server, await server.signIn());
  const comeBack = async () => (await server.http.inject(`${RETURN_PATH}/${orderId}`)).statusCode;

  expect([await comeBack(), await comeBack()]).toEqual([303, 429]);
});
