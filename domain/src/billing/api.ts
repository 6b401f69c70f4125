import { z } from 'zod';
import { me } from '../auth/api';
import { characters } from '../characters';
import { was } from '../edits';
import { endpoint } from '../endpoint';
import { cursor, id, pageOf, timestamp } from '../values';
import { membershipNo } from './membership';
import { passState } from './pass';

/** The `scheme` of app.json, by which a provider's page leads back into the phone app. */
export const APP_SCHEME = 'movietv:';

export const plan = z.object({
  name: characters(1, 40),
  price: z.int().min(100).max(1_000_000).describe('Won a month'),
});
export type Plan = z.output<typeof plan>;

const pass = z.object({
  plan,
  state: passState,
  periodEnd: timestamp.nullable(),
  renewalPrice: z.int().describe('The price of the plan, or the lower one that the viewer subscribed at'),
  pendingOrderId: z
    .string()
    .nullable()
    .describe('The latest checkout, of the pass or a film, that has no outcome yet'),
});
export type Pass = z.input<typeof pass>;

const filmOffer = z.object({
  name: z.string(),
  year: z.int(),
  posterUrl: z.string().nullable(),
  owned: z.boolean(),
  sale: z
    .object({ fullPrice: z.int(), price: z.int(), discountEligible: z.boolean() })
    .nullable()
    .describe('Null when the film is not sold by itself'),
});
export type FilmOffer = z.output<typeof filmOffer>;

const order = z.object({
  id: z.string(),
  kind: z.enum(['pass', 'renewal', 'film']),
  titleId: id.nullable(),
  name: z.string(),
  amount: z.int(),
  status: z.enum(['pending', 'declined', 'paid', 'refunding', 'refunded']),
  createdAt: timestamp,
});
export type Order = z.input<typeof order>;

export const orderParams = z.object({ orderId: z.string().max(64) });

export const billingApi = {
  pass: endpoint({
    summary: 'The plan, and the state of the viewer’s pass',
    method: 'GET',
    path: '/api/pass',
    role: 'viewer',
    output: pass,
  }),
  cancelPass: endpoint({
    summary: 'Stop renewing the pass, which plays until its period ends',
    method: 'POST',
    path: '/api/pass/cancel',
    role: 'viewer',
    output: pass,
  }),
  resumePass: endpoint({
    summary: 'Undo cancelling the pass',
    method: 'POST',
    path: '/api/pass/resume',
    role: 'viewer',
    output: pass,
    errors: ['pass_ended'],
  }),
  filmOffer: endpoint({
    summary: 'What a film costs this viewer',
    method: 'GET',
    path: '/api/offers/:titleId',
    role: 'viewer',
    params: z.object({ titleId: id }),
    output: filmOffer,
    errors: ['not_found'],
  }),
  checkout: endpoint({
    summary: 'Start paying for a film, or for the pass when no title is given',
    method: 'POST',
    path: '/api/checkout',
    role: 'viewer',
    body: z.object({
      userId: id.describe('The signed-in viewer'),
      titleId: id.optional(),
      shownPrice: z.int().optional().describe('The checkout is refused if the price is no longer this'),
      returnUrl: z
        .url()
        .max(2000)
        .optional()
        .describe('An address in the app. `order` is added to its query.'),
    }),
    output: z.object({
      orderId: z.string(),
      amount: z.int(),
      url: z.string().describe('The page to pay on'),
    }),
    errors: [
      'forbidden',
      'not_found',
      'not_for_sale',
      'already_held',
      'price_changed',
      'payments_unavailable',
    ],
  }),
  leaveCheckout: endpoint({
    summary: 'Settle an order whose page was closed before it led back to the app',
    method: 'POST',
    path: '/api/orders/:orderId/leave',
    role: 'viewer',
    params: orderParams,
    errors: ['not_found'],
  }),
  order: endpoint({
    summary: 'One of the viewer’s orders',
    method: 'GET',
    path: '/api/orders/:orderId',
    role: 'viewer',
    params: orderParams,
    output: order,
    errors: ['not_found'],
  }),
  orders: endpoint({
    summary: 'The viewer’s orders, newest first',
    method: 'GET',
    path: '/api/orders',
    role: 'viewer',
    query: z.object({ cursor }),
    output: pageOf(order),
  }),
  saveMembership: endpoint({
    summary: 'Save a membership number, once the partner confirms it',
    method: 'PUT',
    path: '/api/me/membership',
    role: 'viewer',
    body: z.object({ membershipNo }),
    output: me,
    errors: ['membership_unknown', 'membership_taken', 'memberships_unavailable'],
  }),
  removeMembership: endpoint({
    summary: 'Remove the membership number',
    method: 'DELETE',
    path: '/api/me/membership',
    role: 'viewer',
    output: me,
  }),
  plan: endpoint({
    summary: 'The plan, and how many viewers hold the pass',
    method: 'GET',
    path: '/api/editor/plan',
    role: 'editor',
    output: plan.extend({ holders: z.int() }),
  }),
  savePlan: endpoint({
    summary: 'Set the name and price of the plan',
    method: 'PUT',
    path: '/api/editor/plan',
    role: 'editor',
    body: plan.extend({ was }),
    output: plan,
    errors: ['edit_conflict'],
  }),
};
