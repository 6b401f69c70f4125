import type { Plan } from '@movietv/domain/billing/api';
import type { Database } from '../../../infra/database';

export const loadPlan = (db: Database): Promise<Plan> =>
  db.selectFrom('plan').select(['name', 'price']).executeTakeFirstOrThrow();

export async function savePlan(db: Database, plan: Plan): Promise<void> {
  await db.updateTable('plan').set(plan).execute();
}

export async function countHolders(db: Database, now: Date): Promise<number> {
  const { holders } = await db
    .selectFrom('entitlements')
    .where('status', 'in', ['active', 'cancelled'])
    .where('periodEnd', '>', now)
    .select((eb) => eb.fn.countAll<number>().as('holders'))
    .executeTakeFirstOrThrow();
  return holders;
}
