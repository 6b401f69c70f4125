import { billingApi } from '@movietv/domain/billing/api';
import { expect, vi } from 'vitest';
import { outcomeOf, ownServer, test } from '../../../../../test/support/api-test';
import {
  accessTo,
  alterPayment,
  checkout,
  holdsPass,
  insertNewRelease,
  ordersOf,
  statusOf,
  waitingOrder,
} from '../../../../../test/support/billing';
import { outcomeBetween } from '../../../../../test/support/locks';
import { insertTitle } from '../../../../../test/support/rows';
import { openOrder } from './open-order';

const entitlementsOf = ({ db }, viewer) =>
  db.selectFrom('entitlements').where('userId', '=', viewer.id).select(['type', 'status']).execute();

test('the pass opens the catalogue but no new release, which opens once it is bought', async ({ server }) => {
  const [viewer, movie, film] = [
    await server.signIn(),
    await insertTitle(server),
    await insertNewRelease(server),
  ];
  expect(await accessTo(server, viewer, movie)).toBe('pass_required');

  await checkout(viewer);
  expect(await accessTo(server, viewer, movie)).toBe('allowed');
  expect(await accessTo(server, viewer, film)).toBe('purchase_required');

  await checkout(viewer, film);
  expect(await accessTo(server, viewer, film)).toBe('allowed');
  expect(await ordersOf(viewer)).toMatchObject([
    { kind: 'film', name: 'Harbor Lights', amount: 10_000, status: 'paid' },
    { kind: 'pass', name: 'MovieTV Pass', amount: 9900, status: 'paid' },
  ]);
});

test('parallel taps make one order, and what is held cannot be paid for again', async ({ server }) => {
  const viewer = await server.signIn();
  for (const item of [undefined, await insertNewRelease(server)]) {
    await Promise.all(Array.from({ length: 8 }, () => outcomeOf(checkout(viewer, item))));
    expect(await outcomeOf(checkout(viewer, item))).toBe('already_held');
  }
  expect(await ordersOf(viewer)).toMatchObject([{ status: 'paid' }, { status: 'paid' }]);
});

test('a declined order leaves the entitlement pending, and the next try is recorded too', async ({
  server,
}) => {
  const viewer = await server.signIn();
  server.standIns.payments.next = 'decline';
  await checkout(viewer);
  expect(await entitlementsOf(server, viewer)).toEqual([{ type: 'pass', status: 'pending' }]);
  expect(await holdsPass(server, viewer)).toBe(false);

  await checkout(viewer);
  expect(await entitlementsOf(server, viewer)).toEqual([{ type: 'pass', status: 'active' }]);
  expect(await ordersOf(viewer)).toMatchObject([{ status: 'paid' }, { status: 'declined' }]);
});

test.for(['wait', 'decline'])(
  'trying again after a %s finds a payment whose notification was lost',
  async (outcome, { server }) => {
    const viewer = await server.signIn();
    server.standIns.payments.next = outcome;
    const { orderId } = await checkout(viewer);
    alterPayment(server, orderId, { status: 'paid' });

    expect(await outcomeOf(checkout(viewer))).toBe('already_held');
    expect(await ordersOf(viewer)).toMatchObject([{ id: orderId, status: 'paid' }]);
  },
);

test('the server fixes the price, and refuses when it is not the one shown', async ({ server }) => {
  const member = await server.signIn({ membershipNo: 'PRICE1' });
  const film = await insertNewRelease(server, { price: 9990 });
  const ineligible = await insertNewRelease(server, { discountEligible: false });

  await expect(checkout(member, film, { shownPrice: 10 })).rejects.toMatchObject({
    code: 'price_changed',
    details: { price: 5990 },
  });
  expect(await ordersOf(member)).toEqual([]);
  expect(await checkout(member, film, { shownPrice: 5990 })).toMatchObject({ amount: 5990 });
  expect(await checkout(member, ineligible)).toMatchObject({ amount: 10_000 });
});

test('only a new release that viewers can see is for sale', async ({ server }) => {
  const viewer = await server.signIn();
  expect(await outcomeOf(checkout(viewer, await insertTitle(server, { price: 5000 })))).toBe('not_for_sale');
  for (const hidden of [{ published: false }, { withdrawn: true }, { episodes: 0 }]) {
    expect(await outcomeOf(checkout(viewer, await insertNewRelease(server, hidden)))).toBe('not_found');
  }
});

