import { orderParams } from '@movietv/domain/billing/api';
import type { Http } from '@movietv/server/infra/http/http';
import { z } from 'zod';
import { OUTCOMES, type Outcome, type PaymentsStandIn } from './payments';

/** What an operator would do on the provider's own dashboard. */
export function servePaymentControls(http: Http, payments: PaymentsStandIn): void {
  const state = (): object => ({ next: payments.next, payments: payments.ledger.list() });

  http.get('/dev/payments', { schema: { hide: true } }, state);

  http.post<{ Body: { outcome: Outcome } }>(
    '/dev/payments/next',
    { schema: { hide: true, body: z.object({ outcome: z.enum(OUTCOMES) }) } },
    ({ body }) => {
      payments.next = body.outcome;
      return state();
    },
  );

  http.post('/dev/payments/approve-waiting', { schema: { hide: true } }, () =>
    payments.approveWaiting().then(state),
  );

  http.post<{ Params: { orderId: string } }>(
    '/dev/payments/:orderId/refund',
    { schema: { hide: true, params: orderParams } },
    ({ params }) => payments.refund(params.orderId).then(state),
  );
}
