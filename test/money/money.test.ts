import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { ownServer } from '../support/api-test';
import { insertNewRelease } from '../support/billing';
import { beginStory } from './story';

const mostly = fc.constantFrom(true, true, false);
const outcome = fc.constantFrom('approve', 'approve', 'decline', 'wait');
const back = fc.nat(3);

const event = (weight, type, details = {}) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...details }),
});

const anyEvent = fc.oneof(
  event(4, 'checkOut', { item: fc.constantFrom('pass', 'pass', 'film'), outcome, notified: mostly }),
  event(5, 'renew', { hoursToEnd: fc.constantFrom(25, 24, 19, 12, 1, 0), outcome, notified: mostly }),
  event(3, 'payLate', { back, inFull: mostly, notified: mostly }),
  event(2, 'refund', { back, notified: mostly }),
  event(2, 'notifyAgain', { back }),
  event(2, 'jump', { hours: fc.constantFrom(1, 5, 30, 24 * 40) }),
  event(2, 'sweep'),
  event(1, 'cancel'),
  event(2, 'resume'),
);

test('access and charges agree with the model, whatever happens in whatever order', async () => {
  const server = await ownServer();
  const servers = [server, await server.startSibling()];
  const films = { film: await insertNewRelease(server) };
  const { payments } = server.standIns;
  payments.notifies = false;
  const spies = {
    now: vi.spyOn(server.clock, 'now'),
    renew: vi.spyOn(payments, 'renew'),
    refund: vi.spyOn(payments, 'refund'),
  };
  const fates = new Set();

  await fc.assert(
    fc.asyncProperty(fc.array(anyEvent, { maxLength: 50, size: 'max' }), async (events) => {
      for (const table of ['orders', 'users']) await server.db.deleteFrom(table).execute();
      const story = await beginStory({ servers, films, spies });
      for (const each of events) await story.play(each);
      await story.end();
      for (const { item, money } of story.model.orders.values()) fates.add(`${item} ${money}`);
    }),
    { numRuns: Number(process.env.RUNS ?? 25) },
  );
  expect(fates.size, 'a pass, a renewal and a film were each left unpaid, kept and refunded').toBe(9);
}, 600_000);
