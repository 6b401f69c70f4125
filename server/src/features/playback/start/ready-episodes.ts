import { notFound } from '@movietv/domain/errors';
import { imageUrl } from '@movietv/domain/media/image-address';
import type { PlaybackEpisode } from '@movietv/domain/playback/playback';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../../infra/database';
import type { VideoRow } from '../../media/tables';

const VIDEO_COLUMNS = ['key', 'rungs', 'audioTracks', 'thumbnails', 'stillKey'] as const;

type Episode = Selectable<Tables['episodes']>;
type ReadyEpisode = Episode & Pick<VideoRow, (typeof VIDEO_COLUMNS)[number]>;

/** The episodes whose video is ready, each with that video's columns. */
export const readyEpisodes = (
  db: Database,
): SelectQueryBuilder<Tables, 'episodes' | 'videos', ReadyEpisode> =>
  db
    .selectFrom('episodes')
    .innerJoin('videos', 'videos.key', 'episodes.videoKey')
    .selectAll('episodes')
    .select(VIDEO_COLUMNS);

export const requireReadyEpisode = (db: Database, id: string): Promise<ReadyEpisode> =>
  readyEpisodes(db).where('id', '=', id).executeTakeFirstOrThrow(notFound);

export function describeEpisode({
  id,
  number,
  name,
  stillKey,
}: Episode & Pick<VideoRow, 'stillKey'>): PlaybackEpisode {
  return { id, number, name, stillUrl: imageUrl(stillKey) };
}
