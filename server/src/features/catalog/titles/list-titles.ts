import { titleStanding } from '@movietv/domain/catalog/standing';
import type { ListedTitle, titlesApi } from '@movietv/domain/catalog/titles-api';
import type { ValidInput } from '@movietv/domain/endpoint';
import { imageUrl } from '@movietv/domain/media/image-address';
import { id, timestamp, type Page } from '@movietv/domain/values';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../../infra/database';
import { PAGE_LIMIT, readCursor, toPage } from '../../../infra/paging';
import { looselyHolds, pendingStatuses } from '../sql-fragments';

export async function listTitles(
  db: Database,
  { q, kind, cursor }: ValidInput<typeof titlesApi.list>['query'],
): Promise<Page<ListedTitle>> {
  const after = readCursor(cursor, z.tuple([timestamp, id]));
  let titles = db.selectFrom('titles').where((eb) => looselyHolds(eb.ref('name'), q));
  if (kind) titles = titles.where('kind', '=', kind);
  if (after) titles = titles.where((eb) => eb(eb.refTuple('createdAt', 'id'), '<', eb.tuple(...after)));
  const rows = await titles
    .selectAll()
    .select([
      pendingStatuses.as('pendingStatuses'),
      sql<number>`(select count(*) from episodes where title_id = titles.id)`.as('episodeCount'),
    ])
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_LIMIT)
    .execute();
  const listed = rows.map((row) => ({
    ...row,
    posterUrl: imageUrl(row.posterKey),
    standing: titleStanding(row),
  }));
  return toPage(listed, (title) => [title.createdAt, title.id]);
}
