import type { EpisodeCard } from '@movietv/domain/library/progress';
import { imageUrl } from '@movietv/domain/media/image-address';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../infra/database';

export interface EpisodeCardRow extends Omit<EpisodeCard, 'stillUrl'> {
  stillKey: string | null;
}

/** The episodes that are ready, each with the viewer's progress. `toEpisodeCard` finishes each row. */
export function selectEpisodeCards(
  db: Database,
  viewerId: string,
): SelectQueryBuilder<Tables, 'episodes', EpisodeCardRow> {
  return db
    .selectFrom('episodes')
    .leftJoin('watchProgress as progress', (join) =>
      join.onRef('progress.episodeId', '=', 'episodes.id').on('progress.userId', '=', viewerId),
    )
    .where('episodes.videoKey', 'is not', null)
    .select([
      'episodes.id',
      'episodes.number',
      'episodes.name',
      'episodes.durationSec',
      sql<string | null>`(select still_key from videos where key = episodes.video_key)`.as('stillKey'),
      // The video may since have been replaced by a shorter one.
      sql<number>`least(coalesce(progress.position_sec, 0), episodes.duration_sec)`.as('positionSec'),
      sql<boolean>`progress.completed is true`.as('completed'),
    ]);
}

export const toEpisodeCard = (row: EpisodeCardRow): EpisodeCard => ({
  ...row,
  stillUrl: imageUrl(row.stillKey),
});
