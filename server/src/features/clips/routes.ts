import { clipsApi } from '@movietv/domain/clips/api';
import { notFound } from '@movietv/domain/errors';
import { serve } from '../../infra/http/serve';
import type { Feature } from '../../services';
import { captureClipFrame } from './capture-frame';
import { createClip } from './create-clip';
import { listClips } from './list-clips';

export const clips: Feature = {
  jobs: [captureClipFrame],
  routes(http, services) {
    const { db } = services;

    serve(http, clipsApi.list, ({ viewer, query }) => listClips(services, viewer.id, query.cursor));

    serve(http, clipsApi.create, ({ viewer, body }) => createClip(services, viewer.id, body));

    serve(http, clipsApi.rename, async ({ viewer, params, body }) => {
      await db
        .updateTable('clips')
        .set(body)
        .where('id', '=', params.id)
        .where('userId', '=', viewer.id)
        .returning('id')
        .executeTakeFirstOrThrow(notFound);
    });

    serve(http, clipsApi.remove, async ({ viewer, params }) => {
      await db
        .deleteFrom('clips')
        .where('id', '=', params.id)
        .where('userId', '=', viewer.id)
        .returning('id')
        .executeTakeFirstOrThrow(notFound);
    });
  },
};
