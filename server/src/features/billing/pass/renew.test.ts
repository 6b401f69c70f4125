import { billingApi } from '@movietv/domain/billing/api';
import { addHours } from 'date-fns/addHours';
import { expect, test, vi } from 'vitest';
import { outcomeOf, ownServer } from '../../../../../test/support/api-test';
import { checkout, holdsPass, ordersOf } from '../../../../../test/support/billing';
import { sweepOrders } from '../settlement/sweep';
import { giveUpBillingKeys } from './billing-keys';
import { expirePasses } from './expire';
import { renewPasses } from './renew';

const changed = { SIGNING_SECRET: 'Zb7nQ2xW9cE4vR6tY1uI3oP5aS8dF0gHjKlM' };

/** A pass begun at 08:00 on 31 January in Seoul, when it was still the 30th in UTC. */
async function subscribe() {
  const server = await ownServer();
  server.clock.set('2027-01-31T08:00+09:00');
  const viewer = await server.signIn();
  const { orderId } = await checkout(viewer);
  const { payments } = server.standIns;
  const load = () => viewer.call(billingApi.pass);
  return {
    server,
    viewer,
    payments,
    orderId,
    charges: vi.spyOn(payments, 'renew'),
    async standing() {
      const { state, periodEnd } = await load();
      return `${state} ${new Date(periodEnd).toLocaleDateString('sv', { timeZone: 'Asia/Seoul' })}`;
    },
    async moveTo(hoursAfterEnd) {
      server.clock.set(addHours((await load()).periodEnd, hoursAfterEnd));
    },
    async renewAt(hoursAfterEnd) {
      await this.moveTo(hoursAfterEnd);
      await server.runJob(renewPasses);
    },
  };
}

test('a pass begun on 31 January renews on the last day of February, then on 31 March', async () => {
  const pass = await subscribe();
  await pass.renewAt(-25);
  expect(await pass.standing()).toBe('renewing 2027-02-28');
  await pass.renewAt(-24);
  expect(await pass.standing()).toBe('renewing 2027-03-31');
  await pass.renewAt(-1);
  expect(await pass.standing()).toBe('renewing 2027-04-30');
  expect(pass.charges).toHaveBeenCalledTimes(2);
});

test('the billing key is stored sealed, and renews on old and new processes while the secret changes', async () => {
  const pass = await subscribe();
  const { server } = pass;
  await expect(server.startSibling({ env: changed })).rejects.toThrow('FORMER_SIGNING_SECRET');
  await server.startSibling({
    env: { ...changed, FORMER_SIGNING_SECRET: server.services.settings.SIGNING_SECRET },
  });

  for (const worker of [server, await server.startSibling({ env: changed })]) {
    await pass.moveTo(-1);
    await worker.runJob(renewPasses);
  }
  expect(await pass.standing()).toBe('renewing 2027-04-30');
  const { key } = await server.db.selectFrom('billingKeys').select('key').executeTakeFirst();
  expect(key + atob(key)).not.toContain(pass.charges.mock.lastCall[1]);
});

test('with its secret lost and its keys cleared, the service starts, and a pass ends with its period', async () => {
  const pass = await subscribe();
  await pass.server.services.pool.query('truncate billing_keys, sealing_key');
  const restarted = await pass.server.startSibling({ env: changed });
  for (const hoursAfterEnd of [-1, 1]) {
    expect(await holdsPass(pass.server, pass.viewer)).toBe(true);
    await pass.moveTo(hoursAfterEnd);
    for (const job of [renewPasses, expirePasses]) await restarted.runJob(job);
  }

  expect(pass.charges).not.toHaveBeenCalled();
  expect(await pass.standing()).toBe('lapsed 2027-02-28');
});

test('two workers renewing together charge once', async () => {
  const pass = await subscribe();
  const workers = [pass.server, await pass.server.startSibling()];
  await pass.moveTo(-23);
  await Promise.all([...workers, ...workers].map((worker) => worker.runJob(renewPasses)));

  expect(pass.charges).toHaveBeenCalledOnce();
  expect(await pass.standing()).toBe('renewing 2027-03-31');
});

