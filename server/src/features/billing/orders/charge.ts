import type { Settings } from '../../../settings';
import type { Charge } from '../payment-gateway';
import type { OrderRow } from './orders';

export const NOTIFICATION_PATH = '/api/payments/notifications';
export const RETURN_PATH = '/api/payments/return';

export const chargeFor = ({ id, name, amount, kind }: OrderRow, { PUBLIC_URL }: Settings): Charge => ({
  orderId: id,
  name,
  amount,
  wantsBillingKey: kind === 'pass',
  notificationUrl: PUBLIC_URL + NOTIFICATION_PATH,
});
