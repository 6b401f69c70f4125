import { execa } from 'execa';
import { parse, type types } from 'hls-parser';
import type { Storage } from '../../infra/storage/storage';
import { headerFile, playlistFile, rungName, videoFile } from '../media/hls/files';
import type { VideoRow } from '../media/tables';

const SHARP_ENOUGH = 360;
/** Seeking any nearer to a segment's end could pass its last frame. */
const END_MARGIN_SEC = 0.5;

/** A PNG of one second of a video, decoded from the one segment that holds it, if there is one. */
export async function frameAt(
  storage: Storage,
  { key, rungs }: Pick<VideoRow, 'key' | 'rungs'>,
  second: number,
): Promise<Buffer | undefined> {
  const read = (file: string): Promise<Buffer | undefined> => storage.read(videoFile(key, file));
  const rung = rungs.find(({ quality }) => quality >= SHARP_ENOUGH) ?? rungs.at(-1);
  const playlist = rung && (await read(playlistFile(rungName(rung))));
  const place = playlist && locate(playlist.toString(), second);
  if (!place) return undefined;
  const [header, segment] = await Promise.all([read(headerFile(rungName(rung))), read(place.file)]);
  if (!header || !segment) return undefined;

  const { stdout } = await execa({
    input: Buffer.concat([header, segment]),
    encoding: 'buffer',
  })`ffmpeg -v error
    -threads 1 -f mp4 -i pipe:0 -ss ${place.offsetSec.toFixed(3)} -frames:v 1 -c:v png -f image2pipe pipe:1`;
  return Buffer.from(stdout);
}

function locate(playlist: string, second: number): { file: string; offsetSec: number } | undefined {
  let offsetSec = second;
  for (const { uri, duration } of (parse(playlist) as types.MediaPlaylist).segments) {
    if (offsetSec < duration) {
      return { file: uri, offsetSec: Math.max(0, Math.min(offsetSec, duration - END_MARGIN_SEC)) };
    }
    offsetSec -= duration;
  }
  return undefined;
}
