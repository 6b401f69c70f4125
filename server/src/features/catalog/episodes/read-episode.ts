import type { MarkedEpisode } from '@movietv/domain/catalog/episodes-api';
import { notFound } from '@movietv/domain/errors';
import type { Database } from '../../../infra/database';
import { episodeOfMoment } from '../sql-fragments';
import { loadSlots } from '../video-slots';
import { introOf } from './marks';

export async function readEpisode(db: Database, id: string): Promise<MarkedEpisode> {
  const episode = await db
    .selectFrom('episodes')
    .selectAll()
    .select((eb) => {
      const other = eb
        .selectFrom('episodes as other')
        .select('other.id')
        .whereRef('other.titleId', '=', 'episodes.titleId')
        .limit(1);
      return [
        eb
          .selectFrom('titles')
          .select('titles.name')
          .whereRef('titles.id', '=', 'episodes.titleId')
          .$asScalar()
          .$notNull()
          .as('titleName'),
        other
          .whereRef('other.number', '<', 'episodes.number')
          .orderBy('other.number', 'desc')
          .as('previousId'),
        other.whereRef('other.number', '>', 'episodes.number').orderBy('other.number').as('nextId'),
      ];
    })
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const [slotOf, moments] = await Promise.all([
    loadSlots(db, [episode]),
    db
      .selectFrom('artistMoments')
      .selectAll()
      .where('titleId', '=', episode.titleId)
      .where(episodeOfMoment, '=', id)
      .orderBy('startSec')
      .orderBy('position')
      .execute(),
  ]);
  return { ...episode, ...slotOf(episode), intro: introOf(episode), moments };
}
