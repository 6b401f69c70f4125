import { authApi } from '@movietv/domain/auth/api';
import { expect, test } from 'vitest';
import { duringOutage } from '../../../../dev/database-faults';
import { outcomeOf, ownServer } from '../../../../test/support/api-test';

const statusOf = async ({ origin }, path, headers) => (await fetch(origin + path, { headers })).status;

test('viewers behind one address are limited each alone', async () => {
  const server = await ownServer({ env: { REQUESTS_PER_ACCOUNT: '2', REQUESTS_PER_ADDRESS: '1' } });
  const [eager, other] = [await server.signIn(), await server.signIn()];
  const outcomes = [];
  for (const caller of [server, server, eager, eager, eager, other])
    outcomes.push(await outcomeOf(caller.call(authApi.me)));
  expect(outcomes).toEqual(['sign_in_required', 'too_many_requests', 'ok', 'ok', 'too_many_requests', 'ok']);
});

test.for([
  ['', [200, 429, 429, 429]],
  ['loopback', [200, 200, 200, 429]],
])('with TRUSTED_PROXIES=%s, forwarded addresses get %j', async ([TRUSTED_PROXIES, expected]) => {
  const server = await ownServer({ env: { TRUSTED_PROXIES, REQUESTS_PER_ADDRESS: '1' } });
  const statuses = [];
  for (const address of ['192.0.2.1', '192.0.2.2', '2001:db8::1', '2001:db8::2']) {
    statuses.push(await statusOf(server, '/api/service', { 'x-forwarded-for': address }));
  }
  expect(statuses).toEqual(expected);
});

test('a process is not ready while PostgreSQL refuses it, and is again afterwards', async () => {
  const server = await ownServer();
  const ready = () => expect.poll(() => statusOf(server, '/ready'));
  await ready().toBe(200);

  await duringOutage(server.services.settings.DATABASE_URL, async () => {
    await ready().toBe(503);
    expect(await statusOf(server, '/health')).toBe(200);
  });
  await ready().toBe(200);
});
