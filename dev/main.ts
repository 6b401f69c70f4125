import { formatPhone } from '@movietv/domain/auth/rules';
import { SettingsError } from '@movietv/server/settings';
import { program } from 'commander';
import pretty from 'pino-pretty';
import { addDemoEditor } from './demo/accounts';
import { loadDemo } from './demo/load-demo';
import { devEnvironment, type DevOptions } from './environment';
import { serveApp } from './serve-app';
import { serveDevPage } from './page/dev-page';
import { requireDatabase, requireFfmpeg, requireFreePort, SetupError } from './preflight';
import { serverWithStandIns } from './stand-ins/server-with-stand-ins';
import { welcome } from './welcome';

const options = program
  .name('npm run dev --')
  .description('Runs the server, the worker and the app, with stand-ins for the outside services.')
  .option(
    '--empty',
    'start with only the demo editor, on a fresh database and media folder unless they are set',
  )
  .option('--api-only', 'do not start Expo')
  .option('--lan', 'serve a phone on the same network')
  .parse()
  .opts<DevOptions>();

const stopping = new AbortController();
const stopped = new Promise((resolve) => stopping.signal.addEventListener('abort', resolve));
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopping.abort());

try {
  await run();
} catch (error) {
  if (!(error instanceof SetupError || error instanceof SettingsError)) throw error;
  program.error(error.message);
}

async function run(): Promise<void> {
  const environment = await devEnvironment(options);
  const { settings, appUrl } = environment;
  await requireFfmpeg();
  await requireFreePort(settings.HOST, settings.PORT);
  await requireDatabase(settings.DATABASE_URL);

  const server = await serverWithStandIns({
    settings,
    ledgerFile: `${settings.MEDIA_DIR}/stand-in-payments.jsonl`,
    logTo: pretty({ ignore: 'pid,hostname', sync: true }),
    onText: ({ to, text }) => console.log(`Text to ${formatPhone(to)}: ${text}`),
  });
  serveDevPage(server.http, options);

  let demo: Promise<void> | undefined;
  try {
    await addDemoEditor(server.services);
    await server.listen();
    await server.work();
    console.log(welcome(environment, options));
    if (!options.empty) demo = loadDemo(server.services, stopping.signal).catch(explainDemoFailure);
    await (options.apiOnly ? stopped : serveApp(appUrl, settings.PUBLIC_URL, stopping.signal));
  } finally {
    stopping.abort();
    await demo;
    await server.close();
    await environment.discard();
  }
}

function explainDemoFailure(error: unknown): void {
  if (!stopping.signal.aborted)
    console.error('The demo stopped loading, and goes on at the next start.', error);
}
