import { openCore, type Core } from '../infra/core';
import { createLog } from '../infra/log';
import { readSettings, coreSettings } from '../settings';

/** Runs a command on the migrated database. The log goes to stderr, which leaves stdout to the result. */
export async function withCore(command: (core: Core) => Promise<void>): Promise<void> {
  const settings = readSettings(coreSettings, process.env);
  const core = await openCore(settings, { log: createLog(settings.LOG_LEVEL, process.stderr) });
  try {
    await command(core);
  } finally {
    await core.db.destroy();
  }
}
