import type { Selectable, Updateable } from 'kysely';
import type { Database, Tables } from '../../infra/database';

export type Entitlement = Selectable<Tables['entitlements']>;

/** The viewer's entitlement to a film, or to the pass when there is no title. */
export function findEntitlement(
  db: Database,
  userId: string,
  titleId: string | null = null,
): Promise<Entitlement | undefined> {
  return db
    .selectFrom('entitlements')
    .where('userId', '=', userId)
    .where('titleId', titleId ? '=' : 'is', titleId)
    .selectAll()
    .executeTakeFirst();
}

export async function updateEntitlement(
  db: Database,
  id: string,
  changes: Updateable<Tables['entitlements']>,
): Promise<void> {
  await db.updateTable('entitlements').set(changes).where('id', '=', id).execute();
}
