import { userInfo } from 'node:os';
import pg from 'pg';

/** A database on the same PostgreSQL as DATABASE_URL, or on the local one if that is not set. */
export function databaseUrl(name: string): string {
  // `pg` takes its default role from $USER, which is not always set.
  const url = new URL(process.env.DATABASE_URL || `postgres://${userInfo().username}@127.0.0.1`);
  url.pathname = name;
  return url.href;
}

/** Runs `use` on the maintenance database, from which others are created and dropped. */
export async function withPostgres<Result>(use: (client: pg.Client) => Promise<Result>): Promise<Result> {
  const client = new pg.Client({ connectionString: databaseUrl('postgres') });
  await client.connect();
  try {
    return await use(client);
  } finally {
    await client.end();
  }
}

/** Gives the address of the new database. */
export async function createDatabase(name: string, template = 'template0'): Promise<string> {
  const [database, source] = [name, template].map(pg.escapeIdentifier);
  await withPostgres((client) =>
    client.query(`create database ${database} template ${source} encoding 'UTF8'`),
  );
  return databaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await withPostgres((client) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`),
  );
}
