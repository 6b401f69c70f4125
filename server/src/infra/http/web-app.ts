import { resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import { notFound } from '@movietv/domain/errors';
import type { FastifyInstance } from 'fastify';

const SERVER_PATHS = /^\/(api|auth|play|images)\//;

/** Serves the web build, if there is one. The app routes in the browser, so any other page is index.html. */
export async function serveWebApp(http: FastifyInstance, folder: string | undefined): Promise<void> {
  if (folder) await http.register(fastifyStatic, { root: resolve(folder), wildcard: false });
  http.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!folder || !wantsPage || SERVER_PATHS.test(request.url)) throw notFound();
    return reply.sendFile('index.html');
  });
}
