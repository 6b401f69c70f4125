import type { browseApi, TitleOrder } from '@movietv/domain/browse/api';
import type { TitleKind } from '@movietv/domain/catalog/kinds';
import type { ValidInput } from '@movietv/domain/endpoint';
import type { TitleCard } from '@movietv/domain/library/title-card';
import { id, type Page } from '@movietv/domain/values';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Database, Tables } from '../../infra/database';
import type { Viewer } from '../../infra/http/viewer';
import { inOrder, jsonTime, mapPage, readPage, type ListOrder } from '../../infra/paging';
import { selectTitleCards, toTitleCard, type TitleCardRow } from '../library/title-cards';

/** The keys are written exactly as each order's index has them. */
const ORDERS: Record<TitleOrder, ListOrder> = {
  newest: {
    keys: [sql`titles.is_new_release`, sql`titles.created_at`, sql`titles.id`],
    direction: 'desc',
    position: z.tuple([z.boolean(), jsonTime, id]),
  },
  rating: {
    keys: [sql`coalesce(titles.rating, -1)`, sql`titles.id`],
    direction: 'desc',
    position: z.tuple([z.number(), id]),
  },
  // Code points put Hangul in dictionary order, whatever the database's locale.
  name: {
    keys: [sql`lower(left(titles.name, 100) collate "C")`, sql`titles.id`],
    direction: 'asc',
    position: z.tuple([z.string(), id]),
  },
};

const selectShelf = (
  db: Database,
  viewer: Viewer,
  kind: TitleKind,
): SelectQueryBuilder<Tables, 'titles', TitleCardRow> =>
  selectTitleCards(db, viewer).where(sql.ref<boolean>('titles.visible')).where('titles.kind', '=', kind);

export async function listNewest(
  db: Database,
  viewer: Viewer,
  kind: TitleKind,
  limit: number,
): Promise<TitleCard[]> {
  const rows = await inOrder(selectShelf(db, viewer, kind), ORDERS.newest)
    .limit(limit)
    .execute();
  return rows.map((row) => toTitleCard(row, viewer));
}

export async function listTitles(
  db: Database,
  viewer: Viewer,
  { kind, order, only, cursor }: ValidInput<typeof browseApi.titles>['query'],
): Promise<Page<TitleCard>> {
  const shelf = selectShelf(db, viewer, kind);
  const titles = only === 'pass' ? shelf.where('titles.isNewRelease', '=', false) : shelf;
  return mapPage(await readPage(titles, ORDERS[order], cursor), (row) => toTitleCard(row, viewer));
}
