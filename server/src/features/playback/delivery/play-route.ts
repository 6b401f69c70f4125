import { once } from 'node:events';
import { notFound } from '@movietv/domain/errors';
import type { FastifyReply } from 'fastify';
import type { Http } from '../../../infra/http/http';
import { createFileCache } from '../../../infra/storage/file-cache';
import { isStorageKey } from '../../../infra/storage/storage';
import type { Services } from '../../../services';
import { requireVideo } from '../../media/find-videos';
import { MASTER_FILE, videoFile } from '../../media/hls/files';
import { masterPlaylist } from '../../media/hls/master-playlist';
import { mediaType } from '../../media/hls/media-types';
import { loadLease } from '../leases';
import { rememberLeases } from './lease-memory';
import { sendBytes, sendFile } from './send-file';

/** A shared cache would answer without the access check, and a browser's would leave video on the device. */
const NEVER_KEPT = 'private, no-store';
const THUMBNAILS_KEPT = 'private, max-age=3600, immutable';

/** The internal location of deploy/nginx.conf. */
const NGINX_MEDIA = '/_media/';

interface PlayRoute {
  Params: { signature: string; encode: string; file: string };
  Querystring: { rung?: string };
}

export function servePlayFiles(http: Http, services: Services): void {
  const { db, storage, bucket, settings } = services;
  const findLease = rememberLeases(services, (signature, encode) => loadLease(services, signature, encode));
  const cache = createFileCache(storage, settings.SEGMENT_CACHE_MB * 2 ** 20);

  async function sendUncached(reply: FastifyReply, key: string): Promise<void> {
    const size = await storage.readInto(key, () => undefined);
    await sendFile(reply, storage, key, size === undefined ? undefined : { size });
  }

  http.get<PlayRoute>(
    '/play/:signature/:encode/:file',
    {
      schema: {
        summary: "A playlist, segment or thumbnail sheet, while its playback's lease lasts",
        security: [],
      },
      // Spares each segment the making of a logger of its own.
      childLoggerFactory: (logger) => logger,
    },
    async ({ params: { signature, encode, file }, query, headers }, reply) => {
      // A pipelined response has no socket until its turn, and is never told if its client leaves before then.
      if (!reply.raw.socket) await once(reply.raw, 'socket');
      const { channelId, purpose } = await findLease(signature, encode);
      if (!isStorageKey(file)) throw notFound();

      const key = videoFile(encode, file);
      const rung = Number(query.rung) || undefined;
      if (file.endsWith('.jpg')) reply.type('image/jpeg').header('cache-control', THUMBNAILS_KEPT);
      else reply.type(mediaType(file)).header('cache-control', NEVER_KEPT);

      if (channelId) {
        const { body, type } = await http.relay.file(channelId, file, rung);
        sendBytes(reply.type(type), body);
      } else if (file === MASTER_FILE) {
        sendBytes(reply, Buffer.from(masterPlaylist(await requireVideo(db, encode), rung)));
      } else if (!bucket && headers['x-sendfile-type'] === 'X-Accel-Redirect') {
        reply.header('x-accel-redirect', NGINX_MEDIA + key).send();
      } else if (purpose === 'preview') {
        // An encode that runs again writes its files anew, so nothing may be kept of one that is not ready.
        await sendUncached(reply, key);
      } else {
        await cache.lend(key, (found) => sendFile(reply, storage, key, found));
      }
      return reply;
    },
  );
}
