import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createClient } from '@movietv/domain/client';
import { startSession } from '@movietv/server/features/auth/sessions';
import { findOrCreateUser, updateUser } from '@movietv/server/features/auth/users';
import { allJobs } from '@movietv/server/server';
import { readSettings, serverSettings } from '@movietv/server/settings';
import { serverWithStandIns } from '../../dev/stand-ins/server-with-stand-ins';
import { testClock } from './test-clock';
import { createTestDatabase } from './test-database';

let accounts = 0;

/** No test may depend on the minute at which it runs, so no job starts by itself. */
const unscheduledJobs = allJobs.map((job) => ({ ...job, cron: undefined }));

/**
 * The real server on a port, database and media folder of its own, with the stand-ins and a movable clock.
 * `env` overrides settings. Queued jobs run with `worker: true`, and any job when `runJob` is called.
 */
export async function startTestServer({ env = {}, ...options } = {}) {
  const database = await createTestDatabase();
  const mediaDir = await mkdtemp(join(tmpdir(), 'movietv-test-'));
  const shared = { DATABASE_URL: database.url, MEDIA_DIR: mediaDir, ...env };
  const clock = testClock();
  const first = await startProcess({ ...options, env: shared, clock });
  const processes = [first];
  return {
    ...first,
    /** Another server of the same service: the same database, media, clock and stand-ins. */
    async startSibling(siblingOptions = {}) {
      const sibling = await startProcess({
        ...siblingOptions,
        env: { ...shared, ...siblingOptions.env },
        clock,
        standIns: first.standIns,
      });
      processes.push(sibling);
      return sibling;
    },
    async close() {
      await Promise.all(processes.map((each) => each.stop()));
      await Promise.all([database.drop(), rm(mediaDir, { recursive: true, force: true })]);
    },
  };
}

async function startProcess({ env, worker = false, ...options }) {
  // Held until the server is ready for it, or another test's server could be given the same.
  const reservation = createServer((socket) => socket.destroy());
  await once(reservation.listen(0, '127.0.0.1').unref(), 'listening');
  const { port } = reservation.address();
  const origin = `http://127.0.0.1:${port}`;
  const settings = readSettings(serverSettings, {
    PORT: String(port),
    PUBLIC_URL: origin,
    SIGNING_SECRET: 'k3Jq8vXw1ZpT6mYb0RcN5hLd9GsA2fUe7oWi4xQn',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    ...env,
  });
  const server = await serverWithStandIns({ settings, ...options });
  const work = () => server.work(unscheduledJobs);
  await server.http.ready();
  reservation.close();
  await server.listen();
  if (worker) await work();

  const { services, http, standIns } = server;
  const { db, clock } = services;
  let stopped;
  return {
    origin,
    http,
    services,
    db,
    clock,
    standIns,
    work,
    /** Calls an endpoint as nobody. */
    call: createClient({ origin }),
    /** A signed-in account, made without the texted code. Give `phone` again for a second device. */
    async signIn({ phone = `+8210${70000000 + ++accounts}`, ...profile } = {}) {
      const id = await findOrCreateUser(db, phone, clock.now());
      const user = await updateUser(db, id, { nickname: `viewer${phone.slice(-4)}`, ...profile });
      const token = await startSession(db, id, null, clock.now());
      return { ...user, token, call: createClient({ origin, token }) };
    },
    runJob: (job, payload = {}) => job.run(services, payload, new AbortController().signal),
    /** Stops this process alone, without waiting for its clients. */
    stop() {
      stopped ??= server.close();
      http.server.closeAllConnections();
      return stopped;
    },
  };
}
