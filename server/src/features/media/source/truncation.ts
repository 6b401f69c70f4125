import type { Headers, Stream } from './probe';
import type { Span } from './scan';

export const CUT_SHORT = /partial file|ended prematurely/i;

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
