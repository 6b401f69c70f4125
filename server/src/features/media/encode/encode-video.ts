import { ApiError } from '@movietv/domain/errors';
import { MAX_VIDEO_SEC } from '@movietv/domain/media/rules';
import { videoFailure, type VideoFailure } from '@movietv/domain/media/video';
import { addSeconds } from 'date-fns/addSeconds';
import type { Core } from '../../../infra/core';
import type { Database } from '../../../infra/database';
import { enqueue, type Job } from '../../../infra/jobs';
import { FfmpegError, saysDiskFull } from '../ffmpeg';
import { inspect } from '../source/inspect';
import { removeUnusedUpload } from '../uploads/remove-unused-upload';
import { startAttempt, type Attempt } from './attempt';
import { fetchSource } from './fetch-source';
import { packageVideo } from './package-video';
import { inWorkspace } from './workspace';

const STAND_BY_SEC = 10;
const UNDECODABLE = /while decoding|decoding error|decoder .*not found|no decoder|invalid data/i;

export const encodeVideo: Job<{ key: string }> = {
  name: 'encode-video',
  lane: 'encoding',
  async run(core, { key }, stopping) {
    const attempt = await startAttempt(core, key, stopping);
    if (!attempt) return standBy(core.db, key);
    try {
      await encode(core, attempt);
    } catch (err) {
      if (attempt.signal.aborted) {
        await attempt.save({ status: 'queued', secondsLeft: null }, (db) =>
          enqueue(db, encodeVideo, { key }),
        );
      } else {
        if (!(err instanceof ApiError)) core.log.error({ err, key }, 'could not encode a video');
        await attempt.save({ status: 'failed', secondsLeft: null, failure: JSON.stringify(failureOf(err)) });
      }
    } finally {
      attempt.end();
    }
  },
};

/** Looks again later at a video that another process is to encode, in case that process dies. */
export async function standBy(db: Database, key: string): Promise<void> {
  const unfinished = await db
    .selectFrom('videos')
    .select('key')
    .where('key', '=', key)
    .where('status', 'in', ['queued', 'encoding'])
    .where('retiredAt', 'is', null)
    .executeTakeFirst();
  if (unfinished) await enqueue(db, encodeVideo, { key }, { runAt: addSeconds(Date.now(), STAND_BY_SEC) });
}

async function encode(core: Core, attempt: Attempt): Promise<void> {
  const { source: origin, maxSeconds, whenReady } = attempt.video;
  await inWorkspace(core, attempt, async (workspace) => {
    const source = await inspect(await fetchSource(core, origin, workspace), attempt.signal);
    const length = { seconds: Math.round(source.seconds), maxSeconds: maxSeconds ?? MAX_VIDEO_SEC };
    if (length.seconds > length.maxSeconds) throw new ApiError('video_too_long', length);
    await packageVideo({ core, attempt, source, workspace });
  });

  await attempt.save({ status: 'ready', progress: 1, secondsLeft: null, source: null }, async (db) => {
    if (whenReady) await enqueue(db, whenReady, whenReady.payload);
    if (origin && 'uploadId' in origin) await enqueue(db, removeUnusedUpload, origin);
  });
}

function failureOf(error: unknown): VideoFailure {
  const refusal = videoFailure.safeParse(error);
  if (refusal.success) return refusal.data;
  if (saysDiskFull(String(error))) return { code: 'video_disk_full', details: {} };
  const isDamaged = error instanceof FfmpegError && error.gaveUp && UNDECODABLE.test(error.log);
  return { code: isDamaged ? 'video_damaged' : 'video_encoder_failed', details: {} };
}
