import { episodesApi } from '@movietv/domain/catalog/episodes-api';
import { momentsApi } from '@movietv/domain/catalog/moments-api';
import type { Core } from '../../../infra/core';
import type { Http } from '../../../infra/http/http';
import { serve } from '../../../infra/http/serve';
import { deleteEpisode } from '../deletion';
import { suggestArtists } from './artists';
import { dropPendingVideo, replaceEpisodeVideo } from './episode-video';
import { addEmptyEpisodes, updateEpisode } from './episodes';
import { addMoment, markEpisode, updateMoment } from './marks';
import { readEpisode } from './read-episode';

export function serveEpisodes(http: Http, core: Core): void {
  const { db } = core;
  serve(http, episodesApi.add, ({ params, body }) => addEmptyEpisodes(db, params.id, body.episodes));
  serve(http, episodesApi.get, ({ params }) => readEpisode(db, params.id));
  serve(http, episodesApi.update, ({ params, body }) => updateEpisode(db, params.id, body));
  serve(http, episodesApi.remove, ({ params }) => deleteEpisode(core, params.id));
  serve(http, episodesApi.setVideo, async ({ params, body: { was, ...source } }) => {
    await replaceEpisodeVideo(core, params.id, { source, was });
  });
  serve(http, episodesApi.dropPendingVideo, ({ params }) => dropPendingVideo(core, params.id, params.key));

  serve(http, episodesApi.mark, ({ params, body }) => markEpisode(db, params.id, body));
  serve(http, momentsApi.add, ({ params, body }) => addMoment(db, params.id, body));
  serve(http, momentsApi.update, ({ params, body }) => updateMoment(db, params.id, body));
  serve(http, momentsApi.remove, async ({ params }) => {
    await db.deleteFrom('artistMoments').where('id', '=', params.id).execute();
  });
  serve(http, momentsApi.artists, ({ params, query }) => suggestArtists(db, params.id, query.q));
}
