import { resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import { notFound } from '@movietv/domain/errors';
import { isScreenPath } from '@movietv/domain/screen-paths';
import type { FastifyInstance } from 'fastify';

const NAMED_BY_CONTENT = /[0-9a-f]{32}[^/]*$/;

/** Serves the web build, if there is one. */
export async function serveWebApp(http: FastifyInstance, folder: string | undefined): Promise<void> {
  if (folder) {
    await http.register(fastifyStatic, {
      root: resolve(folder),
      wildcard: false,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, path) {
        reply.header(
          'cache-control',
          NAMED_BY_CONTENT.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }
  http.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!folder || !wantsPage || !isScreenPath(request.url)) throw notFound();
    return reply.sendFile('index.html');
  });
}
