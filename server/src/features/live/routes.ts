import { liveApi } from '@movietv/domain/live/api';
import { serve } from '../../infra/http/serve';
import type { Feature } from '../../services';
import { findChannelCard, listChannelCards } from './channel-cards';
import { checkFeeds } from './check-feeds';
import { serveChannelEditor } from './editor-routes';
import { refreshGuide, refreshGuides } from './guide/refresh';
import { serveGuides } from './guide/routes';
import { createRelay } from './relay';

export const live: Feature = {
  routes(http, services) {
    const { db, clock } = services;
    http.decorate('relay', createRelay(services));

    serve(http, liveApi.channels, () => listChannelCards(db, clock.now()));

    serve(http, liveApi.channel, ({ params }) => findChannelCard(db, clock.now(), params.id));

    serveChannelEditor(http, services);
    serveGuides(http, services);
  },
  jobs: [checkFeeds, refreshGuides, refreshGuide],
};
