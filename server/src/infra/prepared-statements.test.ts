import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../../../test/support/api-test';

test('statements are prepared, and go on working when a newer release adds a column', ({ server }) =>
  server.db.connection().execute(async (db) => {
    const plans = db.selectFrom('plan').where('price', '>', 0);
    const queries = [
      plans.select('price'),
      plans.selectAll(),
      plans.selectAll('plan'),
      plans.select('name').selectAll(),
      db.updateTable('plan').set({ price: 9900 }).returningAll(),
    ];
    for (const query of queries) await query.execute();
    await sql`alter table plan add column note text`.execute(db);

    for (const query of queries) expect(await query.execute()).toMatchObject([{ price: 9900 }]);
    const { rows } = await sql`select statement from pg_prepared_statements`.execute(db);
    expect(rows).toContainEqual({ statement: queries[0].compile().sql });
  }));

test("a statement is prepared afresh once a newer release has changed a column's type", ({ server }) =>
  server.db.connection().execute(async (db) => {
    const query = db.selectFrom('plan').where('price', '>', 0).select('price');
    await query.execute();
    await sql`alter table plan alter column price type bigint`.execute(db);

    await expect(query.execute()).rejects.toMatchObject({ code: '0A000' });
    expect(await query.execute()).toEqual([{ price: 9900 }]);
  }));

test('long lists take no memory on a connection', ({ server }) =>
  server.db.connection().execute(async (db) => {
    const prepared = async () => (await sql`select name from pg_prepared_statements`.execute(db)).rows;
    const before = await prepared();
    for (const length of [100, 101, 1000])
      await db.selectFrom('plan').select('name').where('price', 'in', Array(length).fill(1)).execute();

    expect(await prepared()).toEqual(before);
  }));
