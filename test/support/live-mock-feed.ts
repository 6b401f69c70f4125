import { once } from 'node:events';
import { createServer } from 'node:http';
import { onTestFinished } from 'vitest';

/**
 * A web server on loopback for the running test. `files` maps a path to its content, or to a handler.
 * `requests` lists the paths that were asked for.
 */
export async function startMockFeed(files = {}) {
  const requests = [];
  const http = createServer((request, response) => {
    const [path] = request.url.split('?');
    requests.push(path);
    const file = files[path];
    if (typeof file === 'function') file(request, response);
    else response.writeHead(file === undefined ? 404 : 200).end(file);
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => http.close().closeAllConnections());
  const { port } = http.address();
  return { files, requests, url: (path, host = '127.0.0.1') => `http://${host}:${port}${path}` };
}

export const redirectTo = (location) => (_request, response) => response.writeHead(302, { location }).end();

export const m3u8 = (...lines) => ['#EXTM3U', ...lines.flat(2), ''].join('\n');

/** A live playlist of two-second segments, numbered from `first`. An entry may be a list that starts with tags. */
export const livePlaylist = (first, entries) =>
  m3u8(
    '#EXT-X-VERSION:7',
    '#EXT-X-TARGETDURATION:2',
    `#EXT-X-MEDIA-SEQUENCE:${first}`,
    entries.map((entry) => [[entry].flat().slice(0, -1), '#EXTINF:2.000,', [entry].flat().at(-1)].flat()),
  );
