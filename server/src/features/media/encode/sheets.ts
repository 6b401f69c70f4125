import { sheetFile, type ThumbnailSheets } from '@movietv/domain/media/thumbnails';
import type { Rung } from '@movietv/domain/media/video';
import { ffmpeg, flags } from '../ffmpeg';
import { playlistFile, rungName } from '../hls/files';
import { SEGMENT_SEC } from './cuts';
import type { Packaging } from './package-video';

const TILE_SIDE = 240;
const GRID = { columns: 5, rows: 5 };
const MAX_TILES = 1000;

/** Makes the thumbnail sheets for scrubbing. Only a finished rung's keyframes are decoded. */
export async function publishSheets({ attempt, source, workspace }: Packaging, rung: Rung): Promise<void> {
  const sheets = layOut(rung, source.seconds);
  const { intervalSec, count, columns, rows, tileWidth, tileHeight } = sheets;
  const filters = [
    `scale=${tileWidth}:${tileHeight}:out_color_matrix=bt601:out_range=pc`,
    'format=yuvj420p',
    `tpad=stop_mode=clone:stop_duration=${4 * intervalSec}`,
    `fps=1/${intervalSec}`,
    `trim=end_frame=${count}`,
    `tile=${columns}x${rows}`,
  ];
  const input = flags({ skip_frame: 'nokey', i: playlistFile(rungName(rung)) });
  const output = flags({ vf: filters.join(','), fps_mode: 'passthrough', 'q:v': 6, start_number: 0 });
  await ffmpeg([...input, ...output, sheetFile('%d')], workspace);

  const length = Math.ceil(count / (columns * rows));
  await workspace.store(Array.from({ length }, (_, sheet) => sheetFile(sheet)));
  await attempt.save({ thumbnails: JSON.stringify(sheets) });
}

function layOut({ width, height }: Rung, seconds: number): ThumbnailSheets {
  const intervalSec = SEGMENT_SEC * Math.ceil(seconds / SEGMENT_SEC / MAX_TILES);
  const fitted = (side: number): number => 2 * Math.ceil((side * TILE_SIDE) / Math.max(width, height) / 2);
  const count = Math.ceil(seconds / intervalSec);
  return { intervalSec, count, ...GRID, tileWidth: fitted(width), tileHeight: fitted(height) };
}
