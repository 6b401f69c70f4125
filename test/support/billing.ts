import { billingApi } from '@movietv/domain/billing/api';
import { accessToTitle, hasPass } from '@movietv/server/features/billing/access';
import { NOTIFICATION_PATH } from '@movietv/server/features/billing/orders/charge';
import { signNotification } from '../../dev/stand-ins/payment-notifications';
import { insertTitle } from './rows';

export const NEW_RELEASE = { isNewRelease: true, price: 10_000, discountEligible: true };

export const insertNewRelease = (server, fields = {}) => insertTitle(server, { ...NEW_RELEASE, ...fields });

/** Checks out a film, or the pass when there is none. */
export const checkout = (viewer, film = undefined, body = {}) =>
  viewer.call(billingApi.checkout, { body: { userId: viewer.id, titleId: film?.id, ...body } });

export const statusOf = async (viewer, orderId) =>
  (await viewer.call(billingApi.order, { params: { orderId } })).status;

export const holdsPass = ({ db, clock }, viewer) => hasPass(db, viewer.id, clock.now());

export const accessTo = ({ db, clock }, viewer, title) => accessToTitle(db, viewer.id, title.id, clock.now());

/** Gives the HTTP status. */
export const postNotification = async ({ http }, notification) =>
  (await http.inject({ method: 'POST', url: NOTIFICATION_PATH, ...notification })).statusCode;

export const notify = (server, orderId) => postNotification(server, signNotification(orderId));

/** Changes the provider's books behind the server's back. */
export function alterPayment({ standIns }, orderId, changes) {
  const { ledger } = standIns.payments;
  ledger.write({ ...ledger.get(orderId), ...changes });
}

/** Starts a checkout that the provider leaves waiting, and gives the id of its order. */
export async function waitingOrder(server, viewer, film = undefined) {
  server.standIns.payments.next = 'wait';
  return (await checkout(viewer, film)).orderId;
}

export const ordersOf = async (viewer) => (await viewer.call(billingApi.orders, { query: {} })).items;
