import { afterAll, expect, test, vi } from 'vitest';
import { startMerchant } from './merchant';
import { providers } from './providers';

// A person needs time to pay.
vi.setConfig({ testTimeout: 600_000 });

const { payments } = providers;
const merchant = await startMerchant();
afterAll(merchant.close);

const PAID = { status: 'paid', amount: 1000 };

async function pay(charge) {
  const { url } = await payments.startCheckout(charge, merchant.returnUrl(charge));
  return merchant.visit(url, charge);
}

const orderNamedBy = (notification) =>
  payments.readNotification(notification).then(
    ({ orderId }) => orderId,
    () => null,
  );

test('an order that the provider never saw is unpaid, whatever a return claims', async () => {
  const charge = merchant.newCharge();
  expect(await payments.resolve(charge)).toEqual({ status: 'unpaid' });

  const claims = { orderId: charge.orderId, paymentId: charge.orderId, amount: '1000', status: 'paid' };
  expect((await payments.resolve(charge, claims)).status).toBeOneOf(['unpaid', 'declined']);
});

test('a request that is no notification names no order', async () => {
  for (const body of ['', '{}', 'paid']) expect(await orderNamedBy({ headers: {}, body })).toBeNull();
});

test('a film is paid for, notified and refunded, and each step can be repeated', async () => {
  const charge = merchant.newCharge();
  await payments.startCheckout(charge, merchant.returnUrl(charge));
  const returned = await pay(charge);

  const answers = await Promise.all([payments.resolve(charge, returned), payments.resolve(charge, returned)]);
  expect(answers).toContainEqual(PAID);
  expect(await payments.resolve({ ...charge, amount: 5000 }), 'the amount really taken').toEqual(PAID);
  await expect
    .poll(() => Promise.all(merchant.notifications.map(orderNamedBy)), { timeout: 60_000 })
    .toContain(charge.orderId);

  await payments.refund(charge.orderId);
  await payments.refund(charge.orderId);
  expect(await payments.resolve(charge, returned)).toMatchObject({ status: 'refunded' });
});

test('a pass yields a billing key, which pays an order once, and none after it is given up', async () => {
  const first = merchant.newCharge({ wantsBillingKey: true });
  const { billingKey, ...payment } = await payments.resolve(first, await pay(first));
  expect([payment, billingKey]).toEqual([PAID, expect.any(String)]);

  const renewal = merchant.newCharge();
  expect(await payments.renew(renewal, billingKey)).toMatchObject(PAID);
  expect(await payments.renew({ ...renewal, amount: 2000 }, billingKey)).toMatchObject(PAID);
  expect(await payments.resolve(renewal)).toMatchObject(PAID);

  await payments.stopRenewal(billingKey);
  await payments.stopRenewal(billingKey);
  expect(await payments.renew(merchant.newCharge(), billingKey)).toEqual({ status: 'declined' });
  for (const { orderId } of [first, renewal]) await payments.refund(orderId);
});
