import { notFound } from '@movietv/domain/errors';
import { imageUrl } from '@movietv/domain/media/image-address';
import type { Video } from '@movietv/domain/media/video';
import type { Database } from '../../infra/database';
import type { VideoRow } from './tables';

export function toVideo(row: VideoRow): Video {
  return {
    key: row.key,
    fileName: row.fileName,
    status: row.status,
    progress: row.progress,
    secondsLeft: row.secondsLeft,
    failure: row.failure,
    previewQuality: row.rungs.at(-1)?.quality ?? null,
    durationSec: row.durationSec,
    rungs: row.rungs,
    audioTracks: row.audioTracks,
    subtitleTracks: row.subtitleTracks,
    leftOutSubtitles: row.leftOutSubtitles,
    stillUrl: imageUrl(row.stillKey),
    thumbnails: row.thumbnails,
  };
}

export function requireVideo(db: Database, key: string): Promise<VideoRow> {
  return db.selectFrom('videos').selectAll().where('key', '=', key).executeTakeFirstOrThrow(notFound);
}

/** Holds the row until the transaction ends. */
export function lockVideo(transaction: Database, key: string): Promise<VideoRow> {
  return transaction
    .selectFrom('videos')
    .selectAll()
    .where('key', '=', key)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
}
