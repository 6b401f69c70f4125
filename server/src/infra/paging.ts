import { ApiError } from '@movietv/domain/errors';
import { PAGE_SIZE, type Page } from '@movietv/domain/values';
import type { z } from 'zod';

/** Ask for one row more than a page, to learn whether another page follows. */
export const PAGE_LIMIT = PAGE_SIZE + 1;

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
