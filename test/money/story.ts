import { billingApi } from '@movietv/domain/billing/api';
import { giveUpBillingKeys } from '@movietv/server/features/billing/pass/billing-keys';
import { expirePasses } from '@movietv/server/features/billing/pass/expire';
import { unsettledOrders } from '@movietv/server/features/billing/orders/open-order';
import { renewPasses } from '@movietv/server/features/billing/pass/renew';
import { sweepOrders } from '@movietv/server/features/billing/settlement/sweep';
import { expect } from 'vitest';
import { outcomeOf } from '../support/api-test';
import { accessTo, alterPayment, checkout, holdsPass, notify } from '../support/billing';
import { Model } from './model';

const WRONG_AMOUNT = 1;

/**
 * Makes each event happen to two real server processes and to the model. The provider's own
 * notifications are off: word of a payment arrives only when an event delivers it.
 */
export async function beginStory({ servers, films, spies }) {
  const [server] = servers;
  const { payments } = server.standIns;
  const model = new Model(Date.parse('2027-01-31T08:00+09:00'));
  spies.now.mockImplementation(() => new Date(model.now));
  const viewer = await server.signIn();

  const onBoth = (work) => Promise.all(servers.map(work));
  const atProvider = (orderId) => payments.ledger.get(orderId);

  /** Counts back from the newest order with one of these statuses at the provider. */
  function pick(back, ...statuses) {
    const ids = [...model.orders.keys()].filter((id) => statuses.includes(atProvider(id).status));
    return ids.at(-1 - (back % ids.length));
  }

  function tellModel({ orderId, status, amount }) {
    if (status === 'paid') model.hearOfPayment(orderId, amount !== WRONG_AMOUNT);
    if (status === 'refunded') model.hearOfRefund(orderId);
  }

  async function deliver(orderId) {
    tellModel(atProvider(orderId));
    expect(await onBoth((each) => notify(each, orderId))).toEqual([200, 200]);
  }

  /**
   * The server is about to ask after these orders, and will learn of payments that it was never told of.
   * It may take them in any order, so all but one are delivered first.
   */
  async function expectLookup(orders) {
    const [found, ...others] = orders
      .map(({ id }) => atProvider(id))
      .filter(({ status }) => status === 'paid' || status === 'refunded');
    for (const { orderId } of others) await deliver(orderId);
    if (found) tellModel(found);
  }

  async function changeAtProvider(orderId, changes, notified) {
    if (!orderId) return;
    alterPayment(server, orderId, changes);
    if (notified) await deliver(orderId);
  }

  const events = {
    async checkOut({ item, outcome, notified }) {
      await expectLookup(await unsettledOrders(server.db, viewer.id, films[item]?.id));
      payments.next = 'wait';
      const tap = () => checkout(viewer, films[item]);
      if (model.holds(item)) return expect(await outcomeOf(tap())).toBe('already_held');

      const [{ orderId }, second] = await Promise.all([tap(), tap()]);
      expect(second.orderId).toBe(orderId);
      model.checkOut(orderId, item);
      const status = { approve: 'paid', decline: 'declined', wait: 'pending' }[outcome];
      await changeAtProvider(orderId, { status }, notified);
    },

    payLate: ({ back, inFull, notified }) =>
      changeAtProvider(
        pick(back, 'pending', 'declined'),
        { status: 'paid', ...(!inFull && { amount: WRONG_AMOUNT }) },
        notified,
      ),

    refund: ({ back, notified }) => changeAtProvider(pick(back, 'paid'), { status: 'refunded' }, notified),

    notifyAgain: ({ back }) => changeAtProvider(pick(back, 'declined', 'paid', 'refunded'), {}, true),

    async cancel() {
      await viewer.call(billingApi.cancelPass);
      model.renewing = false;
    },

    async resume() {
      expect(await outcomeOf(viewer.call(billingApi.resumePass))).toBe(
        model.holds('pass') ? 'ok' : 'pass_ended',
      );
      if (model.holds('pass')) model.resume();
    },

    jump({ hours }) {
      model.now += hours * 3_600_000;
    },

    async renew({ hoursToEnd, outcome, notified }) {
      model.now = Math.max(model.now, model.passEnd - hoursToEnd * 3_600_000);
      const { renewalIsDue, renewalId } = model;
      const earlier = atProvider(renewalId);
      payments.next = outcome;
      spies.renew.mockClear();
      await onBoth((each) => each.runJob(renewPasses));

      const charges = renewalIsDue && (!earlier || earlier.status === 'declined');
      expect(spies.renew).toHaveBeenCalledTimes(charges ? 1 : 0);
      if (!renewalIsDue) return;
      const orderId = renewalId ?? spies.renew.mock.lastCall[0].orderId;
      model.tryRenewal(orderId, charges && outcome === 'decline');
      if (!charges) tellModel(earlier);
      else if (outcome === 'approve') model.hearOfPayment(orderId, true);
      if (notified) await deliver(orderId);
    },

    async sweep() {
      const due = await server.db
        .selectFrom('orders')
        .where('checkAt', '<=', new Date(model.now))
        .select('id')
        .execute();
      await expectLookup(due);
      for (const job of [sweepOrders, expirePasses, giveUpBillingKeys])
        await onBoth((each) => each.runJob(job));
    },
  };

  async function expectAgreement() {
    expect(await holdsPass(server, viewer)).toBe(model.holds('pass'));
    for (const [item, film] of Object.entries(films)) {
      expect(await accessTo(server, viewer, film)).toBe(model.holds(item) ? 'allowed' : 'purchase_required');
    }
    if (model.holds('pass')) {
      const { state, periodEnd } = await viewer.call(billingApi.pass);
      expect([state !== 'cancelled', Date.parse(periodEnd)]).toEqual([model.renewing, model.passEnd]);
    }

    const orders = await server.db.selectFrom('orders').select(['id', 'status']).execute();
    expect(orders).toHaveLength(model.orders.size);
    for (const { id, status } of orders) {
      const { money } = model.orders.get(id);
      expect({ pending: 'none', declined: 'none', paid: 'kept', refunded: 'returned' }[status]).toBe(money);
      if (money === 'returned') expect(atProvider(id).status).toBe('refunded');
      else expect(spies.refund).not.toHaveBeenCalledWith(id);
    }
  }

  return {
    model,
    async play({ type, ...details }) {
      model.now += 1000;
      await events[type](details);
      await expectAgreement();
    },
    /** Once every notification has arrived, the provider holds exactly the money that bought something. */
    async end() {
      for (const orderId of model.orders.keys()) await deliver(orderId);
      await expectAgreement();
      for (const [id, { money }] of model.orders)
        expect(atProvider(id).status === 'paid').toBe(money === 'kept');
    },
  };
}