test('a viewer can neither check out for another nor reach their orders', async ({ server }) => {
  const [viewer, other] = [await server.signIn(), await server.signIn()];
  expect(await outcomeOf(checkout(viewer, undefined, { userId: other.id }))).toBe('forbidden');

  const { orderId } = await checkout(other);
  expect(await outcomeOf(statusOf(viewer, orderId))).toBe('not_found');
  expect(await outcomeOf(viewer.call(billingApi.leaveCheckout, { params: { orderId } }))).toBe('not_found');
  expect(await ordersOf(viewer)).toEqual([]);
});

test('the return settles the order and leads into the app, and nowhere else', async ({ server }) => {
  const viewer = await server.signIn();
  const elsewhere = [
    'https://example.com/',
    `${server.origin}@example.com/`,
    `blob:${server.origin}/1`,
    'javascript:void(0)',
  ];
  for (const returnUrl of elsewhere) {
    expect(await outcomeOf(checkout(viewer, undefined, { returnUrl })), returnUrl).toBe('invalid_input');
  }

  server.standIns.payments.next = 'wait';
  const { orderId, url } = await checkout(viewer, undefined, { returnUrl: 'movietv://pass?next=%2Fmy' });
  alterPayment(server, orderId, { status: 'paid' });
  const resolve = vi.spyOn(server.standIns.payments, 'resolve');
  const { headers } = await server.http.inject(`${url}?paymentKey=abc`);

  expect(headers.location).toBe(`movietv://pass?next=%2Fmy&order=${orderId}`);
  expect(resolve).toHaveBeenLastCalledWith(expect.objectContaining({ amount: 9900 }), { paymentKey: 'abc' });
  expect(await holdsPass(server, viewer)).toBe(true);
});

test('a provider that is down gets a clear refusal, and the next try uses the same order', async ({
  server,
}) => {
  const viewer = await server.signIn();
  vi.spyOn(server.standIns.payments, 'startCheckout').mockRejectedValueOnce(new Error('down'));
  expect(await outcomeOf(checkout(viewer))).toBe('payments_unavailable');

  await checkout(viewer);
  expect(await ordersOf(viewer)).toMatchObject([{ status: 'paid' }]);
});

test('closing the page before paying declines the order', async ({ server }) => {
  const viewer = await server.signIn();
  vi.spyOn(server.standIns.payments, 'startCheckout').mockResolvedValueOnce({ url: server.origin });
  const { orderId } = await checkout(viewer);
  await viewer.call(billingApi.leaveCheckout, { params: { orderId } });
  expect(await statusOf(viewer, orderId)).toBe('declined');
});

test('the history pages through every order once', async ({ server }) => {
  const viewer = await server.signIn();
  const now = server.clock.now();
  const order = { userId: viewer.id, kind: 'pass', name: 'Pass', amount: 100, createdAt: now, triedAt: now };
  const ids = Array.from({ length: 35 }, (_, index) => `HISTORY${99 - index}`);
  await server.db
    .insertInto('orders')
    .values(ids.map((id) => ({ ...order, id })))
    .execute();

  const first = await viewer.call(billingApi.orders, { query: {} });
  const second = await viewer.call(billingApi.orders, { query: { cursor: first.next } });
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
  expect(second.next).toBeNull();
});

test('a new subscriber pays for the plan as the editor last set it', async () => {
  const server = await ownServer();
  const [editor, viewer] = [await server.signIn({ role: 'editor' }), await server.signIn()];
  const was = await editor.call(billingApi.plan);
  await editor.call(billingApi.savePlan, { body: { name: ' 프리미엄 ', price: 12_900, was } });

  expect(await outcomeOf(checkout(viewer, undefined, { shownPrice: 9900 }))).toBe('price_changed');
  await checkout(viewer, undefined, { shownPrice: 12_900 });
  expect(await ordersOf(viewer)).toMatchObject([{ name: '프리미엄', amount: 12_900 }]);
  expect(await editor.call(billingApi.plan)).toEqual({ name: '프리미엄', price: 12_900, holders: 1 });
});

test('a second try at a film that is being deleted does not deadlock', async ({ server }) => {
  const [viewer, film] = [await server.signIn(), await insertNewRelease(server)];
  await waitingOrder(server, viewer, film);
  const outcome = await outcomeBetween(server, {
    first: (db) =>
      db
        .selectFrom('titles')
        .innerJoin('entitlements', 'titleId', 'titles.id')
        .where('titleId', '=', film.id)
        .select('titleId')
        .forUpdate(),
    request: () => openOrder(server.services, viewer, { titleId: film.id, returnUrl: server.origin }),
    last: (db) => db.deleteFrom('titles').where('id', '=', film.id),
  });
  expect(outcome).toBe('not_found');
});
