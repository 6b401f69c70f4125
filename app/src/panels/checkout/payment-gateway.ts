import { billingApi } from '@movietv/domain/billing/api';
import { call } from '@/data/call';
import { appAddress, openPaymentPage } from '@/platform/payment-page';

interface Purchase {
  userId: string;
  /** Left out for the pass. */
  titleId?: string;
  shownPrice: number;
  /** The screen to come back to. */
  returnPath: string;
}

export interface PaymentGateway {
  /**
   * Gives the id of the order once the viewer is back, whether or not they paid. Where the app is
   * unloaded meanwhile, as on the web, it starts again at `returnPath` with that id as `order`.
   */
  checkout(purchase: Purchase): Promise<string>;
}

export const paymentGateway: PaymentGateway = {
  async checkout({ returnPath, ...purchase }) {
    const body = { ...purchase, returnUrl: appAddress(returnPath) };
    const { orderId, url } = await call(billingApi.checkout, { body });
    if ((await openPaymentPage(url)) === 'closed') {
      // This only hastens the outcome, which the server also learns by itself.
      await Promise.allSettled([call(billingApi.leaveCheckout, { params: { orderId } })]);
    }
    return orderId;
  },
};
