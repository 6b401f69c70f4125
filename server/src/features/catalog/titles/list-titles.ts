import { titleStanding } from '@movietv/domain/catalog/standing';
import type { ListedTitle, titlesApi } from '@movietv/domain/catalog/titles-api';
import type { ValidInput } from '@movietv/domain/endpoint';
import { imageUrl } from '@movietv/domain/media/image-address';
import type { Page } from '@movietv/domain/values';
import { sql } from 'kysely';
import type { Database } from '../../../infra/database';
import { looselyHolds } from '../../../infra/loose-match';
import { byTime, mapPage, readPage } from '../../../infra/paging';
import { pendingStatuses } from '../sql-fragments';

export async function listTitles(
  db: Database,
  { q, kind, cursor }: ValidInput<typeof titlesApi.list>['query'],
): Promise<Page<ListedTitle>> {
  const matching = db.selectFrom('titles').where((eb) => looselyHolds(eb.ref('name'), q));
  const titles = (kind ? matching.where('kind', '=', kind) : matching)
    .selectAll()
    .select([
      pendingStatuses.as('pendingStatuses'),
      sql<number>`(select count(*) from episodes where title_id = titles.id)`.as('episodeCount'),
    ]);
  const page = await readPage(titles, byTime('desc', 'createdAt', 'id'), cursor);
  return mapPage(page, (row) => ({
    ...row,
    posterUrl: imageUrl(row.posterKey),
    standing: titleStanding(row),
  }));
}
