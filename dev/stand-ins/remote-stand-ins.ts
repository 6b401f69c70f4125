import { join } from 'node:path';
import fastify from 'fastify';
import { membershipsStandIn } from './memberships';
import { paymentsStandIn } from './payments';
import type { StandIns } from './server-with-stand-ins';
import { smsStandIn } from './sms';

export interface RemoteStandIns extends StandIns {
  /** The settings with which the production entry uses them. */
  env: Record<string, string>;
  /** The last code that was texted to a number in E.164. */
  codeFor(phone: string): string | undefined;
  close(): Promise<void>;
}

interface MethodCall {
  Params: { provider: keyof StandIns; method: string };
  Body: unknown[];
}

/** Serves the stand-ins on loopback, so that they outlive the server processes that share them. */
export async function startRemoteStandIns(): Promise<RemoteStandIns> {
  const standIns = { sms: smsStandIn(), payments: paymentsStandIn(), memberships: membershipsStandIn };
  const http = fastify({ forceCloseConnections: true });
  http.post<MethodCall>('/:provider/:method', async ({ params, body }) => {
    const method = Reflect.get(standIns[params.provider], params.method) as (...values: unknown[]) => unknown;
    return { result: await method(...body) };
  });
  return {
    ...standIns,
    env: {
      PROVIDERS: join(import.meta.dirname, 'remote-providers.js'),
      STAND_INS_URL: await http.listen({ host: '127.0.0.1', port: 0 }),
    },
    codeFor: (phone) => standIns.sms.texts.find(({ to }) => to === phone)?.text.match(/\d{6}/)?.[0],
    close: () => http.close(),
  };
}
