import type { browseApi, TitleOrder } from '@movietv/domain/browse/api';
import { titleKind } from '@movietv/domain/catalog/kinds';
import type { ValidInput } from '@movietv/domain/endpoint';
import type { TitleCard } from '@movietv/domain/library/title-card';
import { id, type Page } from '@movietv/domain/values';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../infra/database';
import type { Viewer } from '../../infra/http/viewer';
import { inOrder, jsonTime, mapPage, readPage, type ListOrder } from '../../infra/paging';
import { selectTitleCards, toTitleCard } from '../library/title-cards';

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

export async function listNewestOfEachKind(
  db: Database,
  viewer: Viewer,
  limit: number,
): Promise<TitleCard[]> {
  const ofKind = db
    .selectFrom('titles')
    .where(sql<boolean>`visible and kind = shelf`)
    .select('id');
  const newest = inOrder(ofKind, ORDERS.newest).limit(sql.lit(limit));
  const ids = sql`array(select id from unnest(array[${sql.join(titleKind.options)}]) shelf, lateral ${newest} newest)`;
  const cards = selectTitleCards(db, viewer).where(sql<boolean>`titles.id = any(${ids})`);
  const rows = await inOrder(cards, ORDERS.newest).execute();
  return rows.map((row) => toTitleCard(row, viewer));
}

export async function listTitles(
  db: Database,
  viewer: Viewer,
  { kind, order, only, cursor }: ValidInput<typeof browseApi.titles>['query'],
): Promise<Page<TitleCard>> {
  const shelf = selectTitleCards(db, viewer)
    .where(sql.ref<boolean>('titles.visible'))
    .where('titles.kind', '=', kind);
  const titles = only === 'pass' ? shelf.where('titles.isNewRelease', '=', false) : shelf;
  return mapPage(await readPage(titles, ORDERS[order], cursor), (row) => toTitleCard(row, viewer));
}
