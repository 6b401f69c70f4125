import type { Pool } from 'pg';
import type { CoreSettings } from '../settings';
import { systemClock, type Clock } from './clock';
import { createDatabase, createPool, type Database } from './database';
import { createLog, type Log } from './log';
import { migrate } from './migrate';
import { openStorage, type MediaStore } from './storage/open-storage';

/** What the server and the operator's commands both stand on. */
export interface Core extends MediaStore {
  settings: CoreSettings;
  pool: Pool;
  db: Database;
  clock: Clock;
  log: Log;
}

/** Connects and migrates. `db.destroy()` closes it again. */
export async function openCore(
  settings: CoreSettings,
  { clock = systemClock, log = createLog(settings.LOG_LEVEL) }: { clock?: Clock; log?: Log } = {},
): Promise<Core> {
  const mediaStore = await openStorage(settings);
  const pool = createPool(settings.DATABASE_URL, log);
  const core = { settings, pool, db: createDatabase(pool), ...mediaStore, clock, log };
  try {
    await migrate(core);
  } catch (error) {
    await pool.end();
    throw error;
  }
  return core;
}
