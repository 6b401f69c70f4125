import { APP_SCHEME, type billingApi } from '@movietv/domain/billing/api';
import type { Result, ValidInput } from '@movietv/domain/endpoint';
import { ApiError } from '@movietv/domain/errors';
import type { Viewer } from '../../../infra/http/viewer';
import type { Services } from '../../../services';
import type { Settings } from '../../../settings';
import { settle } from '../settlement/settle';
import { chargeFor, RETURN_PATH } from './charge';
import { openOrder, unsettledOrders } from './open-order';

type Checkout = typeof billingApi.checkout;

export async function startCheckout(
  services: Services,
  viewer: Viewer,
  { userId, titleId, shownPrice, returnUrl = services.settings.PUBLIC_URL }: ValidInput<Checkout>['body'],
): Promise<Result<Checkout>> {
  const { db, settings, payments } = services;
  if (userId !== viewer.id) throw new ApiError('forbidden');
  if (!leadsToApp(new URL(returnUrl), settings)) {
    throw new ApiError('invalid_input', { fields: { returnUrl: 'Not an address of this app' } });
  }

  // An earlier attempt may have been paid without word of it reaching us.
  for (const earlier of await unsettledOrders(db, userId, titleId)) {
    await settle(services, earlier).catch(unavailable);
  }

  const order = await openOrder(services, viewer, { titleId, shownPrice, returnUrl });
  const { url } = await payments
    .startCheckout(chargeFor(order, settings), `${settings.PUBLIC_URL}${RETURN_PATH}/${order.id}`)
    .catch(unavailable);
  return { orderId: order.id, amount: order.amount, url };
}

const leadsToApp = ({ protocol, host }: URL, { PUBLIC_URL, APP_ORIGINS }: Settings): boolean =>
  protocol === APP_SCHEME || [PUBLIC_URL, ...APP_ORIGINS].includes(`${protocol}//${host}`);

function unavailable(cause: unknown): never {
  throw new ApiError('payments_unavailable', {}, { cause });
}
