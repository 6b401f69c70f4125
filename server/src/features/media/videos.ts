import { randomUUID } from 'node:crypto';
import { basename, resolve } from 'node:path';
import { ApiError } from '@movietv/domain/errors';
import type { Core } from '../../infra/core';
import { inTransaction, type Database } from '../../infra/database';
import { enqueue, type Job } from '../../infra/jobs';
import { encodeVideo, standBy } from './encode/encode-video';
import { lockVideo, requireVideo } from './find-videos';
import type { VideoRow, VideoSource } from './tables';
import { findUpload, type UploadNeeds } from './uploads/upload-store';

export interface VideoOrder<Payload> {
  source: VideoSource;
  /** A longer video fails with `video_too_long`, before any of it is encoded. */
  maxSeconds?: number;
  /** Enqueued in the transaction that marks the video ready. */
  whenReady?: { job: Job<Payload, never>; payload: Payload };
  /** The caller will `encodeNow`. A worker steps in only if the caller dies. */
  inline?: boolean;
}

/** Makes a video's row and queues its encode. Gives its key. Pass `{ ...core, db: transaction }` to join one. */
export async function queueVideo<Payload>(
  { db, clock, ...uploads }: Pick<Core, 'db' | 'clock'> & UploadNeeds,
  { source, maxSeconds, whenReady, inline }: VideoOrder<Payload>,
): Promise<string> {
  const key = randomUUID();
  const fileName = 'path' in source ? basename(source.path) : await uploadedName(uploads, source.uploadId);
  await inTransaction(db, async (transaction) => {
    await transaction
      .insertInto('videos')
      .values({
        key,
        fileName: fileName.normalize(),
        source: JSON.stringify('path' in source ? { path: resolve(source.path) } : source),
        maxSeconds,
        whenReady: whenReady && JSON.stringify({ name: whenReady.job.name, payload: whenReady.payload }),
        createdAt: clock.now(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('key')
      .executeTakeFirstOrThrow(() => new ApiError('upload_incomplete'));
    await (inline ? standBy(transaction, key) : enqueue(transaction, encodeVideo, { key }));
  });
  return key;
}

async function uploadedName(uploads: UploadNeeds, uploadId: string): Promise<string> {
  const upload = await findUpload(uploads, uploadId);
  if (!upload || upload.offset !== upload.size) throw new ApiError('upload_incomplete');
  return upload.metadata?.filename ?? uploadId;
}

/** Encodes a queued video in this process. Its `whenReady` job is only enqueued. */
export async function encodeNow(core: Core, key: string): Promise<VideoRow> {
  await encodeVideo.run(core, { key }, new AbortController().signal);
  return requireVideo(core.db, key);
}

/** Queues a failed video again. Any other is left as it is, so two taps make one encode. */
export function retryVideo(db: Database, key: string): Promise<void> {
  return inTransaction(db, async (transaction) => {
    if ((await lockVideo(transaction, key)).status !== 'failed') return;
    await transaction
      .updateTable('videos')
      .set({ status: 'queued', failure: null, progress: 0 })
      .where('key', '=', key)
      .execute();
    await enqueue(transaction, encodeVideo, { key });
  });
}
