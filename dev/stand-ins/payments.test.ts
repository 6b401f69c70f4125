import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { paymentsStandIn } from './payments';

test('payments and billing keys outlast a restart', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'movietv-ledger-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const start = () => Object.assign(paymentsStandIn(join(folder, 'ledger')), { notifies: false });
  const charge = (orderId) => ({ orderId, name: 'Pass', amount: 9900, wantsBillingKey: orderId === 'FIRST' });

  const before = start();
  await before.startCheckout(charge('FIRST'), '');
  const { billingKey } = await before.resolve(charge('FIRST'));
  before.next = 'wait';
  await before.startCheckout(charge('WAITING'), '');

  const after = start();
  await after.approveWaiting();
  await after.renew(charge('RENEWAL'), billingKey);
  await after.refund('FIRST');
  expect(after.ledger.list().map(({ orderId, status }) => `${orderId} ${status}`)).toEqual([
    'RENEWAL paid',
    'WAITING paid',
    'FIRST refunded',
  ]);
});
