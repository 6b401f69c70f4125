import { getEventListeners } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import { expect, test, vi } from 'vitest';
import { outcomeOf } from '../../../test/support/api-test';
import { redirectTo, startMockFeed } from '../../../test/support/live-mock-feed';
import { createOutbound } from './outbound';

const limits = { maxBytes: 1000, timeoutSec: 20 };
const listed = createOutbound({ PRIVATE_HOSTS: ['127.0.0.1'] });

test('refuses a loopback host that is not listed, however it is written', async () => {
  const mock = await startMockFeed({ '/a': 'private' });
  const outbound = createOutbound({ PRIVATE_HOSTS: [] });
  for (const host of ['127.0.0.1', 'localhost', '2130706433', '127.1', '[::ffff:127.0.0.1]']) {
    expect(await outcomeOf(outbound(mock.url('/a', host), limits)), host).toBe('address_private');
  }
  expect(mock.requests).toEqual([]);
});

test('follows a redirect, but not to a host that is not listed', async () => {
  const mock = await startMockFeed({
    '/a': 'hello',
    '/near': redirectTo('/a'),
    '/loop': redirectTo('/loop'),
  });
  mock.files['/far'] = redirectTo(mock.url('/a', 'localhost'));
  const { body, url } = await listed(mock.url('/near'), limits);
  expect([String(body), url]).toEqual(['hello', mock.url('/a')]);
  expect(await outcomeOf(listed(mock.url('/far'), limits))).toBe('address_private');
  expect(mock.requests).toEqual(['/near', '/a', '/far']);
  expect(await outcomeOf(listed(mock.url('/loop'), limits))).toBe('address_unreachable');
});

test('limits the size after decompression, and the time of the whole download', async () => {
  const mock = await startMockFeed({
    '/full': 'x'.repeat(1000),
    '/packed': (_, response) =>
      response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync('x'.repeat(1001))),
    '/endless': (_, response) => response.write('x'),
  });
  expect(await outcomeOf(listed(mock.url('/full'), limits))).toBe('ok');
  expect(await outcomeOf(listed(mock.url('/packed'), limits))).toBe('too_large');
  const brief = { ...limits, timeoutSec: 0.2 };
  expect(await outcomeOf(listed(mock.url('/endless'), brief))).toBe('address_unreachable');
});

test('names the status of a failure, and takes only http and https', async () => {
  const mock = await startMockFeed();
  const failure = { code: 'address_failed', details: { status: 404 } };
  await expect(listed(mock.url('/missing'), limits)).rejects.toMatchObject(failure);
  for (const url of [import.meta.url, 'data:,hello', 'no address']) {
    expect(await outcomeOf(listed(url, limits))).toBe('address_unreachable');
  }
});

test('a finished download takes no notice of its deadline, and its connection serves the next', async () => {
  const mock = await startMockFeed({
    '/port': ({ socket }, response) => response.end(`${socket.remotePort}`),
  });
  const deadlines = vi.spyOn(AbortSignal, 'timeout');
  const first = await listed(mock.url('/port'), limits);
  expect(getEventListeners(deadlines.mock.results[0].value, 'abort')).toEqual([]);
  await setImmediate();
  expect((await listed(mock.url('/port'), limits)).body).toEqual(first.body);
});
