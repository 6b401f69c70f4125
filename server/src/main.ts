import { once } from 'node:events';
import { serveMetrics } from './infra/metrics';
import { loadProviders } from './providers';
import { createServer } from './server';
import { productionSettings, readSettings, SettingsError } from './settings';

try {
  await run();
  // The operator's providers may hold connections of their own.
  process.exit(0);
} catch (error) {
  console.error('MovieTV cannot start.', error instanceof SettingsError ? `\n${error.message}` : error);
  process.exit(1);
}

async function run(): Promise<void> {
  const settings = readSettings(productionSettings, process.env);
  const { RUN, HOST, PORT, METRICS_HOST, METRICS_PORT } = settings;
  const server = await createServer({ settings, ...(await loadProviders(settings.PROVIDERS)) });
  const { log } = server.services;

  if (METRICS_PORT)
    await serveMetrics(server.services, server.http, { host: METRICS_HOST, port: METRICS_PORT });
  if (RUN !== 'api') await server.work();
  if (RUN !== 'worker') await server.listen();

  // Under npm, Ctrl-C arrives twice, and the second must not cut the drain short.
  const stopping = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopping.abort());
  log.info({ run: RUN, host: HOST, port: PORT }, 'started');
  await once(stopping.signal, 'abort');
  log.info('stopping');
  await server.close();
}
