import { hkdfSync, randomBytes } from 'node:crypto';
import type { Database, Tables } from '../../../infra/database';
import { SettingsError, type Settings } from '../../../settings';
import { unwrap, wrap } from './key-wrap';

const derive = (secret: string, purpose: 'fingerprint' | 'wrapping'): Buffer =>
  Buffer.from(hkdfSync('sha256', secret, '', purpose, 32));

/** Only this random key is wrapped under the secret, so changing the secret disturbs no running process. */
export async function loadSealingKey(
  db: Database,
  { SIGNING_SECRET, FORMER_SIGNING_SECRET }: Settings,
): Promise<Buffer> {
  const rowOf = (key: Buffer): Tables['sealingKey'] => ({
    wrapped: wrap(derive(SIGNING_SECRET, 'wrapping'), key),
    secretFingerprint: derive(SIGNING_SECRET, 'fingerprint'),
  });
  await db
    .insertInto('sealingKey')
    .values(rowOf(randomBytes(32)))
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  const stored = await db.selectFrom('sealingKey').selectAll().executeTakeFirstOrThrow();
  const secret = [SIGNING_SECRET, FORMER_SIGNING_SECRET].find(
    (each) => each && derive(each, 'fingerprint').equals(stored.secretFingerprint),
  );
  if (!secret) {
    throw new SettingsError(
      'SIGNING_SECRET is not the one that sealed the billing keys. To change it, give that one as FORMER_SIGNING_SECRET.',
    );
  }
  const key = unwrap(derive(secret, 'wrapping'), stored.wrapped);
  if (secret !== SIGNING_SECRET) await db.updateTable('sealingKey').set(rowOf(key)).execute();
  return key;
}
