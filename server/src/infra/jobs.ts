import { sql } from 'kysely';
import type { Core } from './core';
import type { Database } from './database';

/** Background work. A job that throws runs again later, so `run` must be safe to repeat. */
export interface Job<Payload = unknown, Needs = Core> {
  name: string;
  /** A crontab time, in UTC, for a job that starts by itself. */
  cron?: string;
  /** Encodes have a lane of their own, so that a long film never holds up a renewal. */
  lane?: 'encoding';
  /** `signal` aborts when the worker is stopping. */
  run(needs: Needs, payload: Payload, signal: AbortSignal): Promise<void>;
}

interface Scheduling {
  runAt?: Date;
  /** A waiting job with the same key is replaced. */
  key?: string;
}

/** Pass the transaction that makes the job necessary: then both happen, or neither. */
export async function enqueue<Payload>(
  db: Database,
  job: Pick<Job, 'name'> & Partial<Job<Payload, never>>,
  payload: Payload,
  { runAt, key }: Scheduling = {},
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json, run_at => ${runAt ?? null}, job_key => ${key ?? null})
  `.execute(db);
}
