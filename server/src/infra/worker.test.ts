import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { duringOutage } from '../../../dev/database-faults';
import { ownServer } from '../../../test/support/api-test';
import { enqueue } from './jobs';
import { startWorker } from './worker';

test('a worker whose jobs end while the database is away gets back to work', async () => {
  let logged = '';
  const { services, db } = await ownServer({ logTo: { write: (line) => (logged += line) } });
  const [begun, outage] = [[], new EventTarget()];
  const job = {
    name: 'wait-for-outage',
    async run(_needs, { name }, signal) {
      begun.push(name);
      await (['succeeds', 'fails'].includes(name) ? once(outage, 'begun') : once(signal, 'abort'));
      if (name === 'fails') throw new Error('The job failed.');
    },
  };
  const worker = await startWorker(services, [job]);
  onTestFinished(() => worker.stop());
  for (const name of ['succeeds', 'fails', 'goes on']) await enqueue(db, job, { name });
  await expect.poll(() => begun).toHaveLength(3);

  await duringOutage(services.settings.DATABASE_URL, async () => {
    outage.dispatchEvent(new Event('begun'));
    // The runner, and the first that was to take its place.
    await expect.poll(() => logged.match(/a job runner failed/g)?.length).toBeGreaterThanOrEqual(2);
  });

  await enqueue(db, job, { name: 'comes later' });
  await expect.poll(() => begun).toContain('comes later');
});
