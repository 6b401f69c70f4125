import { EventEmitter, once } from 'node:events';
import { newOrderId } from '@movietv/server/features/billing/orders/orders';
import fastify from 'fastify';
import { areStandIns, given } from './providers';

/** What the server is to a payment provider: the source of orders, and where notifications and viewers arrive. */
export async function startMerchant() {
  const notifications = [];
  const returns = new EventEmitter();
  const http = fastify({ forceCloseConnections: true });
  http.removeAllContentTypeParsers();
  http.addContentTypeParser('*', { parseAs: 'string' }, async (_request, text) => text);
  http.post('/notifications', ({ headers, body }) => notifications.push({ headers, body }));
  http.get('/return/:orderId', ({ params, query }) => {
    returns.emit(params.orderId, { ...query });
    return 'You can close this page.';
  });
  const address = await http.listen({ host: '127.0.0.1', port: Number(given('CONTRACT_PORT', 0)) });
  const origin = given('CONTRACT_PUBLIC_URL', address);

  return {
    notifications,
    close: () => http.close(),
    newCharge: (fields = {}) => ({
      orderId: newOrderId(),
      name: 'MovieTV 시험 결제',
      amount: 1000,
      wantsBillingKey: false,
      notificationUrl: new URL('/notifications', origin).href,
      ...fields,
    }),
    returnUrl: ({ orderId }) => new URL(`/return/${orderId}`, origin).href,
    /** Has the page paid, by a person if it is a real provider's. Gives the query that it returns with. */
    async visit(url, { orderId }) {
      const returned = once(returns, orderId);
      if (areStandIns) await fetch(url);
      else process.stdout.write(`Pay with a test card at ${url}\n`);
      return (await returned)[0];
    },
  };
}
