import { subtitlesApi } from '@movietv/domain/catalog/subtitles-api';
import { notFound } from '@movietv/domain/errors';
import type { Core } from '../../../infra/core';
import type { Http } from '../../../infra/http/http';
import { serve } from '../../../infra/http/serve';
import { addSubtitleTracks, removeSubtitleTrack } from '../../media/subtitle-tracks';
import { readSubtitles } from '../../media/subtitles/read-subtitles';
import { requireEpisode } from '../locks';
import { previewTrack } from './preview-track';

export function serveSubtitles(http: Http, core: Core): void {
  /** The tracks live on the video that viewers get, and pass to its replacement when that is ready. */
  function changeTracks(
    episodeId: string,
    change: (needs: Core, key: string) => Promise<void>,
  ): Promise<void> {
    return core.db.transaction().execute(async (db) => {
      const { videoKey, pendingVideoKey } = await requireEpisode(db, episodeId);
      const key = videoKey ?? pendingVideoKey;
      if (!key) throw notFound();
      await change({ ...core, db }, key);
    });
  }

  serve(http, subtitlesApi.preview, ({ file, query }) =>
    readSubtitles(file, query.fileName).map(previewTrack),
  );

  serve(http, subtitlesApi.add, ({ params, file, query }) => {
    const tracks = readSubtitles(file, query.fileName);
    return changeTracks(params.id, (needs, key) => addSubtitleTracks(needs, key, tracks));
  });

  serve(http, subtitlesApi.remove, ({ params }) =>
    changeTracks(params.id, (needs, key) => removeSubtitleTrack(needs, key, params.trackId)),
  );
}
