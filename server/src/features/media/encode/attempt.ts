import { sql, type Updateable } from 'kysely';
import type { Core } from '../../../infra/core';
import type { Database, Tables } from '../../../infra/database';
import { deadBefore } from '../../../infra/heartbeat';
import type { VideoRow } from '../tables';

const REPORT_MS = 1000;

/** Earlier than this, the pace says little about the time left. */
const MIN_PROGRESS_TO_ESTIMATE = 0.02;

type Changes = Updateable<Tables['videos']>;

/** The right to encode a video. It is lost when the video is retired, or when a later attempt takes over. */
export interface Attempt {
  video: VideoRow;
  /** Aborts once the attempt is lost, or the worker is stopping. */
  signal: AbortSignal;
  setProgress(share: number): void;
  /** Changes the row and runs `alongside` in one transaction. A lost attempt does neither, and gives false. */
  save(
    changes: Changes,
    alongside?: (transaction: Database, video: VideoRow) => Promise<void>,
  ): Promise<boolean>;
  end(): void;
}

/** Gives nothing if the video needs no encoding, or a live run has it. */
export async function startAttempt(
  { db, log }: Core,
  key: string,
  stopping: AbortSignal,
): Promise<Attempt | undefined> {
  const video = await claim(db, key);
  if (!video) return undefined;

  const lost = new AbortController();
  const save: Attempt['save'] = (changes, alongside) =>
    db.transaction().execute(async (transaction) => {
      const saved = await transaction
        .updateTable('videos')
        .set({ ...changes, reportedAt: sql`now()` })
        .where((row) => row.and({ key, attempt: video.attempt, status: 'encoding' }))
        .where('retiredAt', 'is', null)
        .returningAll()
        .executeTakeFirst();
      if (saved) await alongside?.(transaction, saved);
      else lost.abort();
      return saved !== undefined;
    });

  let progress = 0;
  const startedAt = performance.now();
  const reporting = setInterval(() => {
    const spentSec = (performance.now() - startedAt) / 1000;
    const secondsLeft =
      progress < MIN_PROGRESS_TO_ESTIMATE ? null : Math.ceil(spentSec / progress - spentSec);
    save({ progress, secondsLeft }).catch((err: unknown) => log.warn({ err }, 'could not report progress'));
  }, REPORT_MS);

  return {
    video,
    signal: AbortSignal.any([stopping, lost.signal]),
    setProgress: (share) => (progress = share),
    save,
    end: () => clearInterval(reporting),
  };
}

function claim(db: Database, key: string): Promise<VideoRow | undefined> {
  const isAbandoned = sql<boolean>`status = 'encoding' and reported_at < ${deadBefore}`;
  return db
    .updateTable('videos')
    .set({ status: 'encoding', attempt: sql`attempt + 1`, reportedAt: sql`now()`, progress: 0 })
    .where('key', '=', key)
    .where('retiredAt', 'is', null)
    .where((row) => row('status', '=', 'queued').or(isAbandoned))
    .returningAll()
    .executeTakeFirst();
}
