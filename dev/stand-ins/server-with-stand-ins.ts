import { createServer, type Server, type ServerOptions } from '@movietv/server/server';
import { smsStandIn, type SmsStandIn, type Text } from './sms';

export interface StandIns {
  sms: SmsStandIn;
}

interface Options extends Pick<ServerOptions, 'settings' | 'clock' | 'log'> {
  onText?: (text: Text) => void;
  /** Those of another server, for a second process of the same service. */
  standIns?: StandIns;
}

export interface DevServer extends Server {
  standIns: StandIns;
}

/** The real server, with stand-ins for the outside services and their routes under /dev. */
export async function serverWithStandIns({
  onText,
  standIns: shared,
  ...options
}: Options): Promise<DevServer> {
  const standIns = shared ?? { sms: smsStandIn(onText) };
  const server = await createServer({ ...options, ...standIns });
  server.http.get('/dev/sms', { schema: { hide: true } }, () => standIns.sms.texts);
  return { ...server, standIns };
}
