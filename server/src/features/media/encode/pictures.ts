import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sheetFile, type ThumbnailSheets } from '@movietv/domain/media/thumbnails';
import type { Rung } from '@movietv/domain/media/video';
import { ffmpeg, flags } from '../ffmpeg';
import { headerFile, playlistFile, rungName } from '../hls/files';
import { SEGMENT_SEC } from './cuts';
import { measure } from './measure';
import type { Workspace } from './workspace';

const TILE_SIDE = 240;
const TILES_ACROSS = 5;
const MAX_TILES = 1000;

/** Writes the sheets for scrubbing into the workspace. Only a finished rung's keyframes are decoded. */
export async function makeSheets(
  rung: Rung,
  seconds: number,
  workspace: Workspace,
): Promise<ThumbnailSheets> {
  const intervalSec = SEGMENT_SEC * Math.ceil(seconds / SEGMENT_SEC / MAX_TILES);
  const count = Math.ceil(seconds / intervalSec);
  const tileSide = (side: number): number =>
    2 * Math.ceil((side * TILE_SIDE) / Math.max(rung.width, rung.height) / 2);
  const [tileWidth, tileHeight] = [tileSide(rung.width), tileSide(rung.height)];
  const filters = [
    `scale=${tileWidth}:${tileHeight}:out_color_matrix=bt601:out_range=pc`,
    'format=yuvj420p',
    `tpad=stop_mode=clone:stop_duration=${4 * intervalSec}`,
    `fps=1/${intervalSec}`,
    `trim=end_frame=${count}`,
    `tile=${TILES_ACROSS}x${TILES_ACROSS}`,
  ];
  const input = flags({ skip_frame: 'nokey', i: playlistFile(rungName(rung)) });
  const output = flags({ vf: filters.join(','), fps_mode: 'passthrough', 'q:v': 6, start_number: 0 });
  await ffmpeg([...input, ...output, sheetFile('%d')], workspace);
  return { intervalSec, count, columns: TILES_ACROSS, rows: TILES_ACROSS, tileWidth, tileHeight };
}

/**
 * A frame to stand for the video, as a PNG. It comes after the opening and before any spoiler,
 * from the segment that took the most bytes, which is never a black or an empty one.
 */
export async function takeStill(rung: Rung, workspace: Workspace): Promise<Buffer> {
  const { segments } = await measure(workspace.cwd, rungName(rung));
  const richest = segments
    .slice(Math.floor(segments.length * 0.2), Math.ceil(segments.length * 0.6))
    .reduce((best, segment) => (segment.bytes > best.bytes ? segment : best));
  const still = join(workspace.cwd, 'still.png');
  const input = `concat:${headerFile(rungName(rung))}|${richest.file}`;
  await ffmpeg([...flags({ i: input, 'frames:v': 1, compression_level: 0 }), 'still.png'], workspace);
  return readFile(still).finally(() => rm(still));
}
