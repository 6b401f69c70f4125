import { createServer, type Server, type ServerOptions } from '@movietv/server/server';
import type { Providers } from '@movietv/server/services';
import { membershipsStandIn } from './memberships';
import { servePaymentControls } from './payment-routes';
import { paymentsStandIn, type PaymentsStandIn } from './payments';
import { smsStandIn, type SmsStandIn, type Text } from './sms';

export interface StandIns extends Providers {
  sms: SmsStandIn;
  payments: PaymentsStandIn;
}

interface Options extends Pick<ServerOptions, 'settings' | 'clock' | 'logTo'> {
  onText?: (text: Text) => void;
  /** The file in which the payment stand-in remembers payments from one run to the next. */
  ledgerFile?: string;
  /** Those of another server, for a second process of the same service. */
  standIns?: StandIns;
}

export interface DevServer extends Server {
  standIns: StandIns;
}

/** The real server, with stand-ins for the outside services and their routes under /dev. */
export async function serverWithStandIns({
  onText,
  ledgerFile,
  standIns: shared,
  ...options
}: Options): Promise<DevServer> {
  const standIns = shared ?? {
    sms: smsStandIn(onText),
    payments: paymentsStandIn(ledgerFile),
    memberships: membershipsStandIn,
  };
  const server = await createServer({ ...options, ...standIns });
  server.http.get('/dev/sms', { schema: { hide: true } }, () => standIns.sms.texts);
  servePaymentControls(server.http, standIns.payments);
  return { ...server, standIns };
}
