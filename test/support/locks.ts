import { sql } from 'kysely';
import { expect } from 'vitest';
import { outcomeOf } from './api-test';

const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

/** The outcome of a `request` that runs into a transaction between its `first` and its `last` statement. */
export async function outcomeBetween({ db }, { first, request, last }) {
  let outcome;
  await db.transaction().execute(async (transaction) => {
    await first(transaction).execute();
    outcome = outcomeOf(request());
    await expect.poll(async () => (await waiting.execute(db)).rows).toHaveLength(1);
    await last(transaction).execute();
  });
  return outcome;
}
