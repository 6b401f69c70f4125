import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../../test/support/api-test';

test('every foreign key leads an index, so that deleting a row scans no table', async ({ server }) => {
  const { rows: unindexed } = await sql`
    select conname from pg_constraint
    where contype = 'f' and connamespace = 'public'::regnamespace
      and not exists (select from pg_index where indrelid = conrelid and indkey[0] = conkey[1])
  `.execute(server.db);
  expect(unindexed).toEqual([]);
});
