import { adsApi } from '@movietv/domain/ads/api';
import { MAX_AD_SEC } from '@movietv/domain/ads/rules';
import { mergeEdit } from '@movietv/domain/edits';
import { notFound } from '@movietv/domain/errors';
import { serve } from '../../infra/http/serve';
import type { Feature } from '../../services';
import { retireVideo } from '../media/retire-video';
import { queueVideo } from '../media/videos';
import { listAds } from './list-ads';

export const ads: Feature = {
  routes(http, services) {
    serve(http, adsApi.list, ({ query }) => listAds(services.db, query));

    serve(http, adsApi.create, ({ body: { name, uploadId } }) =>
      services.db.transaction().execute(async (db) => {
        const videoKey = await queueVideo(
          { ...services, db },
          { source: { uploadId }, maxSeconds: MAX_AD_SEC },
        );
        const ad = { name, videoKey, createdAt: services.clock.now() };
        return db.insertInto('ads').values(ad).returning('id').executeTakeFirstOrThrow();
      }),
    );

    serve(http, adsApi.update, ({ params: { id }, body }) =>
      services.db.transaction().execute(async (db) => {
        const ad = db.selectFrom('ads').select(['name', 'enabled']).where('id', '=', id);
        const present = await ad.forNoKeyUpdate().executeTakeFirstOrThrow(notFound);
        await db.updateTable('ads').set(mergeEdit(present, body)).where('id', '=', id).execute();
      }),
    );

    serve(http, adsApi.remove, ({ params }) =>
      services.db.transaction().execute(async (db) => {
        const { videoKey } = await db
          .deleteFrom('ads')
          .where('id', '=', params.id)
          .returning('videoKey')
          .executeTakeFirstOrThrow(notFound);
        await retireVideo({ ...services, db }, videoKey);
      }),
    );
  },
};
