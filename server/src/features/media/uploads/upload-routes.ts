import { errorStatuses, notFound } from '@movietv/domain/errors';
import { MAX_VIDEO_BYTES, UPLOADS_PATH } from '@movietv/domain/media/rules';
import { uploadId } from '@movietv/domain/media/video';
import { Server } from '@tus/server';
import type { Http } from '../../../infra/http/http';
import type { Services } from '../../../services';
import { keepUpload } from './remove-unused-upload';
import { isStoreFull, uploadStore } from './upload-store';

const ROUTES = [
  { method: 'POST', url: UPLOADS_PATH, summary: 'Start a resumable upload of a video (tus 1.0)' },
  { method: 'HEAD', url: `${UPLOADS_PATH}/:id`, summary: 'How much of an upload has arrived' },
  { method: 'PATCH', url: `${UPLOADS_PATH}/:id`, summary: 'Send more of an upload' },
  { method: 'DELETE', url: `${UPLOADS_PATH}/:id`, summary: 'Give up an unfinished upload' },
];

export async function serveUploads(http: Http, services: Services): Promise<void> {
  const tus = new Server({
    path: UPLOADS_PATH,
    datastore: uploadStore(services.settings),
    maxSize: MAX_VIDEO_BYTES,
    relativeLocation: true,
    disableTerminationForFinishedUploads: true,
    allowedOrigins: services.settings.APP_ORIGINS,
    onIncomingRequest: (_request, id) => keepUpload(services, id),
    onResponseError: (_request, error) => explainFailure(services, error),
  });

  await http.register((scope, _options, done) => {
    // tus streams the body to the store itself.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', (_request, _body, parsed) => parsed(null));
    for (const { method, url, summary } of ROUTES) {
      scope.route<{ Params: { id?: string } }>({
        method,
        url,
        schema: { summary, security: [{ session: ['editor'] }] },
        async onRequest(request) {
          await http.admit(request, 'editor');
          if (!uploadId.optional().safeParse(request.params.id).success) throw notFound();
        },
        handler: (request, reply) => tus.handle(request.raw, reply.hijack().raw),
      });
    }
    done();
  });
}

interface Refusal {
  status_code: number;
  body: string;
}

/** The protocol's own refusals go out as they are. For any failed write, tus says only that it failed. */
async function explainFailure({ settings, log }: Services, err: Error | Refusal): Promise<Refusal> {
  if ('status_code' in err && err.status_code < 500) return err;
  log.error({ err }, 'could not store an upload');
  const code = (await isStoreFull(settings)) ? 'storage_full' : 'server_error';
  return { status_code: errorStatuses[code], body: JSON.stringify({ code, details: {} }) };
}
