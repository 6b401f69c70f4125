import { statfs } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream/promises';
import { errorStatuses } from '@movietv/domain/errors';
import { MAX_VIDEO_BYTES, UPLOADS_PATH } from '@movietv/domain/media/rules';
import { Server } from '@tus/server';
import type { FastifyReply } from 'fastify';
import type { Services } from '../../../services';
import { saysDiskFull } from '../ffmpeg';
import { keepUpload } from './remove-unused-upload';
import { uploadLock } from './upload-lock';
import { openUploadStore } from './upload-store';

const FULL_BELOW_BYTES = 16 * 1024 ** 2;
const MAX_DISCARD_MS = 30_000;

/** How long a request may go on after it was asked to give up its upload. */
const LAST_WRITES_MS = 100;

interface Refusal {
  status_code: number;
  body: string;
}

/** Answers one request of the tus protocol. The process keeps nothing of it, so any other can take the next. */
export async function answerUpload(
  services: Services,
  request: IncomingMessage,
  reply: FastifyReply,
): Promise<void> {
  const tus = new Server({
    path: UPLOADS_PATH,
    datastore: await openUploadStore(services),
    locker: { newLock: (id) => uploadLock(services, id) },
    lockDrainTimeout: LAST_WRITES_MS,
    maxSize: MAX_VIDEO_BYTES,
    relativeLocation: true,
    disableTerminationForFinishedUploads: true,
    allowedOrigins: services.settings.APP_ORIGINS,
    onIncomingRequest: (_request, id) => keepUpload(services, id),
    async onResponseError(_request, error) {
      const [refusal] = await Promise.all([explainFailure(services, error), discardBody(request)]);
      return refusal;
    },
  });
  await tus.handle(request, reply.hijack().raw);
}

/** tus hangs up after a refusal. A client or proxy that is still sending would see that, and not the reason. */
async function discardBody(request: IncomingMessage): Promise<void> {
  request.removeAllListeners('data').resume();
  await finished(request, { signal: AbortSignal.timeout(MAX_DISCARD_MS) }).catch(() => {});
}

/** The protocol's own refusals go out as they are. */
async function explainFailure(services: Services, err: Error | Refusal): Promise<Refusal> {
  if ('status_code' in err && err.status_code < 500) return err;
  services.log.error({ err }, 'could not store an upload');
  // For a failed write to disk, tus says only that it failed.
  const isFull = err instanceof Error ? saysDiskFull(err.message) : await isDiskFull(services);
  const code = isFull ? 'storage_full' : 'server_error';
  return { status_code: errorStatuses[code], body: JSON.stringify({ code, details: {} }) };
}

async function isDiskFull({ settings }: Services): Promise<boolean> {
  const { bavail, bsize } = await statfs(settings.MEDIA_DIR);
  return bavail * bsize < FULL_BELOW_BYTES;
}
