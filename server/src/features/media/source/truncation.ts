import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import type { Headers, Stream } from './probe';
import type { Span } from './scan';

export const CUT_SHORT = /partial file|ended prematurely/i;

/** The File Properties Object of an ASF header, and the offsets of its fields. */
const ASF_PROPERTIES = { id: Buffer.from('a1dcab8c47a9cf118ee400c00c205365', 'hex'), size: 40, flags: 88 };
const ASF_BROADCAST = 0x1;

/** Whether a file, whose last packet ends at `end`, is only the beginning of what its header describes. */
export function isTruncated(
  format: Headers['format'],
  picture: Stream & Span,
  end: number,
  log: string,
): boolean {
  return CUT_SHORT.test(log) ? end < format.duration : end < promisedSec(format, picture) * 0.99 - 1;
}

/** Broadcast streams promise no length, and Matroska's includes subtitles that may outlast the film. */
function promisedSec(format: Headers['format'], picture: Stream & Span): number {
  switch (format.format_name.split(',')[0]) {
    case 'mov':
      return picture.packets < picture.nb_frames ? picture.duration : 0;
    case 'avi':
      return picture.nb_frames * picture.time_base;
    case 'flv':
    case 'rm':
    case 'mxf':
      return format.duration - format.start_time;
    default:
      return 0;
  }
}

/** ffprobe hides the length of a WMV that is smaller than its header says, so the header is read here. */
export async function isTruncatedAsf(path: string, format: Headers['format']): Promise<boolean> {
  if (format.format_name !== 'asf') return false;
  const header = await buffer(createReadStream(path, { end: 1024 ** 2 }));
  const at = header.indexOf(ASF_PROPERTIES.id);
  const flags = header[at + ASF_PROPERTIES.flags];
  if (at < 0 || flags === undefined || flags & ASF_BROADCAST) return false;
  return format.size < Number(header.readBigUInt64LE(at + ASF_PROPERTIES.size)) * 0.99;
}
