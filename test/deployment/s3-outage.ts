import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { onTestFinished } from 'vitest';

/** Stands before a bucket, at `address`, and answers 503 to each request for which `hits` is true. */
export async function startOutage(bucketAddress) {
  const { origin, pathname } = new URL(bucketAddress);
  const outage = { hits: () => false };
  const proxy = createServer((request, response) => {
    if (outage.hits(request)) return request.resume().on('end', () => response.writeHead(503).end());
    const { method, headers, url } = request;
    const relay = (answer) => answer.pipe(response.writeHead(answer.statusCode, answer.headers));
    request.pipe(forward(origin + url, { method, headers }, relay).on('error', () => response.destroy()));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => proxy.close().closeAllConnections());
  return Object.assign(outage, { address: `http://127.0.0.1:${proxy.address().port}${pathname}` });
}
