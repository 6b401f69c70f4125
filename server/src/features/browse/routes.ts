import { browseApi } from '@movietv/domain/browse/api';
import { serve } from '../../infra/http/serve';
import type { Feature } from '../../services';
import { readHome } from './home';
import { readTitle } from './title-detail';
import { listTitles } from './title-lists';

export const browse: Feature = {
  routes(http, { db, clock }) {
    serve(http, browseApi.home, ({ viewer }) => readHome(db, viewer, clock.now()));
    serve(http, browseApi.titles, ({ viewer, query }) => listTitles(db, viewer, query));
    serve(http, browseApi.title, ({ viewer, params }) => readTitle(db, viewer, params.titleId, clock.now()));
  },
};
