import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type { Pool } from 'pg';

/** Each takes memory on every connection, and a list of any length is a statement of its own. */
const MAX_STATEMENTS = 500;

/** Prepared, such a statement would fail from the moment that a newer release adds a column. */
const ALL_COLUMNS = /(select |returning |[.,] ?)\*/;

/** Names each statement, so that a connection plans it once. Planning a list of cards costs more than running it. */
export function withPreparedStatements(pool: Pool): PostgresPool {
  const names = new Map<string, string>();

  function nameOf(text: string): string | undefined {
    if (!names.has(text) && names.size < MAX_STATEMENTS && !ALL_COLUMNS.test(text))
      names.set(text, `movietv_${names.size}`);
    return names.get(text);
  }

  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      // Text without parameters may be a whole migration, and only one statement can be prepared.
      const query = (text: string, values: unknown[]): Promise<unknown> =>
        client.query({ text, values, name: values.length > 0 ? nameOf(text) : undefined });
      return { query: query as PostgresPoolClient['query'], release: (destroy) => client.release(destroy) };
    },
  };
}
