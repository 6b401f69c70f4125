import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ApiError } from '@movietv/domain/errors';
import { parse, type types } from 'hls-parser';
import { headerFile, playlistFile } from '../hls/files';
import type { BitRates } from '../tables';
import { wholeFileSize } from './whole-file';

interface Segment {
  file: string;
  seconds: number;
  bytes: number;
}

export interface Measured {
  segments: Segment[];
  seconds: number;
  rates: BitRates;
}

/** What ffmpeg really wrote for a rendition. Its own master playlist understates the bit rates. */
export async function measure(folder: string, rendition: string): Promise<Measured> {
  const text = await readFile(join(folder, playlistFile(rendition)), 'utf8');
  if (!text.endsWith('#EXT-X-ENDLIST\n')) throw new ApiError('video_disk_full');
  await wholeFileSize(join(folder, headerFile(rendition)), 'moov');

  const playlist = parse(text) as types.MediaPlaylist;
  const segments: Segment[] = [];
  for (const { uri, duration } of playlist.segments) {
    segments.push({ file: uri, seconds: duration, bytes: await wholeFileSize(join(folder, uri), 'mdat') });
  }
  return {
    segments,
    seconds: total(segments, 'seconds'),
    rates: bitRates(segments, playlist.targetDuration),
  };
}

const total = (segments: Segment[], of: 'seconds' | 'bytes'): number =>
  segments.reduce((sum, segment) => sum + segment[of], 0);

const rateOf = (run: Segment[]): number => Math.ceil((8 * total(run, 'bytes')) / total(run, 'seconds'));

/** By RFC 8216, the peak is that of any run of segments lasting 0.5 to 1.5 target durations. */
function bitRates(segments: Segment[], targetSec: number): BitRates {
  const averageRate = rateOf(segments);
  let peakRate = averageRate;
  for (let first = 0; first < segments.length; first++) {
    for (let end = first + 1; end <= segments.length; end++) {
      const run = segments.slice(first, end);
      const seconds = total(run, 'seconds');
      if (seconds > 1.5 * targetSec) break;
      if (seconds >= 0.5 * targetSec) peakRate = Math.max(peakRate, rateOf(run));
    }
  }
  return { peakRate, averageRate };
}

/** An H.264 rendition's name for CODECS: the profile, constraints and level that open its `avcC` box. */
export async function codecOf(folder: string, rendition: string): Promise<string> {
  const header = await readFile(join(folder, headerFile(rendition)));
  const profileAt = header.indexOf('avcC') + 5;
  return `avc1.${header.toString('hex', profileAt, profileAt + 3)}`;
}
