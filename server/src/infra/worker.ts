import { Logger, parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import type { Core } from './core';
import { startHeartbeat, type Heartbeat } from './heartbeat';
import type { Job } from './jobs';
import type { Log } from './log';

export interface Worker {
  stop(): Promise<void>;
}

const LANES = [
  { lane: undefined, concurrency: 4 },
  // One ffmpeg already uses every core.
  { lane: 'encoding', concurrency: 1 },
];

export async function startWorker<Needs extends Core>(
  needs: Needs,
  jobs: Job<unknown, Needs>[],
): Promise<Worker> {
  const heartbeat = startHeartbeat(needs);
  const runners: Runner[] = [];
  for (const { lane, concurrency } of LANES) {
    const laneJobs = jobs.filter((job) => job.lane === lane);
    if (laneJobs.length > 0) runners.push(await runLane(needs, laneJobs, concurrency, heartbeat));
  }
  return {
    async stop() {
      await Promise.all(runners.map((runner) => runner.stop()));
      await heartbeat.stop();
    },
  };
}

function runLane<Needs extends Core>(
  needs: Needs,
  jobs: Job<unknown, Needs>[],
  concurrency: number,
  heartbeat: Heartbeat,
): Promise<Runner> {
  const taskList: TaskList = {};
  for (const job of jobs) {
    taskList[job.name] = (payload, { job: row, abortSignal }) =>
      heartbeat.during(row, job.run(needs, payload, abortSignal));
  }
  return run({
    pgPool: needs.pool,
    logger: workerLogger(needs.log),
    concurrency,
    taskList,
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, cron }) =>
        cron ? [{ task: name, match: cron, options: { jobKey: name } }] : [],
      ),
    ),
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: 0,
  });
}

/** graphile-worker tells of every job at `info`; only its warnings and failures are worth that much. */
export function workerLogger(log: Log): Logger {
  const levels = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' } as const;
  return new Logger(() => (level, message) => log[levels[level]](message));
}
