import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Settings } from '../../settings';

export function sendSecurityHeaders(http: FastifyInstance, { PUBLIC_URL, APP_SENTRY_DSN }: Settings): void {
  const own = ["'self'", 'blob:', 'data:'];
  const setHeaders = helmet({
    contentSecurityPolicy: {
      directives: {
        imgSrc: own,
        mediaSrc: own,
        workerSrc: ["'self'", 'blob:'],
        connectSrc: [
          ...own,
          PUBLIC_URL.replace(/^http/, 'ws'),
          ...(APP_SENTRY_DSN ? [new URL(APP_SENTRY_DSN).origin] : []),
        ],
        // Every address in the app is relative, so there is nothing to upgrade.
        upgradeInsecureRequests: null,
      },
    },
    // Posters are public, and the web app may be served from another origin.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });

  http.addHook('onRequest', (request, reply, done) => {
    // Segments are nearly all of the requests, and none is ever shown as a page.
    if (request.url.startsWith('/play/')) done();
    else setHeaders(request.raw, reply.raw, () => done());
  });
}
