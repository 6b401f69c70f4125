import { randomBytes } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { execa } from 'execa';
import { test as base } from 'vitest';
import { createDatabase, dropDatabase } from '../../dev/databases';
import { startRemoteStandIns } from '../../dev/stand-ins/remote-stand-ins';
import { freePort } from '../support/free-port';

export const PROJECT = join(import.meta.dirname, '../..');

/** An operator's shell, which has none of this project's development tools on its PATH. */
const SHELL = {
  NODE_ENV: 'production',
  NODE_PATH: undefined,
  PATH: process.env.PATH.split(delimiter)
    .filter((folder) => !folder.startsWith(PROJECT))
    .join(delimiter),
};

async function buildRelease(folder) {
  const tracked = await execa({ cwd: PROJECT })`git ls-files -z -- :!dev :!test :!bench`;
  for (const file of tracked.stdout.split('\0').filter(Boolean))
    await cp(join(PROJECT, file), join(folder, file));
  const run = execa({ cwd: folder, env: SHELL });
  await run`npm ci --omit=dev --prefer-offline --no-audit --loglevel=error`;
  await run`npm run build`;
}

/** Resolves once `npm start` has logged that it started, or has ended. */
async function startProcess(folder, settings) {
  const [port, metricsPort] = [await freePort(), await freePort()];
  const origin = `http://127.0.0.1:${port}`;
  const env = { PORT: String(port), METRICS_PORT: String(metricsPort), PUBLIC_URL: origin, ...settings };
  const ended = execa({ cwd: folder, env, reject: false })`npm start --silent`;
  const logged = (message) =>
    new Promise((resolve) =>
      ended.stdout.on('data', (lines) => lines.includes(`"msg":"${message}"`) && resolve()),
    );
  await Promise.race([logged('started'), ended]);
  return {
    origin,
    metricsUrl: `http://127.0.0.1:${metricsPort}/metrics`,
    logged,
    ended,
    stop() {
      ended.kill('SIGTERM');
      return ended;
    },
  };
}

/** `release` is the folder of a fresh production install. `site` runs it on an empty database. */
export const test = base.extend({
  release: [
    // eslint-disable-next-line no-empty-pattern -- vitest reads a fixture's needs from this pattern
    async ({}, use) => {
      const folder = await mkdtemp(join(tmpdir(), 'movietv-release-'));
      try {
        await buildRelease(folder);
        await use(folder);
      } finally {
        await rm(folder, { recursive: true });
      }
    },
    { scope: 'file' },
  ],
  site: async ({ release }, use) => {
    const name = `movietv_release_${randomBytes(4).toString('hex')}`;
    const standIns = await startRemoteStandIns();
    const env = {
      ...SHELL,
      ...standIns.env,
      DATABASE_URL: await createDatabase(name),
      MEDIA_DIR: await mkdtemp(join(tmpdir(), name)),
      SIGNING_SECRET: randomBytes(32).toString('base64'),
      LOG_LEVEL: 'info',
    };
    const processes = [];
    await use({
      env,
      standIns,
      admin: (...words) => execa({ cwd: release, env })`npm run --silent admin -- ${words}`,
      async start(settings) {
        const started = await startProcess(release, { ...env, ...settings });
        processes.push(started);
        return started;
      },
    });
    await Promise.all(processes.map((each) => each.stop()));
    await Promise.all([standIns.close(), dropDatabase(name), rm(env.MEDIA_DIR, { recursive: true })]);
  },
});
