import type { Plan } from '@movietv/domain/billing/api';
import { mergeEdit, type Was } from '@movietv/domain/edits';
import { takeTurn, type Database } from '../../../infra/database';

export const loadPlan = (db: Database): Promise<Plan> =>
  db.selectFrom('plan').select(['name', 'price']).executeTakeFirstOrThrow();

export function savePlan(db: Database, edit: Plan & { was: Was }): Promise<Plan> {
  return db.transaction().execute(async (transaction) => {
    await takeTurn(transaction, 'plan');
    const plan = mergeEdit(await loadPlan(transaction), edit);
    await transaction.updateTable('plan').set(plan).execute();
    return plan;
  });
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
