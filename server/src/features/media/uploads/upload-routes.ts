import { notFound } from '@movietv/domain/errors';
import { UPLOADS_PATH } from '@movietv/domain/media/rules';
import { uploadId } from '@movietv/domain/media/video';
import type { Http } from '../../../infra/http/http';
import type { Services } from '../../../services';
import { answerUpload } from './answer-upload';

const ROUTES = [
  { method: 'POST', url: UPLOADS_PATH, summary: 'Start a resumable upload of a video (tus 1.0)' },
  { method: 'HEAD', url: `${UPLOADS_PATH}/:id`, summary: 'How much of an upload has arrived' },
  { method: 'PATCH', url: `${UPLOADS_PATH}/:id`, summary: 'Send more of an upload' },
  { method: 'DELETE', url: `${UPLOADS_PATH}/:id`, summary: 'Give up an unfinished upload' },
];

export async function serveUploads(http: Http, services: Services): Promise<void> {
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
        handler: (request, reply) => answerUpload(services, request.raw, reply),
      });
    }
    done();
  });
}
