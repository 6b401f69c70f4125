import type { Rung } from '@movietv/domain/media/video';
import type { Size } from '../source/inspect';

const TOP_QUALITY = 1080;
const LOWER_QUALITIES = [720, 480, 360, 240];
const MIN_PREVIEW_LINES = 360;

/** A rung nearer than this to the top one would cost an encode and save viewers next to nothing. */
const MIN_STEP = 0.85;

/** The rungs for a picture, largest first. None is larger than the picture. */
export function ladderFor({ width, height }: Size): [top: Rung, ...lower: Rung[]] {
  const own = Math.max(Math.min(width, height), (Math.max(width, height) * 9) / 16);
  const rungAt = (quality: number): Rung => {
    const even = (side: number): number =>
      2 * Math.max(1, Math.min(Math.round((side * quality) / own / 2), Math.floor(Math.round(side) / 2)));
    return { quality: Math.round(quality), width: even(width), height: even(height) };
  };
  const top = Math.min(own, TOP_QUALITY);
  return [rungAt(top), ...LOWER_QUALITIES.filter((quality) => quality <= top * MIN_STEP).map(rungAt)];
}

/** The cheapest rung that is still good enough for an editor to work with. */
export const previewRung = (ladder: [Rung, ...Rung[]]): Rung =>
  ladder.findLast(({ width, height }) => Math.min(width, height) >= MIN_PREVIEW_LINES) ?? ladder[0];

/** The most that a rung may spend, in bits a second: 6 Mbit/s for 1080p at 30 frames, 0.4 for 240p. */
export function rateLimit({ width, height }: Size, frameRate: number): number {
  const pixelShare = (width * height) / (1920 * 1080);
  return Math.round(Math.max(100_000, 6_000_000 * pixelShare ** 0.9 * (frameRate > 31 ? 1.5 : 1)));
}
