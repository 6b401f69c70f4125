import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type { Core } from './core';
import { takeTurn } from './database';
import { SERVER_FOLDER } from './server-folder';
import { workerLogger } from './worker';

export const MIGRATIONS_DIR = join(SERVER_FOLDER, 'migrations');

/** Brings the job queue's schema and ours up to date. Processes that start together take turns. */
export async function migrate({ db, pool, log }: Core): Promise<void> {
  await db.transaction().execute(async (turn) => {
    await takeTurn(turn, 'migrate');
    await runMigrations({ pgPool: pool, logger: workerLogger(log) });
    const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
    if (error) throw new Error('The database could not be migrated.', { cause: error });
  });
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const file of await readdir(MIGRATIONS_DIR)) {
    migrations[basename(file, '.sql')] = {
      async up(db) {
        await sql.raw(await readFile(join(MIGRATIONS_DIR, file), 'utf8')).execute(db);
      },
    };
  }
  return migrations;
}
