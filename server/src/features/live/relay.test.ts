import { createHash } from 'node:crypto';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { outcomeOf } from '../../../../test/support/api-test';
import { insertChannel, LIVE_ENV } from '../../../../test/support/live';
import { livePlaylist, m3u8, redirectTo, startMockFeed } from '../../../../test/support/live-mock-feed';
import { startTestServer } from '../../../../test/support/test-server';

const server = await startTestServer({ env: LIVE_ENV });
beforeEach(server.clock.stop);
afterAll(() => server.close());

async function relayed(files) {
  const mock = await startMockFeed(files);
  const { id, streamUrl } = await insertChannel(server, { streamUrl: mock.url('/live.m3u8?token=secret') });
  return {
    ...mock,
    id,
    get: async (name, { rung, from = server } = {}) =>
      String((await from.http.relay.file(id, name, rung)).body),
    async state() {
      const { state, problem } = await server.http.relay.health(streamUrl);
      return problem?.code ?? state;
    },
  };
}

const namesIn = (playlist) => [...playlist.matchAll(/^[^#\n]+$|(?<=URI=")[^"]+/gm)].map(([name]) => name);

/** Three segments that end at `last`, each holding `label` and its number. */
function windowEndingAt(last, label = 'segment') {
  const numbers = [last - 2, last - 1, last];
  const names = numbers.map((number) => `${number}.ts`);
  const segments = numbers.map((number) => [`/${number}.ts`, `${label} ${number}`]);
  return { '/live.m3u8': livePlaylist(last - 2, names), ...Object.fromEntries(segments) };
}

test('relays a redirected master playlist with separate audio, and leaks no address', async () => {
  const feed = await relayed({
    '/live.m3u8': redirectTo('/edge/secret.m3u8'),
    '/edge/high/secret.m3u8': livePlaylist(7, ['../secret.ts']),
    '/edge/secret.ts': 'picture',
    '/secret/ko.m3u8': livePlaylist(7, ['/secret.aac']),
    '/secret.aac': 'sound',
  });
  feed.files['/edge/secret.m3u8'] = m3u8(
    '#EXT-X-SESSION-DATA:DATA-ID="x",URI="secret.json"',
    `#EXT-X-MEDIA:TYPE=AUDIO,GROUP-ID="a",NAME="한국어",URI="${feed.url('/secret/ko.m3u8')}"`,
    ['#EXT-X-STREAM-INF:BANDWIDTH=3000000,RESOLUTION=1280x720,AUDIO="a"', 'high/secret.m3u8'],
    ['#EXT-X-STREAM-INF:BANDWIDTH=800000,RESOLUTION=640x360,AUDIO="a"', 'low/secret.m3u8'],
    '#EXT-X-I-FRAME-STREAM-INF:BANDWIDTH=90000,URI="secret-frames.m3u8"',
  );

  const master = await feed.get('master.m3u8');
  expect(namesIn(master)).toEqual(['2.m3u8', '0.m3u8', '1.m3u8']);
  expect(master).toContain('NAME="한국어"');
  expect(master + (await feed.get('0.m3u8')) + (await feed.get('2.m3u8'))).not.toMatch(/secret|127\.0/);
  expect([await feed.get('0-7.ts'), await feed.get('2-7.aac')]).toEqual(['picture', 'sound']);
  expect(await server.http.relay.rungs(feed.id)).toEqual([360, 720]);
  expect(namesIn(await feed.get('master.m3u8', { rung: 360 }))).toEqual(['2.m3u8', '1.m3u8']);
  for (const name of ['9.m3u8', '../secret.ts', 'length', '0-8.ts']) {
    expect(await outcomeOf(feed.get(name)), name).toBe('not_found');
  }
});

test('relays keys, initialisation sections and byte ranges, in the order that they apply', async () => {
  const IV = `IV=0x${'ab'.repeat(16)}`;
  const feed = await relayed({
    '/live.m3u8': livePlaylist(0, [
      [
        '#EXT-X-MAP:URI="all.mp4",BYTERANGE="4@0"',
        `#EXT-X-KEY:METHOD=AES-128,URI="key",${IV}`,
        '#EXT-X-BYTERANGE:3@4',
        'all.mp4',
      ],
      ['#EXT-X-BYTERANGE:3', 'all.mp4'],
      ['#EXT-X-DISCONTINUITY', '#EXT-X-KEY:METHOD=NONE', '#EXT-X-BYTERANGE:5@2', 'no-ranges.mp4'],
    ]),
    '/key': 'sixteen byte key',
    '/no-ranges.mp4': '--three--',
    '/all.mp4'({ headers }, response) {
      const [start, end] = headers.range.match(/\d+/g).map(Number);
      response.writeHead(206).end('initonetwo'.slice(start, end + 1));
    },
  });
  const init = `0-${createHash('sha256').update('init').digest('hex').slice(0, 16)}.mp4`;
  const playlist = await feed.get('master.m3u8');
  expect(playlist.trim().split('\n').slice(5)).toEqual([
    `#EXT-X-MAP:URI="${init}"`,
    ...[`#EXT-X-KEY:METHOD=AES-128,URI="0-0.key",${IV}`, '#EXTINF:2,', '0-0.m4s'],
    ...[`#EXT-X-KEY:METHOD=AES-128,URI="0-1.key",${IV}`, '#EXTINF:2,', '0-1.m4s'],
    ...['#EXT-X-DISCONTINUITY', '#EXT-X-KEY:METHOD=NONE', '#EXTINF:2,', '0-2.m4s'],
  ]);
  const contents = await Promise.all(namesIn(playlist).map((name) => feed.get(name)));
  expect(contents).toEqual(['init', 'sixteen byte key', 'one', 'sixteen byte key', 'two', 'three']);
  expect(feed.requests.filter((path) => path === '/key')).toHaveLength(1);
});

test("takes a real encoder's habits: a mark, CRLF, titles, low-latency parts and hours of segments", async () => {
  const hours = Array.from({ length: 5000 }, (_, n) => [n % 1000 ? '' : '#EXT-X-DISCONTINUITY', `${n}.ts`]);
  const text = `\ufeff${livePlaylist(0, hours)}#EXT-X-PART:DURATION=0.5,URI="part.ts"\n`;
  const feed = await relayed({
    '/live.m3u8': text.replaceAll('2.000,', '2.000,뉴스').replaceAll('\n', '\r\n'),
  });
  const playlist = await feed.get('master.m3u8');
  expect(playlist).toContain('#EXT-X-MEDIA-SEQUENCE:4900\n#EXT-X-DISCONTINUITY-SEQUENCE:5\n');
  expect(namesIn(playlist)).toEqual(Array.from({ length: 100 }, (_, n) => `0-${4900 + n}.ts`));
});

test('names hold across reloads and processes, though the feed signs each playlist anew', async () => {
  let [token, last] = [0, 2];
  const feed = await relayed({ ...windowEndingAt(3), ...windowEndingAt(2) });
  feed.files['/live.m3u8'] = (_, response) =>
    response.end(livePlaylist(last - 1, [`${last - 1}.ts?t=${++token}`, `${last}.ts?t=${token}`]));
  const from = await server.startSibling();

  const before = await feed.get('master.m3u8');
  server.clock.advance(2);
  expect(await feed.get('master.m3u8', { from })).toBe(before);
  last = 3;
  expect(namesIn(await feed.get('master.m3u8'))).toEqual([namesIn(before)[1], '0-3.ts']);
  server.clock.resume();
  expect(await feed.get('0-3.ts', { from })).toBe('segment 3');
});

test("keeps the broadcaster's session while it is watched, and opens another after a quiet spell", async () => {
  const master = (session) => m3u8('#EXT-X-STREAM-INF:BANDWIDTH=800000', `${session}.m3u8`);
  const feed = await relayed({ '/live.m3u8': master('first'), '/first.m3u8': livePlaylist(0, ['0.ts']) });
  await feed.get('0.m3u8');
  Object.assign(feed.files, { '/live.m3u8': master('second'), '/second.m3u8': livePlaylist(30, ['30.ts']) });
  server.clock.advance(2);
  expect(namesIn(await feed.get('0.m3u8'))).toEqual(['0-0.ts']);
  server.clock.advance(60);
  expect(namesIn(await feed.get('0.m3u8'))).toEqual(['0-30.ts']);
});

test('a feed that stalls is off air until it moves, and one failed fetch goes unnoticed', async () => {
  const feed = await relayed(windowEndingAt(10));
  const later = (seconds, files) => {
    Object.assign(feed.files, files);
    server.clock.advance(seconds);
    return feed.state();
  };
  expect(await feed.state()).toBe('checking');
  expect(await later(2, windowEndingAt(11))).toBe('healthy');
  expect(await later(1, { '/live.m3u8': undefined })).toBe('healthy');
  expect(await later(10, windowEndingAt(11))).toBe('feed_stalled');
  expect(await outcomeOf(feed.get('master.m3u8'))).toBe('channel_off_air');
  expect(await later(60, windowEndingAt(12))).toBe('healthy');
  expect(namesIn(await feed.get('master.m3u8')).at(-1)).toBe('0-12.ts');
});

test("a restarted encoder is off air for a moment, and its segments are not mistaken for the old run's", async () => {
  const feed = await relayed(windowEndingAt(2, 'old'));
  expect(await feed.get('0-2.ts')).toBe('old 2');
  Object.assign(feed.files, windowEndingAt(5, 'old'));
  server.clock.advance(6);
  expect(await feed.state()).toBe('healthy');

  Object.assign(feed.files, windowEndingAt(2, 'new'));
  server.clock.advance(1);
  expect(await feed.state()).toBe('feed_restarting');
  Object.assign(feed.files, windowEndingAt(4, 'new'));
  server.clock.advance(6);
  expect(namesIn(await feed.get('master.m3u8'))).toContain('0-2.ts');
  expect(await feed.get('0-2.ts')).toBe('new 2');
});

test.each([
  ['address_failed', undefined],
  ['feed_not_hls', '<!doctype html>'],
  ['feed_not_hls', m3u8('#EXTINF:-1,A list of channels', 'one.m3u8')],
  ['feed_ended', `${livePlaylist(0, ['0.ts'])}#EXT-X-ENDLIST`],
  ['feed_stalled', livePlaylist(0, [])],
  ['address_failed', livePlaylist(0, ['missing.ts'])],
  [
    'feed_protected',
    livePlaylist(0, [
      ['#EXT-X-KEY:METHOD=SAMPLE-AES,URI="k",KEYFORMAT="com.apple.streamingkeydelivery"', '0.ts'],
    ]),
  ],
])('tells the editor of %s', async (code, playlist) => {
  expect(await (await relayed({ '/live.m3u8': playlist })).state()).toBe(code);
});

test('refuses a playlist entry on a host that is not listed', async () => {
  const feed = await relayed({ '/0.ts': 'private' });
  feed.files['/live.m3u8'] = livePlaylist(0, [feed.url('/0.ts', 'localhost')]);
  expect(await feed.state()).toBe('address_private');
  expect(await outcomeOf(feed.get('0-0.ts'))).toBe('channel_off_air');
  expect(feed.requests).not.toContain('/0.ts');
});
