import type { Charge, Payment, PaymentGateway } from '@movietv/server/features/billing/payment-gateway';
import { paymentLedger, type LedgerEntry, type PaymentLedger } from './payment-ledger';
import { readNotification, signNotification } from './payment-notifications';

export const OUTCOMES = ['approve', 'decline', 'wait'] as const;
export type Outcome = (typeof OUTCOMES)[number];

const STATUS_AFTER = { approve: 'paid', decline: 'declined', wait: 'pending' } as const;
const KEY_PREFIX = 'billing-key-';

export interface PaymentsStandIn extends PaymentGateway {
  readonly ledger: PaymentLedger;
  /** What becomes of the next checkout or renewal. After that one it is `approve` again. */
  next: Outcome;
  /** While false, notifications are lost on their way. */
  notifies: boolean;
  /** Lets every waiting payment through. */
  approveWaiting(): Promise<void>;
}

/** A provider with no page of its own: it decides at once, notifies the server, and sends the viewer back. */
export function paymentsStandIn(ledgerFile?: string): PaymentsStandIn {
  const ledger = paymentLedger(ledgerFile);

  async function announce(entry: LedgerEntry): Promise<void> {
    ledger.write(entry);
    if (!standIn.notifies) return;
    // As with a real provider, a notification that cannot be delivered does not undo the payment.
    await fetch(entry.notificationUrl, { method: 'POST', ...signNotification(entry.orderId) })
      .then((response) => response.text())
      .catch(() => undefined);
  }

  async function attempt(charge: Charge): Promise<void> {
    if ('amount' in paymentFor(charge)) return;
    const status = STATUS_AFTER[standIn.next];
    standIn.next = 'approve';
    await announce({ ...charge, status });
  }

  function paymentFor({ orderId }: Charge): Payment {
    const entry = ledger.get(orderId);
    if (!entry) return { status: 'unpaid' };
    const { status, amount, wantsBillingKey } = entry;
    if (status === 'pending' || status === 'declined') return { status };
    return {
      status,
      amount,
      ...(wantsBillingKey && !entry.keyGivenUp && { billingKey: KEY_PREFIX + orderId }),
    };
  }

  const issuerOf = (billingKey: string): LedgerEntry | undefined =>
    ledger.get(billingKey.slice(KEY_PREFIX.length));

  const standIn: PaymentsStandIn = {
    ledger,
    next: 'approve',
    notifies: true,
    readNotification,
    resolve: (charge) => Promise.resolve(paymentFor(charge)),
    async startCheckout(charge, returnUrl) {
      if (paymentFor(charge).status !== 'pending') await attempt(charge);
      return { url: returnUrl };
    },
    async renew(charge, billingKey) {
      if (!billingKey.startsWith(KEY_PREFIX) || issuerOf(billingKey)?.keyGivenUp)
        return { status: 'declined' };
      await attempt(charge);
      return paymentFor(charge);
    },
    stopRenewal(billingKey) {
      const issuer = issuerOf(billingKey);
      if (issuer) ledger.write({ ...issuer, keyGivenUp: true });
      return Promise.resolve();
    },
    async refund(orderId) {
      const entry = ledger.get(orderId);
      if (entry?.status === 'paid') await announce({ ...entry, status: 'refunded' });
    },
    async approveWaiting() {
      const waiting = ledger.list().filter(({ status }) => status === 'pending');
      await Promise.all(waiting.map((entry) => announce({ ...entry, status: 'paid' })));
    },
  };
  return standIn;
}
