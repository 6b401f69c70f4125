import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Rung } from '@movietv/domain/media/video';
import { ffmpeg, flags } from '../ffmpeg';
import { headerFile, rungName } from '../hls/files';
import { storeImage } from '../images';
import { measure } from './measure';
import type { Packaging } from './package-video';

/**
 * Picks a frame to stand for the video. It comes after the opening and before any spoiler,
 * from the segment that took the most bytes, since a black or an empty one takes few.
 */
export async function publishStill({ core, attempt, workspace }: Packaging, rung: Rung): Promise<void> {
  if (attempt.video.stillKey) return;
  const { segments } = await measure(workspace.cwd, rungName(rung));
  const richest = segments
    .slice(Math.floor(segments.length * 0.2), Math.ceil(segments.length * 0.6))
    .reduce((best, segment) => (segment.bytes > best.bytes ? segment : best));
  const input = `concat:${headerFile(rungName(rung))}|${richest.file}`;
  await ffmpeg([...flags({ i: input, 'frames:v': 1, compression_level: 0 }), 'still.png'], workspace);

  const stillKey = await storeImage(core, await readFile(join(workspace.cwd, 'still.png')));
  if (!(await attempt.save({ stillKey }))) await core.storage.remove(stillKey);
}
