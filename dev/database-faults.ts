import pg from 'pg';
import { withPostgres } from './databases';

const nameOf = (url: string): string => new URL(url).pathname.slice(1);

/** Ends the connections to one database: all of them, or those of the process with this PGAPPNAME. */
export async function cutConnections(url: string, application = '%'): Promise<void> {
  await withPostgres((client) =>
    client.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and application_name like $2',
      [nameOf(url), application],
    ),
  );
}

/** Nobody can reach this one database until `meanwhile` ends. */
export async function duringOutage(url: string, meanwhile: () => Promise<unknown>): Promise<void> {
  const allow = (allowed: boolean): Promise<unknown> =>
    withPostgres((client) =>
      client.query(`alter database ${pg.escapeIdentifier(nameOf(url))} allow_connections ${allowed}`),
    );
  await allow(false);
  try {
    await cutConnections(url);
    await meanwhile();
  } finally {
    await allow(true);
  }
}
