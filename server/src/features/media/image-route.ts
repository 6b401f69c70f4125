import { notFound } from '@movietv/domain/errors';
import type { Http } from '../../infra/http/http';
import { isStorageKey, type Storage } from '../../infra/storage/storage';

export function serveImages(http: Http, storage: Storage): void {
  http.get<{ Params: { image: string; file: string } }>(
    '/images/:image/:file',
    { schema: { summary: 'An image in one of its widths. Its content never changes.', security: [] } },
    async ({ params }, reply) => {
      const key = `images/${params.image}/${params.file}`;
      const bytes = isStorageKey(key) && (await storage.read(key));
      if (!bytes) throw notFound();
      return reply
        .type('image/webp')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(bytes);
    },
  );
}
