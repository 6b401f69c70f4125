import type { TitleCard } from '@movietv/domain/library/title-card';
import { sql } from 'kysely';
import type { Database } from '../../infra/database';
import type { Viewer } from '../../infra/http/viewer';
import { selectTitleCards, toTitleCard } from '../library/title-cards';

const MAX_SIMILAR = sql.lit(12);

/** Titles with the same artists first, then those of the same kind from the nearest years. */
export async function listSimilar(db: Database, viewer: Viewer, title: TitleCard): Promise<TitleCard[]> {
  const withSameArtists = sql`array(
    select shared.title_id
    from (select distinct artist_name from artist_moments where title_id = ${title.id}) artist,
    lateral (
      select distinct title_id from artist_moments
      where artist_name = artist.artist_name and title_id <> ${title.id}
      order by title_id limit ${MAX_SIMILAR}) shared)`;
  const ofKind = sql`select id from titles where visible and kind = ${title.kind}`;
  const here = sql`(${title.year}, ${title.id})`;
  const nearInTime = sql`array(
    (${ofKind} and (year, id) > ${here} order by year, id limit ${MAX_SIMILAR}) union all
    (${ofKind} and (year, id) < ${here} order by year desc, id desc limit ${MAX_SIMILAR}))`;

  const rows = await selectTitleCards(db, viewer)
    .where(sql<boolean>`titles.id = any(${withSameArtists} || ${nearInTime})`)
    .orderBy(sql`titles.id = any(${withSameArtists})`, 'desc')
    .orderBy(sql`abs(titles.year - ${title.year})`)
    .orderBy('titles.id')
    .limit(MAX_SIMILAR)
    .execute();
  return rows.map((row) => toTitleCard(row, viewer));
}
