import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Log } from './log';
import { withPreparedStatements } from './prepared-statements';

/** Each feature adds its own tables, in its `tables.ts`. */
export interface Tables {
  kyselyMigration: { name: string; timestamp: string };
}

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;

// Counts, sizes and serial ids stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** Without it, a query to a machine that has vanished would wait for ever. */
export const KEEP_ALIVE = { keepAlive: true, keepAliveInitialDelayMillis: 10_000 };

export function createPool(connectionString: string, log: Log): pg.Pool {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000, ...KEEP_ALIVE });
  // A cut connection emits `error`, which ends the process unless someone listens. The pool replaces it.
  const noteLoss = (err: Error): void => log.warn({ err }, 'lost a database connection');
  pool.on('error', noteLoss);
  pool.on('connect', (client) => client.on('error', noteLoss));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: withPreparedStatements(pool) }),
    plugins: [new CamelCasePlugin()],
  });
}

/** Runs `work` in the caller's transaction if `db` is one, and otherwise in a new one. */
export function inTransaction<Result>(
  db: Database,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return db.isTransaction ? work(db) : db.transaction().execute(work);
}

/** Makes transactions that give the same name run one at a time, on every process. */
export async function takeTurn(transaction: Database, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(transaction);
}

const hasState = (error: unknown, state: RegExp): boolean =>
  error instanceof pg.DatabaseError && state.test(error.code ?? '');

export const isDuplicate = (error: unknown): boolean => hasState(error, /^23505$/);

/** The row that a new one points to is not there, or was deleted a moment ago. */
export const isMissingParent = (error: unknown): boolean => hasState(error, /^23503$/);

/** A value that PostgreSQL cannot hold: a NUL in text, or a number, date or time zone out of range. */
export const isUnstorable = (error: unknown): boolean => hasState(error, /^22(021|P05|003|00[789])$/);
