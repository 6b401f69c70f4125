import { chatApi } from '@movietv/domain/chat/api';
import { serve } from '../../infra/http/serve';
import type { Feature } from '../../services';
import { blockViewer, listBlocks, unblockViewer } from './blocks';
import { loadHistory } from './history';
import { reportMessage } from './moderation/reports';
import { serveModeration } from './moderation/routes';
import { pruneChat } from './prune';
import { requireReader } from './room-access';
import { serveSockets } from './sockets/routes';

export const chat: Feature = {
  jobs: [pruneChat],
  async routes(http, services) {
    const { db } = services;

    serve(http, chatApi.history, async ({ viewer, query }) => {
      await requireReader(services, viewer, query.room);
      return loadHistory(db, query.room);
    });

    serve(http, chatApi.report, ({ viewer, params, body }) =>
      reportMessage(services, viewer, Number(params.messageId), body.reason),
    );

    serve(http, chatApi.blocks, ({ viewer }) => listBlocks(db, viewer.id));
    serve(http, chatApi.block, ({ viewer, params }) => blockViewer(db, viewer.id, params.userId));
    serve(http, chatApi.unblock, ({ viewer, params }) => unblockViewer(db, viewer.id, params.userId));

    serveModeration(http, services);
    await serveSockets(http, services);
  },
};
