import { titleAccess, type Access } from '@movietv/domain/billing/access';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Database } from '../../infra/database';

/** SQL: the viewer holds a pass at `now`. A cancelled pass plays until its period ends. */
export const holdsPass = (userId: string, now: Date): RawBuilder<boolean> => sql`exists (
  select from entitlements
  where user_id = ${userId} and type = 'pass' and status in ('active', 'cancelled') and period_end > ${now})`;

/** SQL: the viewer has bought this film. */
export const ownsTitle = (userId: string, titleId: Expression<string>): RawBuilder<boolean> => sql`exists (
  select from entitlements where user_id = ${userId} and title_id = ${titleId} and status = 'active')`;

export async function hasPass(db: Database, userId: string, now: Date): Promise<boolean> {
  const { held } = await db.selectNoFrom(holdsPass(userId, now).as('held')).executeTakeFirstOrThrow();
  return held;
}

export async function accessToTitle(
  db: Database,
  userId: string,
  titleId: string,
  now: Date,
): Promise<Access> {
  const facts = await db
    .selectFrom('titles')
    .where('id', '=', titleId)
    .select((eb) => [
      'visible',
      'isNewRelease',
      ownsTitle(userId, eb.ref('titles.id')).as('owned'),
      holdsPass(userId, now).as('hasPass'),
    ])
    .executeTakeFirst();
  return facts ? titleAccess(facts) : 'not_found';
}
