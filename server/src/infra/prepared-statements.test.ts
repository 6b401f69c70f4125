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
