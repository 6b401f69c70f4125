/// <reference lib="webworker" />
import { isScreenPath } from '@movietv/domain/screen-paths';
import { clientsClaim } from 'workbox-core';
import { CacheExpiration, ExpirationPlugin } from 'workbox-expiration';
import { matchPrecache, precache } from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';
import { CacheFirst, NetworkOnly } from 'workbox-strategies';

declare const self: ServiceWorkerGlobalScope;

const ARTWORK = 'artwork';
/** Workbox counts files, not bytes. This many stay under 200 MB at 400 KB each, several times a usual one. */
const ARTWORK_LIMIT = { maxEntries: 500 };

// No `skipWaiting`: a new version takes over once every tab has closed, so an open one keeps its own code.
precache(self.__WB_MANIFEST);
clientsClaim();

// Not only this version's files, since a page that was reloaded may be of the version that is waiting.
registerRoute(
  ({ url }) => url.pathname.startsWith('/_expo/'),
  async ({ request }) => (await caches.match(request)) ?? fetch(request),
);

// The page itself comes from the server whenever that answers, so every load starts the latest version.
const network = new NetworkOnly({ networkTimeoutSeconds: 4 });
registerRoute(
  ({ request, url }) => request.mode === 'navigate' && isScreenPath(url.pathname),
  async (visit) => {
    const page = await network.handle(visit).catch(() => undefined);
    if (page && page.status < 500) return page;
    return (await matchPrecache('/index.html')) ?? fetch(visit.request);
  },
);

registerRoute(
  ({ sameOrigin, url }) => sameOrigin && url.pathname.startsWith('/images/'),
  new CacheFirst({
    cacheName: ARTWORK,
    plugins: [new ExpirationPlugin({ ...ARTWORK_LIMIT, purgeOnQuotaError: true })],
  }),
);

self.addEventListener('message', (event) => {
  if (event.data !== 'forget artwork') return;
  event.waitUntil(
    Promise.all([caches.delete(ARTWORK), new CacheExpiration(ARTWORK, ARTWORK_LIMIT).delete()]),
  );
});

// Nothing above answers these. A browser that can be told so does not wake the worker for them.
self.addEventListener('install', (event: ExtendableEvent & { addRoutes?: (rules: object[]) => unknown }) => {
  event.addRoutes?.(
    ['/api/*', '/play/*'].map((urlPattern) => ({ condition: { urlPattern }, source: 'network' })),
  );
});
