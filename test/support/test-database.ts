import { hash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openCore } from '@movietv/server/infra/core';
import { MIGRATIONS_DIR } from '@movietv/server/infra/migrate';
import { coreSettings, readSettings } from '@movietv/server/settings';
import { createDatabase, dropDatabase, withPostgres } from '../../dev/databases';

let template;

/** A migrated database of its own, cloned from a template that is made once for each set of migrations. */
export async function createTestDatabase() {
  const name = `movietv_test_${randomBytes(6).toString('hex')}`;
  const url = await createDatabase(name, await (template ??= migratedTemplate()));
  return { url, drop: () => dropDatabase(name) };
}

function migratedTemplate() {
  const migrations = readdirSync(MIGRATIONS_DIR).map(
    (file) => file + readFileSync(join(MIGRATIONS_DIR, file)),
  );
  const name = `movietv_template_${hash('sha1', migrations.join()).slice(0, 12)}`;
  return withPostgres(async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [name]);
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount) return name;

    const draft = `${name}_draft`;
    await dropDatabase(draft);
    const environment = { DATABASE_URL: await createDatabase(draft), MEDIA_DIR: tmpdir() };
    const { db } = await openCore(readSettings(coreSettings, environment));
    await db.destroy();
    await client.query(`alter database ${draft} rename to ${name}`);
    return name;
  });
}
