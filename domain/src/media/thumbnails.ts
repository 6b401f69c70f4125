import { z } from 'zod';

/** A video's small frames, one every `intervalSec`, laid out row by row on JPEG sheets of one size. */
export const thumbnailSheets = z.object({
  intervalSec: z.number(),
  count: z.int().describe('Tiles on all sheets together'),
  columns: z.int(),
  rows: z.int(),
  tileWidth: z.int(),
  tileHeight: z.int(),
});
export type ThumbnailSheets = z.output<typeof thumbnailSheets>;

export interface Thumbnail {
  /** The sheet, which lies beside the video's master playlist. */
  file: string;
  /** The tile's place on the sheet, in pixels. */
  left: number;
  top: number;
  width: number;
  height: number;
}

export const sheetFile = (sheet: number | '%d'): string => `thumbnails-${sheet}.jpg`;

/** The tile nearest to a second of the video. */
export function thumbnailAt(sheets: ThumbnailSheets, second: number): Thumbnail {
  const { intervalSec, count, columns, rows, tileWidth, tileHeight } = sheets;
  const tile = Math.max(0, Math.min(count - 1, Math.round(second / intervalSec)));
  return {
    file: sheetFile(Math.floor(tile / (columns * rows))),
    left: (tile % columns) * tileWidth,
    top: (Math.floor(tile / columns) % rows) * tileHeight,
    width: tileWidth,
    height: tileHeight,
  };
}
