import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type { DatabaseError, Pool } from 'pg';

/** A list of each length is a statement of its own, which would take memory on every connection. */
const MAX_VALUES = 32;

/** Prepared, such a statement would fail when a newer release adds a column. */
const ALL_COLUMNS = /(select |returning |[.,] ?)\*/;

/** The classes of error that a statement gets once a newer release has changed the type of one of its columns. */
const OUTDATED = /^(0A|42)/;

/** Names each statement, so that a connection plans it once. Planning a list of cards costs more than running it. */
export function withPreparedStatements(pool: Pool): PostgresPool {
  const names = new Map<string, string>();
  let named = 0;

  function nameOf(text: string, { length }: unknown[]): string | undefined {
    // Text without values may be a whole migration, and only one statement can be prepared.
    if (length === 0 || length > MAX_VALUES) return undefined;
    if (!names.has(text) && !ALL_COLUMNS.test(text)) names.set(text, `movietv_${named++}`);
    return names.get(text);
  }

  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): Promise<unknown> =>
        client.query({ text, values, name: nameOf(text, values) }).catch((error: DatabaseError) => {
          if (OUTDATED.test(error.code ?? '')) names.delete(text);
          throw error;
        });
      return { query: query as PostgresPoolClient['query'], release: (destroy) => client.release(destroy) };
    },
  };
}
