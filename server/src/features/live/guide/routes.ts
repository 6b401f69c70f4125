import { guideApi } from '@movietv/domain/live/guide-api';
import type { Http } from '../../../infra/http/http';
import { serve } from '../../../infra/http/serve';
import type { Services } from '../../../services';
import { importGuide } from './guides';
import { downloadGuide } from './refresh';

export function serveGuides(http: Http, services: Services): void {
  serve(http, guideApi.upload, ({ params, query: { fileName, pick, replaces }, file }) =>
    importGuide(services, { channelId: params.id, source: fileName, linked: false }, file, {
      pick,
      was: { source: replaces },
    }),
  );

  serve(http, guideApi.link, async ({ params, body: { url, pick, replaces } }) => {
    const file = await downloadGuide(services, url);
    return importGuide(services, { channelId: params.id, source: url, linked: true }, file, {
      pick,
      was: { source: replaces },
    });
  });

  serve(http, guideApi.remove, async ({ params }) => {
    await services.db.deleteFrom('guides').where('channelId', '=', params.id).execute();
  });
}
