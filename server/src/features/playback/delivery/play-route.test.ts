import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:http';
import { connect } from 'node:net';
import { buffer, text } from 'node:stream/consumers';
import { execa } from 'execa';
import { expect, vi } from 'vitest';
import { ownServer, test } from '../../../../../test/support/api-test';
import { publishFilm } from '../../../../../test/support/films';
import { beside, playEpisode, playSegment, statusOf } from '../../../../../test/support/playbacks';
import { signInWithPass } from '../../../../../test/support/rows';
import { videoFile } from '../../media/hls/files';

test('a real film decodes through its signed address, and each rung has a master playlist', async ({
  server,
}) => {
  const film = await publishFilm(server, { size: '640x360', seconds: 4 });
  const [{ url, rungs, thumbnails }] = (await playEpisode(await signInWithPass(server), film.episodes[0]))
    .sources;
  const pictures = async (path) => {
    const { stdout } =
      await execa`ffprobe -v error -count_frames -select_streams v -show_streams -of json ${server.origin + path}`;
    return JSON.parse(stdout).streams.map((stream) => [stream.height, Number(stream.nb_read_frames)]);
  };

  expect(rungs).toHaveLength(2);
  expect(await pictures(url)).toEqual(rungs.map(({ height }) => [height, 48]));
  expect(await pictures(rungs[1].url)).toEqual([[360, 48]]);
  const sheet = await fetch(`${server.origin}${thumbnails.folderUrl}/thumbnails-0.jpg`);
  expect([sheet.status, sheet.headers.get('content-type')]).toEqual([200, 'image/jpeg']);
});

test('a segment that many ask for comes from memory, and no cache on the way may keep it', async ({
  server,
}) => {
  const { path, bytes } = await playSegment(server);
  const readInto = vi.spyOn(server.services.storage, 'readInto');

  const responses = await Promise.all(Array.from({ length: 20 }, () => fetch(server.origin + path)));

  for (const response of responses) expect(bytes.equals(await buffer(response.body))).toBe(true);
  expect(readInto.mock.calls.length).toBeOneOf([1, 2]);
  expect(Object.fromEntries(responses[0].headers)).toMatchObject({
    'cache-control': 'private, no-store',
    'content-type': 'video/mp4',
    'content-length': '50000',
  });
});

test.for([
  ['from memory', 1000],
  ['too large for memory', 200_000],
])('Range requests are answered for a file %s', async ([, size]) => {
  const server = await ownServer({ env: { SEGMENT_CACHE_MB: '1' } });
  const { path, bytes } = await playSegment(server, size);
  const last = size - 1;

  for (const [range, status, contentRange, part] of [
    ['bytes=10-19', 206, `bytes 10-19/${size}`, bytes.subarray(10, 20)],
    ['bytes=900-', 206, `bytes 900-${last}/${size}`, bytes.subarray(900)],
    ['bytes=-1', 206, `bytes ${last}-${last}/${size}`, bytes.subarray(-1)],
    ['bytes=0-99999999', 206, `bytes 0-${last}/${size}`, bytes],
    [`bytes=${size}-`, 416, `bytes */${size}`, Buffer.alloc(0)],
    ['bytes=0-1,5-6', 200, null, bytes],
    ['frames=0-1', 200, null, bytes],
  ]) {
    const response = await fetch(server.origin + path, { headers: { range } });
    expect([response.status, response.headers.get('content-range')], range).toEqual([status, contentRange]);
    expect(part.equals(await buffer(response.body)), range).toBe(true);
  }
  const head = await fetch(server.origin + path, { method: 'HEAD' });
  expect(head.headers.get('content-length')).toBe(String(size));
});

test('an address opens nothing outside its own video', async ({ server }) => {
  const { path } = await playSegment(server);
  const { videoKey } = (await playSegment(server)).episode;

  for (const file of [`..%2F${videoKey}%2F360p-0.m4s`, '.hidden', '360p-0.m4s%00', '360p-1.m4s']) {
    expect(await statusOf(server, beside(path, file)), file).toBe(404);
  }
});

/** Twelve clients that each ask a server with 64 MB for another segment of 8 MB, and read none of it. */
async function stallClients() {
  const server = await ownServer({ env: { SEGMENT_CACHE_MB: '64' } });
  const { episode, path } = await playSegment(server);
  const noise = randomBytes(8_000_100);
  const streamed = vi.spyOn(server.services.storage, 'stream');
  const clients = [];
  for (let index = 0; index < 12; index++) {
    const [file, bytes] = [`${index}.m4s`, noise.subarray(index, index + 8_000_000)];
    await server.services.storage.put(videoFile(episode.videoKey, file), bytes);
    const [response] = await once(get(server.origin + beside(path, file)), 'response');
    clients.push({ path: beside(path, file), bytes, response });
  }
  return { server, clients, streamed };
}

test('clients that stop reading hold no more than the cache, and still get their own bytes', async () => {
  const { clients, streamed } = await stallClients();

  expect(streamed).toHaveBeenCalledTimes(12 - 64 / 8);
  for (const { bytes, response } of clients) expect(bytes.equals(await buffer(response))).toBe(true);
});

test('clients that leave halfway give their memory back', async () => {
  const { server, clients, streamed } = await stallClients();
  for (const { response } of clients) response.destroy();

  await vi.waitFor(async () => {
    streamed.mockClear();
    expect(await statusOf(server, clients.at(-1).path)).toBe(200);
    expect(streamed).not.toHaveBeenCalled();
  }, 10_000);
});

test('pipelined requests are answered in turn', async ({ server }) => {
  const { path } = await playSegment(server, 10);
  const { hostname, port } = new URL(server.origin);
  const socket = connect(port, hostname);
  const request = `GET ${path} HTTP/1.1\r\nHost: ${hostname}\r\n`;

  socket.write(`${request}\r\n${request}\r\n${request}Connection: close\r\n\r\n`);

  expect((await text(socket)).match(/HTTP\/1.1 200/g)).toHaveLength(3);
});
