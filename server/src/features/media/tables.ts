import type { ThumbnailSheets } from '@movietv/domain/media/thumbnails';
import type { Rung, SubtitleTrack, Track, Video, VideoFailure } from '@movietv/domain/media/video';
import type { ColumnType, Generated, Selectable } from 'kysely';
import type { Tables } from '../../infra/database';

/** Written as JSON text, since `pg` would send an array as one of PostgreSQL's own. */
type Json<Value> = ColumnType<Value, string | null | undefined, string | null>;

/** A finished upload, or a file on the machine that encodes. */
export type VideoSource = { uploadId: string } | { path: string };

/** Measured from the segments, in bits a second. */
export interface BitRates {
  peakRate: number;
  averageRate: number;
}

export type StoredRung = Rung & BitRates & { codec: string; frameRate: number };
export type StoredAudioTrack = Track & BitRates;

declare module '../../infra/database' {
  interface Tables {
    videos: {
      key: string;
      fileName: string;
      status: Generated<Video['status']>;
      source: Json<VideoSource | null>;
      maxSeconds: number | null;
      whenReady: Json<{ name: string; payload: unknown } | null>;
      attempt: Generated<number>;
      reportedAt: Date | null;
      progress: Generated<number>;
      secondsLeft: number | null;
      failure: Json<VideoFailure | null>;
      durationSec: number | null;
      rungs: Json<StoredRung[]>;
      audioTracks: Json<StoredAudioTrack[]>;
      subtitleTracks: Json<SubtitleTrack[]>;
      thumbnails: Json<ThumbnailSheets | null>;
      stillKey: string | null;
      leftOutSubtitles: Generated<string[]>;
      retiredAt: Date | null;
      createdAt: Date;
    };
    uploadLocks: { uploadId: string; holder: string; beatAt: Date; wanted: boolean };
  }
}

export type VideoRow = Selectable<Tables['videos']>;
