import { salePrice } from '@movietv/domain/billing/price';
import type { TitleCard } from '@movietv/domain/library/title-card';
import { imageUrl } from '@movietv/domain/media/image-address';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../infra/database';
import type { Viewer } from '../../infra/http/viewer';
import { ownsTitle } from '../billing/access';

export interface TitleCardRow extends Omit<TitleCard, 'posterUrl' | 'stillUrl'> {
  posterKey: string | null;
  stillKey: string | null;
  isNewRelease: boolean;
  discountEligible: boolean;
}

const firstStill = sql`(select image_key from stills where title_id = titles.id order by position limit 1)`;

const firstFrame = sql`(select still_key from videos where key = (
  select video_key from episodes where title_id = titles.id and video_key is not null order by number limit 1))`;

/** SQL: the viewer may open this row of `titles`. A film stays open to its owner once it is off the shelves. */
export const isOpenTo = (viewerId: string): RawBuilder<boolean> =>
  sql`(titles.visible or ${ownsTitle(viewerId, sql.ref('titles.id'))})`;

/** The titles that a viewer may open, to be narrowed and ordered. `toTitleCard` finishes each row. */
export function selectTitleCards(
  db: Database,
  viewer: Viewer,
): SelectQueryBuilder<Tables, 'titles', TitleCardRow> {
  return db
    .selectFrom('titles')
    .where(isOpenTo(viewer.id))
    .select([
      'titles.id',
      'titles.kind',
      'titles.name',
      'titles.year',
      'titles.rating',
      'titles.readyEpisodes as episodeCount',
      'titles.posterKey',
      'titles.isNewRelease',
      'titles.price',
      'titles.discountEligible',
      sql<string | null>`coalesce(${firstStill}, ${firstFrame})`.as('stillKey'),
      sql<boolean>`(${firstStill} is not null)`.as('hasStills'),
      ownsTitle(viewer.id, sql.ref('titles.id')).as('owned'),
      sql<boolean>`exists (select from likes where user_id = ${viewer.id} and title_id = titles.id)`.as(
        'liked',
      ),
    ]);
}

/** Whatever else was selected stays on the card. */
export function toTitleCard<Row extends TitleCardRow>(row: Row, viewer: Viewer): Row & TitleCard {
  return {
    ...row,
    posterUrl: imageUrl(row.posterKey),
    stillUrl: imageUrl(row.stillKey),
    price: salePrice(row, viewer.hasMembership),
  };
}
