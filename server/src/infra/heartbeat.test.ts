import { sql } from 'kysely';
import { expect, onTestFinished, vi } from 'vitest';
import { test } from '../../../test/support/api-test';
import { startHeartbeat } from './heartbeat';
import { enqueue } from './jobs';

test('a silent worker loses its job, while a long job and one just begun stay locked', async ({ server }) => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  const ofLongJob = startHeartbeat(server.services);
  ofLongJob.during({ locked_by: 'long' }, new Promise(() => {}));
  vi.advanceTimersToNextTimer();
  await ofLongJob.stop();

  for (const [key, age] of Object.entries({ silent: '30 s', long: '2 h', new: '0 s' })) {
    await enqueue(server.db, { name: 'any' }, {}, { key });
    await sql`
      update graphile_worker._private_jobs set locked_by = key, locked_at = now() - ${age}::interval where key = ${key}
    `.execute(server.db);
  }
  await startHeartbeat(server.services).stop();

  const { rows } = await sql`select key from graphile_worker.jobs where locked_by is null`.execute(server.db);
  expect(rows).toEqual([{ key: 'silent' }]);
});
