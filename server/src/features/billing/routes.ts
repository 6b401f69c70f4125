import { billingApi } from '@movietv/domain/billing/api';
import { serve } from '../../infra/http/serve';
import type { Feature } from '../../services';
import { updateUser } from '../auth/users';
import { loadFilmOffer } from './film-offer';
import { saveMembership } from './membership';
import { startCheckout } from './orders/checkout';
import { listOrders, loadOwnOrder, removeOldOrders } from './orders/orders';
import { giveUpBillingKeys } from './pass/billing-keys';
import { expirePasses } from './pass/expire';
import { cancelPass, loadPass, resumePass } from './pass/pass';
import { countHolders, loadPlan, savePlan } from './pass/plan';
import { renewPasses } from './pass/renew';
import { serveNotifications, serveReturn } from './settlement/provider-routes';
import { settle } from './settlement/settle';
import { sweepOrders } from './settlement/sweep';

export const billing: Feature = {
  jobs: [renewPasses, expirePasses, sweepOrders, giveUpBillingKeys, removeOldOrders],
  async routes(http, services) {
    const { db, clock } = services;

    serve(http, billingApi.pass, ({ viewer }) => loadPass(db, viewer.id, clock.now()));
    serve(http, billingApi.cancelPass, ({ viewer }) => cancelPass(db, viewer.id, clock.now()));
    serve(http, billingApi.resumePass, ({ viewer }) => resumePass(db, viewer.id, clock.now()));

    serve(http, billingApi.filmOffer, ({ viewer, params }) => loadFilmOffer(db, viewer, params.titleId));
    serve(http, billingApi.checkout, ({ viewer, body }) => startCheckout(services, viewer, body));
    serve(http, billingApi.leaveCheckout, async ({ viewer, params }) =>
      settle(services, await loadOwnOrder(db, viewer.id, params.orderId), {}),
    );
    serve(http, billingApi.order, ({ viewer, params }) => loadOwnOrder(db, viewer.id, params.orderId));
    serve(http, billingApi.orders, ({ viewer, query }) => listOrders(db, viewer.id, query.cursor));

    serve(http, billingApi.saveMembership, ({ viewer, body }) =>
      saveMembership(services, viewer.id, body.membershipNo),
    );
    serve(http, billingApi.removeMembership, ({ viewer }) =>
      updateUser(db, viewer.id, { membershipNo: null }),
    );

    serve(http, billingApi.plan, async () => ({
      ...(await loadPlan(db)),
      holders: await countHolders(db, clock.now()),
    }));
    serve(http, billingApi.savePlan, ({ body }) => savePlan(db, body));

    serveReturn(http, services);
    await serveNotifications(http, services);
  },
};
