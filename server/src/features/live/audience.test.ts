import { playbackApi } from '@movietv/domain/playback/api';
import { expect, test } from 'vitest';
import { outcomeOf, ownServer } from '../../../../test/support/api-test';
import { insertChannel, LIVE_ENV } from '../../../../test/support/live';
import { livePlaylist, m3u8, startMockFeed } from '../../../../test/support/live-mock-feed';
import { beside, renew } from '../../../../test/support/playbacks';
import { signInWithPass } from '../../../../test/support/rows';

async function startChannel() {
  const server = await ownServer({ env: LIVE_ENV });
  const feed = await startMockFeed({
    '/live.m3u8': m3u8('#EXT-X-STREAM-INF:BANDWIDTH=800000', 'low.m3u8'),
    '/low.m3u8': livePlaylist(0, ['a.ts', 'b.ts', 'c.ts']),
    '/a.ts': 'first',
    '/b.ts': 'second',
    '/c.ts': 'third',
  });
  const { id } = await insertChannel(server, { streamUrl: feed.url('/live.m3u8') });
  return { server, feed, play: (viewer) => viewer.call(playbackApi.playChannel, { params: { id } }) };
}

test('200 viewers cause one fetch of each playlist and segment', async () => {
  const { server, feed, play } = await startChannel();
  const viewers = [];
  while (viewers.length < 200) viewers.push(await signInWithPass(server));
  // A playlist is shared for a second, and these viewers all come within the same one.
  server.clock.stop();

  async function watch(viewer) {
    const [{ url }] = (await play(viewer)).sources;
    const get = async (name) => (await server.http.inject(beside(url, name))).body;
    const entriesOf = async (name) => (await get(name)).match(/^[^#\n]+$/gm);
    const [variant] = await entriesOf('master.m3u8');
    return Promise.all((await entriesOf(variant)).map(get));
  }

  expect(await Promise.all(viewers.map(watch))).toEqual(viewers.map(() => ['first', 'second', 'third']));
  expect(feed.requests.sort()).toEqual(Object.keys(feed.files).sort());
});

test('someone without a pass cannot watch, and costs the feed nothing', async () => {
  const { server, feed, play } = await startChannel();
  expect(await outcomeOf(play(await server.signIn()))).toBe('pass_required');
  expect(feed.requests).toEqual([]);
});

test('a player that renews its lease learns that the feed is off air', async () => {
  const { server, play } = await startChannel();
  const viewer = await signInWithPass(server);
  const playback = await play(viewer);
  server.clock.advance(10);
  expect(await outcomeOf(renew(viewer, playback))).toBe('channel_off_air');
});
