import type { Pool } from 'pg';
import type { CoreSettings } from '../settings';
import { systemClock, type Clock } from './clock';
import { createDatabase, createPool, type Database } from './database';
import { createLog, type Log } from './log';
import { migrate } from './migrate';
import { diskStorage } from './storage/disk-storage';
import type { Storage } from './storage/storage';

/** What the server and the operator's commands both stand on. */
export interface Core {
  settings: CoreSettings;
  pool: Pool;
  db: Database;
  storage: Storage;
  clock: Clock;
  log: Log;
}

/** Connects and migrates. `db.destroy()` closes it again. */
export async function openCore(
  settings: CoreSettings,
  { clock = systemClock, log = createLog(settings.LOG_LEVEL) }: { clock?: Clock; log?: Log } = {},
): Promise<Core> {
  const pool = createPool(settings.DATABASE_URL, log);
  const core = {
    settings,
    pool,
    db: createDatabase(pool),
    storage: diskStorage(settings.MEDIA_DIR),
    clock,
    log,
  };
  try {
    await migrate(core);
  } catch (error) {
    await pool.end();
    throw error;
  }
  return core;
}
