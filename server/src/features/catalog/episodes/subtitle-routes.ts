import { subtitlesApi, type TrackPreview } from '@movietv/domain/catalog/subtitles-api';
import { notFound } from '@movietv/domain/errors';
import { decodeHTML } from 'entities';
import type { Core } from '../../../infra/core';
import type { Http } from '../../../infra/http/http';
import { serve } from '../../../infra/http/serve';
import { labelTrack } from '../../media/hls/track-label';
import { addSubtitleTracks, removeSubtitleTrack } from '../../media/subtitle-tracks';
import type { CueTrack } from '../../media/subtitles/cue';
import { readSubtitles } from '../../media/subtitles/read-subtitles';
import { requireEpisode } from '../locks';

const CUES_SHOWN = 3;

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

  serve(http, subtitlesApi.preview, ({ file, query }) => readSubtitles(file, query.fileName).map(toPreview));

  serve(http, subtitlesApi.add, ({ params, file, query }) => {
    const tracks = readSubtitles(file, query.fileName);
    return changeTracks(params.id, (needs, key) => addSubtitleTracks(needs, key, tracks));
  });

  serve(http, subtitlesApi.remove, ({ params }) =>
    changeTracks(params.id, (needs, key) => removeSubtitleTrack(needs, key, params.trackId)),
  );
}

function toPreview({ language, cues }: CueTrack): TrackPreview {
  return {
    ...labelTrack({ language }, '', []),
    cueCount: cues.length,
    firstCues: cues.slice(0, CUES_SHOWN).map(({ startMs, text }) => ({
      startSec: startMs / 1000,
      text: decodeHTML(text.replace(/<[^>]*>/g, '')),
    })),
  };
}
