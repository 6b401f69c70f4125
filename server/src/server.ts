import type { DestinationStream } from 'pino';
import { account } from './features/account/routes';
import { ads } from './features/ads/routes';
import { auth } from './features/auth/routes';
import { findViewer } from './features/auth/sessions';
import { billing } from './features/billing/routes';
import { withSealedKeys } from './features/billing/sealing/sealed-gateway';
import { browse } from './features/browse/routes';
import { catalog } from './features/catalog/routes';
import { chat } from './features/chat/routes';
import { clips } from './features/clips/routes';
import { library } from './features/library/routes';
import { live } from './features/live/routes';
import { media } from './features/media/routes';
import { playback } from './features/playback/routes';
import { search } from './features/search/routes';
import { openBus } from './infra/bus';
import type { Clock } from './infra/clock';
import { openCore } from './infra/core';
import { createHttp, type Http } from './infra/http/http';
import { drain, serveProbes } from './infra/http/lifecycle';
import { createLog } from './infra/log';
import { startMonitoring } from './infra/monitoring';
import { removeFiles } from './infra/storage/remove-files';
import { startWorker, type Worker } from './infra/worker';
import type { Providers, Services } from './services';
import type { Settings } from './settings';

const features = [
  auth,
  media,
  catalog,
  ads,
  billing,
  library,
  clips,
  live,
  chat,
  playback,
  browse,
  search,
  account,
];

export const allJobs = [removeFiles, ...features.flatMap((feature) => feature.jobs ?? [])];

export interface ServerOptions extends Providers {
  settings: Settings;
  clock?: Clock;
  /** Where the log goes, if not to standard output. */
  logTo?: DestinationStream;
}

export interface Server {
  http: Http;
  services: Services;
  /** Starts answering requests. */
  listen(): Promise<void>;
  /** Starts running jobs. */
  work(jobs?: typeof allJobs): Promise<void>;
  close(): Promise<void>;
}

export async function createServer({ settings, clock, logTo, ...providers }: ServerOptions): Promise<Server> {
  const monitoring = settings.SENTRY_DSN ? await startMonitoring(settings.SENTRY_DSN) : undefined;
  const log = createLog(settings.LOG_LEVEL, logTo, monitoring?.report);
  const core = await openCore(settings, { clock, log });
  const payments = await withSealedKeys(providers.payments, core.db, settings).catch(
    async (error: unknown) => {
      await core.db.destroy();
      throw error;
    },
  );
  const bus = await openBus(settings.DATABASE_URL, log);
  const services: Services = { ...providers, ...core, payments, settings, bus };

  const http = await createHttp(settings, log, (token) => findViewer(core, token));
  serveProbes(http, core.db, bus);
  for (const feature of features) await feature.routes(http, services);

  let worker: Worker | undefined;
  return {
    http,
    services,
    async listen() {
      await http.listen({ host: settings.HOST, port: settings.PORT });
    },
    async work(jobs = allJobs) {
      worker = await startWorker(services, jobs);
    },
    async close() {
      await Promise.all([drain(http, settings.DRAIN_SEC), worker?.stop()]);
      await Promise.all([bus.close(), core.db.destroy(), monitoring?.close()]);
    },
  };
}
