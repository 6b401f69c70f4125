import type { browseApi, TitleOrder } from '@movietv/domain/browse/api';
import type { TitleKind } from '@movietv/domain/catalog/kinds';
import type { ValidInput } from '@movietv/domain/endpoint';
import type { TitleCard } from '@movietv/domain/library/title-card';
import { id, type Page } from '@movietv/domain/values';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Database, Tables } from '../../infra/database';
import type { Viewer } from '../../infra/http/viewer';
import { PAGE_LIMIT, readCursor, toPage } from '../../infra/paging';
import { selectTitleCards, toTitleCard, type TitleCardRow } from '../library/title-cards';

interface Order {
  /** Written exactly as the order's index has them. */
  keys: RawBuilder<unknown>[];
  direction: 'asc' | 'desc';
  position: z.ZodType<unknown[]>;
}

const ORDERS: Record<TitleOrder, Order> = {
  newest: {
    keys: [sql`titles.is_new_release`, sql`titles.created_at`, sql`titles.id`],
    direction: 'desc',
    position: z.tuple([z.boolean(), z.iso.datetime({ offset: true }), id]),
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

export function selectShelf(
  db: Database,
  viewer: Viewer,
  { kind, order }: { kind: TitleKind; order: TitleOrder },
): SelectQueryBuilder<Tables, 'titles', TitleCardRow> {
  const { keys, direction } = ORDERS[order];
  const shelf = selectTitleCards(db, viewer)
    .where(sql.ref<boolean>('titles.visible'))
    .where('titles.kind', '=', kind);
  return keys.reduce((query, key) => query.orderBy(key, direction), shelf);
}

export async function listTitles(
  db: Database,
  viewer: Viewer,
  query: ValidInput<typeof browseApi.titles>['query'],
): Promise<Page<TitleCard>> {
  const { keys, direction, position } = ORDERS[query.order];
  const after = readCursor(query.cursor, position);
  let titles = selectShelf(db, viewer, query).select(sql`json_build_array(${sql.join(keys)})`.as('position'));
  if (query.only === 'pass') titles = titles.where('titles.isNewRelease', '=', false);
  if (after) {
    titles = titles.where(
      sql`(${sql.join(keys)})`,
      direction === 'asc' ? '>' : '<',
      sql`(${sql.join(after)})`,
    );
  }
  const rows = await titles.limit(PAGE_LIMIT).execute();
  const cards = rows.map((row) => toTitleCard(row, viewer));
  return toPage(cards, (card) => card.position);
}
