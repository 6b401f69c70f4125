import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import type { Core } from './core';
import { startHeartbeat, type Heartbeat } from './heartbeat';
import type { Job } from './jobs';
import type { Log } from './log';

export interface Worker {
  stop(): Promise<void>;
}

const RESTART_MS = 2000;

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
  const lanes: Worker[] = [];
  for (const { lane, concurrency } of LANES) {
    const laneJobs = jobs.filter((job) => job.lane === lane);
    if (laneJobs.length > 0)
      lanes.push(await keepRunning(() => runLane(needs, laneJobs, concurrency, heartbeat), needs.log));
  }
  return {
    async stop() {
      await Promise.all(lanes.map((lane) => lane.stop()));
      await heartbeat.stop();
    },
  };
}

/** A runner stops for good when it cannot save a job's outcome. Another then takes its place. */
async function keepRunning(start: () => Promise<Runner>, log: Log): Promise<Worker> {
  let runner: Runner | undefined = await start();
  let stopping = false;

  async function supervise(): Promise<void> {
    const noteFailure = (err: unknown): undefined => void log.error({ err }, 'a job runner failed');
    while (!stopping) {
      await runner?.promise.catch(noteFailure);
      if (!stopping) await sleep(RESTART_MS);
      runner = stopping ? undefined : await start().catch(noteFailure);
    }
    await stopRunner();
  }

  // One that is already stopping by itself rejects.
  const stopRunner = async (): Promise<void> => runner?.stop().catch(() => undefined);

  const supervised = supervise();
  return {
    async stop() {
      stopping = true;
      await Promise.all([stopRunner(), supervised]);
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
    // Without batches, an outcome that cannot be saved is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

/** graphile-worker tells of every job at `info`; only its warnings and failures are worth that much. */
export function workerLogger(log: Log): Logger {
  const levels = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' } as const;
  return new Logger(() => (level, message) => log[levels[level]](message));
}
