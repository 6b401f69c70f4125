import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import type { VideoFailure } from '@movietv/domain/media/video';
import { flags } from '../ffmpeg';
import { CUT_SHORT } from './truncation';

/** Only formats that hold their own media. A playlist or a script would have ffmpeg open other files. */
const CONTAINERS =
  'mov,matroska,mpegts,mpeg,avi,asf,flv,mxf,ogg,dv,rm,wtv,nut,ivf,gif,yuv4mpegpipe,h264,hevc,m4v,mpegvideo';

/** The arguments with which ffmpeg and ffprobe open an editor's file, and nothing else. */
export const inputArgs = (path: string): string[] =>
  flags({ protocol_whitelist: 'file', format_whitelist: CONTAINERS, i: `file:${path}` });

/** Why a file could not be opened. A refused format's name starts its line of the log. */
export async function whyUnopened(path: string, log: string): Promise<VideoFailure['code']> {
  if (/^\[(hls|dash|imf|concat|sdp) @|m3u8\/hls/m.test(log)) return 'video_is_playlist';
  if (/^\[(mp3|aac|e?ac3|flac|wav|aiff|caf|amr) @/m.test(log)) return 'video_is_sound';
  if (/^\[(image2|\w+_pipe) @/m.test(log)) return 'video_is_image';
  const opening = await text(createReadStream(path, { start: 4, end: 11 }));
  if (/^ftyp(hei.|mif1|avif)/.test(opening)) return 'video_is_image';
  // Most MP4s keep their index at the very end.
  return opening.startsWith('ftyp') || CUT_SHORT.test(log) ? 'video_truncated' : 'video_unreadable';
}
