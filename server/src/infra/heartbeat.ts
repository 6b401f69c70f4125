import { sql } from 'kysely';
import type { Core } from './core';

const BEAT_MS = 4000;

/** Work that has not been heard of for this long is dead. */
export const SILENCE_SEC = 20;

/** By the database's clock, which all machines share. */
export const deadBefore = sql<Date>`now() - make_interval(secs => ${SILENCE_SEC})`;

export interface Heartbeat {
  /** Vouches for the worker that holds `job` until `work` ends. */
  during(job: { locked_by: string | null }, work: Promise<void>): Promise<void>;
  stop(): Promise<void>;
}

/** graphile-worker leaves a killed process's jobs locked for four hours. This frees them within half a minute. */
export function startHeartbeat({ db, log }: Core): Heartbeat {
  const running = new Set<{ locked_by: string | null }>();

  async function beat(): Promise<void> {
    try {
      await sql`
        insert into worker_heartbeats
        select distinct unnest(${[...running].map((job) => job.locked_by)}::text[]), now()
        on conflict (worker_id) do update set beat_at = now()
      `.execute(db);
      await sql`delete from worker_heartbeats where beat_at < ${deadBefore}`.execute(db);
      await sql`
        select graphile_worker.force_unlock_workers(array[locked_by]) from graphile_worker.jobs
        where locked_by not in (select worker_id from worker_heartbeats)
        group by locked_by having max(locked_at) < ${deadBefore}
      `.execute(db);
    } catch (err) {
      log.warn({ err }, 'missed a heartbeat');
    }
  }

  let lastBeat = beat();
  const timer = setInterval(() => {
    lastBeat = beat();
  }, BEAT_MS);

  return {
    during(job, work) {
      running.add(job);
      return work.finally(() => running.delete(job));
    },
    stop() {
      clearInterval(timer);
      return lastBeat;
    },
  };
}
