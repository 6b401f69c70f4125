import { titlesApi } from '@movietv/domain/catalog/titles-api';
import type { Core } from '../../../infra/core';
import type { Http } from '../../../infra/http/http';
import { serve } from '../../../infra/http/serve';
import { deleteTitle, restoreTitle } from '../deletion';
import { listTitles } from './list-titles';
import { draftPoster } from './posters';
import { readTitle } from './read-title';
import { createTitle, saveTitle } from './save-title';
import { addStill, removeStill } from './stills';
import { removeTrailer, replaceTrailer } from './trailer';

export function serveTitles(http: Http, core: Core): void {
  const { db } = core;
  serve(http, titlesApi.list, ({ query }) => listTitles(db, query));
  serve(http, titlesApi.create, ({ body }) => createTitle(core, body));
  serve(http, titlesApi.get, ({ params }) => readTitle(db, params.id));
  serve(http, titlesApi.save, ({ params, body }) => saveTitle(db, params.id, body));
  serve(http, titlesApi.remove, ({ params }) => deleteTitle(core, params.id));
  serve(http, titlesApi.restore, ({ params }) => restoreTitle(db, params.id));

  serve(http, titlesApi.draftPoster, ({ file }) => draftPoster(core, file));
  serve(http, titlesApi.addStill, ({ params, file }) => addStill(core, params.id, file));
  serve(http, titlesApi.removeStill, ({ params }) => removeStill(db, params.id));
  serve(http, titlesApi.setTrailer, ({ params, body }) => replaceTrailer(core, params.id, body));
  serve(http, titlesApi.removeTrailer, ({ params }) => removeTrailer(core, params.id, params.key));
}