test.each([renewPasses, sweepOrders])(
  'after a worker dies just after charging, $name charges nothing more',
  async (job) => {
    const pass = await subscribe();
    await pass.moveTo(-23);
    await new Promise((died) => {
      pass.charges.mockImplementationOnce((charge) => {
        pass.payments.ledger.write({ ...charge, status: 'paid' });
        died();
        return new Promise(() => {});
      });
      void pass.server.runJob(renewPasses);
    });
    expect(await pass.standing()).toBe('renewing 2027-02-28');

    await pass.moveTo(-18);
    await (await pass.server.startSibling()).runJob(job);
    expect(pass.charges).toHaveBeenCalledOnce();
    expect(await pass.standing()).toBe('renewing 2027-03-31');
  },
);

test('a cancelled pass plays to its end and is not charged, and then its billing key is given up', async () => {
  const pass = await subscribe();
  await pass.viewer.call(billingApi.cancelPass);
  await pass.renewAt(-1);
  expect(await holdsPass(pass.server, pass.viewer)).toBe(true);

  await pass.renewAt(0);
  expect(await holdsPass(pass.server, pass.viewer)).toBe(false);
  expect(await outcomeOf(pass.viewer.call(billingApi.resumePass))).toBe('pass_ended');
  expect(pass.charges).not.toHaveBeenCalled();

  for (const job of [expirePasses, giveUpBillingKeys]) await pass.server.runJob(job);
  expect(await pass.server.db.selectFrom('entitlements').select('status').execute()).toEqual([
    { status: 'expired' },
  ]);
  expect(pass.payments.ledger.get(pass.orderId).keyGivenUp).toBe(true);
  expect(await pass.standing()).toBe('none 2027-02-28');
});

test('a declined renewal is told, and tried again hours later under the same order', async () => {
  const pass = await subscribe();
  pass.payments.next = 'decline';
  await pass.renewAt(-23);
  await pass.renewAt(-22);
  expect(await pass.standing()).toBe('renewal_failed 2027-02-28');

  await pass.renewAt(-18);
  expect(await pass.standing()).toBe('renewing 2027-03-31');
  expect(await ordersOf(pass.viewer)).toMatchObject([{ kind: 'renewal', status: 'paid' }, { kind: 'pass' }]);
});

test('a pass that could not be renewed lapses, and subscribing again begins a new month', async () => {
  const pass = await subscribe();
  pass.payments.next = 'decline';
  await pass.renewAt(-1);
  await pass.renewAt(48);
  await pass.server.runJob(expirePasses);
  expect(await pass.standing()).toBe('lapsed 2027-02-28');

  await checkout(pass.viewer);
  await pass.server.runJob(giveUpBillingKeys);
  expect(await pass.standing()).toBe('renewing 2027-04-02');
  await pass.renewAt(-1);
  expect(await pass.standing()).toBe('renewing 2027-05-02');
});

test('a renewal that lands after cancelling is refunded, and undoing the cancellation renews afresh', async () => {
  const pass = await subscribe();
  pass.payments.next = 'wait';
  await pass.renewAt(-23);
  await pass.viewer.call(billingApi.cancelPass);
  await pass.payments.approveWaiting();
  expect(await pass.standing()).toBe('cancelled 2027-02-28');

  await pass.viewer.call(billingApi.resumePass);
  await pass.renewAt(-22);
  expect(await pass.standing()).toBe('renewing 2027-03-31');
  expect((await ordersOf(pass.viewer)).map(({ status }) => status)).toEqual(['paid', 'refunded', 'paid']);
});

test('a renewal follows the price of the plan down, and never above what was agreed', async () => {
  const pass = await subscribe();
  for (const price of [7900, 14_900]) {
    await pass.server.db.updateTable('plan').set({ price }).execute();
    await pass.renewAt(-1);
  }
  expect(pass.charges.mock.calls.map(([{ amount }]) => amount)).toEqual([7900, 9900]);
});
