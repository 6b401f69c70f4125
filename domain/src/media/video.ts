import { z } from 'zod';
import { id } from '../values';
import { videoFailures } from './errors';
import { thumbnailSheets } from './thumbnails';

export const uploadId = z.string().regex(/^[0-9a-f]{32}$/);

const rung = z.object({
  quality: z.int().describe('As in "720p": the height of the 16:9 frame that just holds the picture'),
  width: z.int(),
  height: z.int(),
});
export type Rung = z.output<typeof rung>;

const track = z.object({
  name: z.string().describe('Its name in the master playlist, unique among the tracks of its kind'),
  language: z.string().nullable().describe('A BCP 47 tag'),
});
export type Track = z.output<typeof track>;

const subtitleTrack = track.extend({
  id,
  cueCount: z.int(),
  embedded: z.boolean().describe('It came inside the video file'),
});
export type SubtitleTrack = z.output<typeof subtitleTrack>;

export const videoFailure = z.object({
  code: z.enum(Object.keys(videoFailures) as (keyof typeof videoFailures)[]),
  details: z.record(z.string(), z.unknown()),
});
export type VideoFailure = z.output<typeof videoFailure>;

export const video = z.object({
  key: id,
  fileName: z.string(),
  status: z.enum(['queued', 'encoding', 'ready', 'failed']),
  progress: z.number().describe('From 0 to 1'),
  secondsLeft: z.int().nullable(),
  failure: videoFailure.nullable(),
  previewQuality: z.int().nullable().describe('The best rung that plays so far, or null while none does'),
  durationSec: z.int().nullable(),
  rungs: z.array(rung).describe('Those that play so far, lightest first'),
  audioTracks: z.array(track),
  subtitleTracks: z.array(subtitleTrack),
  leftOutSubtitles: z
    .array(z.string())
    .describe('Tracks of the file that are not text, as in "English (PGS)"'),
  stillUrl: z.string().nullable(),
  thumbnails: thumbnailSheets.nullable(),
});
export type Video = z.output<typeof video>;

export const isInProgress = ({ status }: Pick<Video, 'status'>): boolean =>
  status === 'queued' || status === 'encoding';
