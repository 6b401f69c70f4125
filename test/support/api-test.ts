import { onTestFinished, test as base } from 'vitest';
import { startTestServer } from './test-server';

/** `test('…', async ({ server }) => …)`: one real server for all the tests of a file. */
export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- vitest reads a fixture's needs from this pattern
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.close();
    },
    { scope: 'file' },
  ],
});

/** A server for the running test alone, when it needs its own settings, a worker or an empty database. */
export async function ownServer(options) {
  const server = await startTestServer(options);
  onTestFinished(() => server.close());
  return server;
}

/** The error code of a refused call, or `'ok'`. */
export const outcomeOf = (call) =>
  call.then(
    () => 'ok',
    (error) => error.code,
  );
