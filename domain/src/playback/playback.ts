import { z } from 'zod';
import { titleKind } from '../catalog/kinds';
import { thumbnailSheets } from '../media/thumbnails';
import { id } from '../values';

const episode = z.object({ id, number: z.int(), name: z.string(), stillUrl: z.string().nullable() });
export type PlaybackEpisode = z.output<typeof episode>;

/** One video or channel. Its addresses are paths on the server, and work while the lease lasts. */
const source = z.object({
  url: z.string().describe('The master playlist, with every rung'),
  openingUrls: z.array(z.string()).describe('What a start from the beginning reads, to be fetched at once'),
  durationSec: z.number().nullable().describe('Null for a live channel'),
  rungs: z
    .array(z.object({ height: z.int().describe('As in "720p"'), url: z.string() }))
    .describe('A master playlist for each single rung, lowest first'),
  thumbnails: thumbnailSheets.extend({ folderUrl: z.string().describe('Holds the sheets') }).nullable(),
  episode: episode.nullable(),
});
export type PlaybackSource = z.output<typeof source>;

const range = z.object({
  source: z.int().describe('An index into `sources`'),
  startSec: z.number(),
  endSec: z.number().nullable().describe('Null runs to the end of the source'),
});

/** Whatever is played is a list of ranges over sources, under one lease. */
export const playback = z.object({
  id,
  leaseSec: z.int().describe('How long the addresses work without a renewal'),
  name: z.string().describe('The name of the title or channel'),
  artworkUrl: z.string().nullable(),
  sources: z.array(source),
  ranges: z.array(range),
  ad: z.object({ url: z.string(), durationSec: z.number() }).nullable().describe('Plays before the ranges'),
});
export type Playback = z.output<typeof playback>;

export const titlePlayback = playback.extend({ titleId: id, kind: titleKind });
export type TitlePlayback = z.output<typeof titlePlayback>;

export const episodePlayback = titlePlayback.extend({
  resumeSec: z.int().describe('Where to begin: 0 for an episode that is new or was completed'),
  intro: z.object({ startSec: z.int(), endSec: z.int() }).nullable(),
  creditsStartSec: z.int().nullable(),
  next: episode.nullable(),
  chatRoom: z.string().nullable().describe('Set for an entertainment episode'),
});
export type EpisodePlayback = z.output<typeof episodePlayback>;

export const clipPlayback = titlePlayback.extend({ clipName: z.string() });
export type ClipPlayback = z.output<typeof clipPlayback>;

export const channelPlayback = playback.extend({ chatRoom: z.string() });
export type ChannelPlayback = z.output<typeof channelPlayback>;
