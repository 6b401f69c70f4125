import { extname } from 'node:path/posix';

const SEGMENT_TYPES = new Map([
  ['.ts', 'video/mp2t'],
  ['.m4s', 'video/mp4'],
  ['.mp4', 'video/mp4'],
  ['.aac', 'audio/aac'],
  ['.ac3', 'audio/ac3'],
  ['.ec3', 'audio/eac3'],
  ['.mp3', 'audio/mpeg'],
  ['.vtt', 'text/vtt'],
  ['.webvtt', 'text/vtt'],
]);

/** Players choose a demuxer by it. */
export function segmentExtension(url: string, fragmented: boolean): string {
  if (fragmented) return '.m4s';
  const extension = extname(new URL(url).pathname).toLowerCase();
  return SEGMENT_TYPES.has(extension) ? extension : '.ts';
}

/** Never the type that the broadcaster sent, which could make a page of the file. */
export function mediaType(name: string): string {
  if (name.endsWith('.m3u8')) return 'application/vnd.apple.mpegurl';
  return SEGMENT_TYPES.get(extname(name)) ?? 'application/octet-stream';
}
