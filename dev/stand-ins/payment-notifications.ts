import { randomBytes, randomUUID } from 'node:crypto';
import type { Notification } from '@movietv/server/features/billing/payment-gateway';
import { Webhook } from 'standardwebhooks';

const webhook = new Webhook(randomBytes(32).toString('base64'));

export function signNotification(orderId: string): Notification {
  const [id, sentAt, body] = [randomUUID(), new Date(), JSON.stringify({ orderId })];
  const headers = {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(+sentAt / 1000)),
    'webhook-signature': webhook.sign(id, sentAt, body),
  };
  return { headers, body };
}

export const readNotification = ({ headers, body }: Notification): Promise<{ orderId: string }> =>
  new Promise((resolve) => resolve(webhook.verify(body, headers) as { orderId: string }));
