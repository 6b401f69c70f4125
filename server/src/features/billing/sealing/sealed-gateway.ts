import type { Database } from '../../../infra/database';
import type { Settings } from '../../../settings';
import type { Payment, PaymentGateway } from '../payment-gateway';
import { unwrap, wrap } from './key-wrap';
import { loadSealingKey } from './sealing-key';

/** The gateway as the server uses it: billing keys are sealed as they come, and opened only as they go back. */
export async function withSealedKeys(
  gateway: PaymentGateway,
  db: Database,
  settings: Settings,
): Promise<PaymentGateway> {
  const sealingKey = await loadSealingKey(db, settings);
  const open = (sealed: string): string => unwrap(sealingKey, Buffer.from(sealed, 'base64')).toString();
  const seal = (payment: Payment): Payment =>
    'billingKey' in payment && payment.billingKey
      ? { ...payment, billingKey: wrap(sealingKey, Buffer.from(payment.billingKey)).toString('base64') }
      : payment;

  return {
    startCheckout: (...call) => gateway.startCheckout(...call),
    readNotification: (notification) => gateway.readNotification(notification),
    resolve: async (...call) => seal(await gateway.resolve(...call)),
    renew: async (charge, sealed) => seal(await gateway.renew(charge, open(sealed))),
    stopRenewal: (sealed) => gateway.stopRenewal(open(sealed)),
    refund: (orderId) => gateway.refund(orderId),
  };
}
