import { libraryApi } from '@movietv/domain/library/api';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { serve } from '../../infra/http/serve';
import type { Feature } from '../../services';
import { like, unlike } from './likes';
import { listLiked, listPurchased, listWatched } from './my-lists';
import { saveProgress, stopContinuing } from './progress';

export const library: Feature = {
  routes(http, { db, clock }) {
    serve(http, libraryApi.setLike, ({ viewer, params: { titleId }, body }) =>
      body.liked ? like(db, viewer.id, titleId, clock.now()) : unlike(db, viewer.id, titleId),
    );

    serve(http, libraryApi.saveProgress, ({ viewer, params, body }) =>
      saveProgress(db, {
        userId: viewer.id,
        episodeId: params.episodeId,
        positionSec: body.positionSec,
        watchedAt: subMilliseconds(clock.now(), body.ageMs),
      }),
    );

    serve(http, libraryApi.stopContinuing, ({ viewer, params }) =>
      stopContinuing(db, viewer.id, params.titleId, clock.now()),
    );

    serve(http, libraryApi.liked, ({ viewer, query }) => listLiked(db, viewer, query.cursor));
    serve(http, libraryApi.purchased, ({ viewer, query }) => listPurchased(db, viewer, query.cursor));
    serve(http, libraryApi.watched, ({ viewer, query }) => listWatched(db, viewer, query.cursor));
  },
};
