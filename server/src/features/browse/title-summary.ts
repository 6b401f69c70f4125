import { titleAccess } from '@movietv/domain/billing/access';
import { salePrice } from '@movietv/domain/billing/price';
import type { TitleSummary } from '@movietv/domain/browse/api';
import type { Database } from '../../infra/database';
import type { Viewer } from '../../infra/http/viewer';
import { holdsPass } from '../billing/access';
import { toEpisodeCard } from '../library/episode-cards';
import { selectTitleCards, toTitleCard } from '../library/title-cards';
import { episodeToPlay } from './up-next';

export async function findTitleSummary(
  db: Database,
  viewer: Viewer,
  titleId: string,
  now: Date,
): Promise<TitleSummary | null> {
  const row = await selectTitleCards(db, viewer)
    .where('titles.id', '=', titleId)
    .select([
      'titles.synopsis',
      'titles.visible',
      'titles.trailerKey',
      holdsPass(viewer.id, now).as('hasPass'),
      episodeToPlay(db, viewer.id).as('upNext'),
    ])
    .executeTakeFirst();
  if (!row) return null;
  return {
    ...toTitleCard(row, viewer),
    access: titleAccess(row),
    fullPrice: salePrice(row, false),
    hasTrailer: row.trailerKey !== null,
    upNext: row.upNext && toEpisodeCard(row.upNext),
  };
}
