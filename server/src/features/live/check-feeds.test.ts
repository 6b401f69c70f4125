import { liveApi } from '@movietv/domain/live/api';
import { expect, test } from 'vitest';
import { ownServer } from '../../../../test/support/api-test';
import { insertChannel, LIVE_ENV } from '../../../../test/support/live';
import { livePlaylist, startMockFeed } from '../../../../test/support/live-mock-feed';
import { checkFeeds, PATIENCE_SEC } from './check-feeds';

test('a card is off air while its feed is stalled or gone, and not once it is back', async () => {
  const server = await ownServer({ env: LIVE_ENV });
  let sequence = 0;
  const mock = await startMockFeed({
    '/back.m3u8': (_request, response) =>
      response.writeHead(++sequence === 1 ? 503 : 200).end(livePlaylist(sequence, ['a.ts'])),
    '/stalled.m3u8': livePlaylist(0, ['a.ts']),
  });
  for (const name of ['back', 'stalled', 'gone']) {
    await insertChannel(server, { name, streamUrl: mock.url(`/${name}.m3u8`), offAir: name === 'back' });
  }
  const { call } = await server.signIn();
  const offAir = async () =>
    (await call(liveApi.channels)).flatMap((card) => (card.offAir ? card.name : [])).sort();
  expect(await offAir()).toEqual(['back']);

  const checked = server.runJob(checkFeeds);
  await expect.poll(offAir, { timeout: 25_000, interval: 250 }).toEqual([]);
  server.clock.advance(PATIENCE_SEC);
  await checked;

  expect(await offAir()).toEqual(['gone', 'stalled']);
  expect(mock.requests).not.toContain('/a.ts');
});
