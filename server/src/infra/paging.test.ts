import { PAGE_SIZE } from '@movietv/domain/values';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { z } from 'zod';
import { outcomeOf, test } from '../../../test/support/api-test';
import { byTime, readPage } from './paging';

const ids = Array.from({ length: 3 * PAGE_SIZE }, (_, index) => index + 1);
const events = sql`(
  select id, timestamptz '2027-01-07' + id / 7 * interval '1 microsecond' as happened_at
  from unnest(${ids}::int[]) as id)`.as('events');

const readEvents = (db, direction, cursor) =>
  readPage(db.selectFrom(events).select('id'), byTime(direction, 'happenedAt', 'id', z.int()), cursor);

test.for(['asc', 'desc'])(
  '%s pages give each row once, though all share a millisecond',
  async (direction, { server }) => {
    const pages = [await readEvents(server.db, direction)];
    while (pages.at(-1).next) pages.push(await readEvents(server.db, direction, pages.at(-1).next));

    expect(pages).toHaveLength(3);
    expect(pages.flatMap(({ items }) => items.map(({ id }) => id))).toEqual(
      direction === 'asc' ? ids : ids.toReversed(),
    );
  },
);

test("another list's cursor is refused", async ({ server }) => {
  const cursor = Buffer.from('[true]').toString('base64url');
  expect(await outcomeOf(readEvents(server.db, 'asc', cursor))).toBe('invalid_input');
});
