import { notFound } from '@movietv/domain/errors';
import { liveApi } from '@movietv/domain/live/api';
import { serve } from '../../infra/http/serve';
import type { Feature } from '../../services';
import { cardMaker, listChannelCards } from './channel-cards';
import { createRelay } from './relay';

export const live: Feature = {
  routes(http, services) {
    const { db, clock } = services;
    http.decorate('relay', createRelay(services));

    serve(http, liveApi.channels, () => listChannelCards(db, clock.now()));

    serve(http, liveApi.channel, async ({ params: { id } }) => {
      const toCard = await cardMaker(db, clock.now(), id);
      const channel = db.selectFrom('channels').selectAll().where('id', '=', id).where('isLive', '=', true);
      return toCard(await channel.executeTakeFirstOrThrow(notFound));
    });
  },
};
