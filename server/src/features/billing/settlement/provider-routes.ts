import { orderParams } from '@movietv/domain/billing/api';
import { ApiError, notFound } from '@movietv/domain/errors';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Http } from '../../../infra/http/http';
import type { Services } from '../../../services';
import { NOTIFICATION_PATH, RETURN_PATH } from '../orders/charge';
import { findOrder } from '../orders/orders';
import { settle } from './settle';

/** Takes the provider's notifications. One only names an order: what became of it is always asked afresh. */
export async function serveNotifications(http: Http, services: Services): Promise<void> {
  const schema = { summary: 'Where the payment provider posts its notifications', security: [] };
  await http.register((scope, _options, registered) => {
    // A signature is over the body as it was sent, so nothing may parse it first.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'string' }, (_request, text, done) => done(null, text));

    scope.post<{ Body?: string }>(NOTIFICATION_PATH, { schema }, async ({ headers, body = '', log }) => {
      const notification = { headers: headers as Record<string, string>, body };
      const { orderId } = await services.payments.readNotification(notification).catch((err: unknown) => {
        log.warn({ err }, 'refused a payment notification');
        throw new ApiError('forbidden');
      });
      const order = orderId && (await findOrder(services.db, orderId));
      if (order) await settle(services, order);
      return { ok: true };
    });
    registered();
  });
}

/** Leads the viewer from the provider's page to the address that was checked and stored at checkout. */
export function serveReturn(http: Http, services: Services): void {
  const schema = {
    summary: 'Where the payment provider sends the viewer back',
    security: [],
    params: orderParams,
    querystring: z.object({}).catchall(z.coerce.string()),
  };
  http
    .withTypeProvider<ZodTypeProvider>()
    .get(`${RETURN_PATH}/:orderId`, { schema }, async (request, reply) => {
      await http.admit(request, 'anyone');
      const order = await findOrder(services.db, request.params.orderId);
      if (!order?.returnUrl) throw notFound();
      await settle(services, order, request.query).catch((err: unknown) =>
        request.log.error({ err }, 'could not settle an order on return'),
      );
      const destination = new URL(order.returnUrl);
      destination.searchParams.set('order', order.id);
      return reply.header('cache-control', 'no-store').redirect(destination.href, 303);
    });
}
