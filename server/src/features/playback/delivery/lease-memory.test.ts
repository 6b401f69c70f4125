import { expect, test, vi } from 'vitest';
import { testClock } from '../../../../../test/support/test-clock';
import { rememberLeases } from './lease-memory';

function setUp() {
  const bus = { connected: true, subscribe: vi.fn(), onLost: vi.fn() };
  const load = vi.fn(async (userId) => ({ userId, leaseUntil: new Date(Date.now() + 300_000) }));
  const find = rememberLeases({ bus, clock: testClock() }, load);
  const [, revoke] = bus.subscribe.mock.lastCall;
  return {
    bus,
    revoke,
    find: (userId) => find(userId, 'film'),
    loaded: () => load.mock.calls.map(([userId]) => userId),
  };
}

test("a lease is loaded once, and again only after its own viewer's access ended", async () => {
  const { find, revoke, loaded } = setUp();
  for (const userId of ['mina', 'joon', 'mina', 'joon']) await find(userId);
  revoke({ userId: 'mina' });
  for (const userId of ['mina', 'joon']) await find(userId);

  expect(loaded()).toEqual(['mina', 'joon', 'mina']);
});

test('a lease that was being loaded when a revocation came is not remembered', async () => {
  const { find, revoke, loaded } = setUp();
  const loading = find('mina');
  revoke({ userId: 'mina' });
  await loading;
  await find('mina');

  expect(loaded()).toEqual(['mina', 'mina']);
});

test('a lease that was asked for while the bus was down is not remembered', async () => {
  const { bus, find, loaded } = setUp();
  bus.connected = false;
  const loading = find('mina');
  bus.connected = true;
  await loading;
  await find('mina');

  expect(loaded()).toEqual(['mina', 'mina']);
});
