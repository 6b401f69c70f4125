import { ApiError } from '@movietv/domain/errors';
import { id, PAGE_SIZE, type Page } from '@movietv/domain/values';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';

/** Ask for one row more than a page, to learn whether another page follows. */
export const PAGE_LIMIT = PAGE_SIZE + 1;

/** The order of a list. Its last key is unique, so that no row falls between two pages. */
export interface ListOrder {
  keys: Expression<unknown>[];
  direction: 'asc' | 'desc';
  /** The values of those keys, as PostgreSQL writes them in JSON. */
  position: z.ZodType<unknown[]>;
}

export const jsonTime = z.iso.datetime({ offset: true });

export const byTime = (
  direction: ListOrder['direction'],
  timeColumn: string,
  idColumn: string,
  idType: z.ZodType = id,
): ListOrder => ({
  keys: [sql.ref(timeColumn), sql.ref(idColumn)],
  direction,
  position: z.tuple([jsonTime, idType]),
});

export const inOrder = <Db, From extends keyof Db, Row>(
  query: SelectQueryBuilder<Db, From, Row>,
  { keys, direction }: ListOrder,
): SelectQueryBuilder<Db, From, Row> =>
  keys.reduce<typeof query>((ordered, key) => ordered.orderBy(key, direction), query);

/** The page that starts after the row which `cursor` names, so a late page costs no more than the first. */
export async function readPage<Db, From extends keyof Db, Row>(
  query: SelectQueryBuilder<Db, From, Row>,
  order: ListOrder,
  cursor: string | undefined,
): Promise<Page<Row>> {
  const after = readCursor(cursor, order.position);
  const keys = sql.join(order.keys);
  const beyond = order.direction === 'asc' ? '>' : '<';
  const rest = after ? query.where(sql`(${keys})`, beyond, sql`(${sql.join(after)})`) : query;
  const rows = await inOrder(rest, order)
    .select(sql`json_build_array(${keys})`.as('pagePosition'))
    // As a parameter, a limit would keep PostgreSQL from reusing the plan.
    .limit(sql.lit(PAGE_LIMIT))
    .execute();
  return toPage(rows as (Row & { pagePosition: unknown })[], (row) => row.pagePosition);
}

/** `positionOf` gives the sort key of a row. It comes back from `readCursor` with the next request. */
export function toPage<Row>(rows: Row[], positionOf: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const last = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  return { items, next: last ? Buffer.from(JSON.stringify(positionOf(last))).toString('base64url') : null };
}

export function readCursor<Position>(
  cursor: string | undefined,
  position: z.ZodType<Position>,
): Position | undefined {
  if (!cursor) return undefined;
  try {
    return position.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_input', { fields: { cursor: 'Not a cursor of this list' } });
  }
}

export const mapPage = <Row, Item>({ items, next }: Page<Row>, toItem: (row: Row) => Item): Page<Item> => ({
  items: items.map(toItem),
  next,
});
