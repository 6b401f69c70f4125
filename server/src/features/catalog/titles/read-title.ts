import { titleStanding } from '@movietv/domain/catalog/standing';
import type { EditedTitle } from '@movietv/domain/catalog/titles-api';
import { notFound } from '@movietv/domain/errors';
import { imageUrl } from '@movietv/domain/media/image-address';
import { sql } from 'kysely';
import type { Database } from '../../../infra/database';
import { episodeOfMoment, pendingStatuses } from '../sql-fragments';
import { loadSlots } from '../video-slots';
import { findStills } from './stills';

export async function readTitle(db: Database, id: string): Promise<EditedTitle> {
  const [episodes, moments, stills] = await Promise.all([
    db.selectFrom('episodes').selectAll().where('titleId', '=', id).orderBy('number').execute(),
    countMoments(db, id),
    findStills(db, id),
  ]);
  // After its episodes, so that the answer in which the last one is ready never says that the title still waits.
  const title = await db
    .selectFrom('titles')
    .selectAll()
    .select([
      pendingStatuses.as('pendingStatuses'),
      sql<number>`(select count(*) from entitlements where title_id = titles.id and status = 'active')`.as(
        'buyers',
      ),
    ])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const trailer = { videoKey: title.trailerKey, pendingVideoKey: title.pendingTrailerKey };
  const slotOf = await loadSlots(db, [trailer, ...episodes]);
  return {
    ...title,
    fields: title,
    standing: titleStanding(title),
    episodes: episodes.map((episode) => ({
      ...episode,
      ...slotOf(episode),
      momentCount: moments.get(episode.id) ?? 0,
    })),
    trailer: slotOf(trailer),
    stills: stills.map((still) => ({ id: still.id, url: imageUrl(still.imageKey) })),
  };
}

async function countMoments(db: Database, titleId: string): Promise<Map<string | null, number>> {
  const counts = await db
    .selectFrom('artistMoments')
    .select(({ fn }) => [episodeOfMoment.as('episode'), fn.countAll<number>().as('count')])
    .where('titleId', '=', titleId)
    .groupBy('episode')
    .execute();
  return new Map(counts.map(({ episode, count }) => [episode, count]));
}
