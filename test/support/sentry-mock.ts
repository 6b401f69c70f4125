import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** Takes Sentry's place on loopback. `received` holds each request whole: address, headers and body. */
export async function startSentryMock() {
  const received = [];
  const http = createServer(async (request, response) => {
    received.push([request.url, JSON.stringify(request.headers), await text(request)].join('\n'));
    response.writeHead(200, { 'access-control-allow-origin': '*', connection: 'close' }).end('{}');
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  return { dsn: `http://key@127.0.0.1:${http.address().port}/1`, received, close: () => void http.close() };
}
