import type { PlaybackSource } from '@movietv/domain/playback/playback';

/** One video or live channel, with addresses that a player can open. */
export interface Source extends Omit<PlaybackSource, 'episode'> {
  /** What the lock screen shows. */
  nowPlaying: { title: string; artist?: string; artwork?: string };
}

export interface Watched {
  positionSec: number;
  /** In epoch milliseconds. */
  watchedAt: number;
}

export interface Range {
  source: Source;
  startSec: number;
  /** Null runs to the end of the source. */
  endSec: number | null;
  /** Where to begin, if not at its start. */
  resumeSec?: number;
  /** An ad cannot be sought in or sped up, and is skipped if it fails. */
  isAd?: boolean;
  /** Told every 10 s, and on pausing or leaving, but only of frames that were really shown. */
  onWatched?: (watched: Watched) => void;
}

/** An episode, a clip, an artist's moments or a channel: ranges that play in order, under one lease. */
export interface Programme<About = unknown> {
  ranges: Range[];
  leaseSec: number;
  renewLease: () => Promise<unknown>;
  /** Whatever the screen needs to know about it. */
  about: About;
}

export type LoadProgramme<About> = () => Promise<Programme<About>>;

export const isLive = (range: Range): boolean => range.source.durationSec === null;

export const endOf = (range: Range): number => range.endSec ?? range.source.durationSec ?? Infinity;

export const withoutAds = (programme: Programme | null): Range[] =>
  programme?.ranges.filter((range) => !range.isAd) ?? [];

/** The best rung within `height`, so that a choice carries over to a video that lacks that rung. None for Auto. */
export function rungFor({ rungs }: Source, height: number | null): Source['rungs'][number] | undefined {
  return height === null ? undefined : (rungs.filter((rung) => rung.height <= height).at(-1) ?? rungs[0]);
}
