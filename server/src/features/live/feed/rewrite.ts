import { createHash } from 'node:crypto';
import { ApiError } from '@movietv/domain/errors';
import type { types } from 'hls-parser';
import { segmentExtension } from '../../media/hls/media-types';
import { addressOf, type Origin, type Playlist, type Source } from './origin';

/** An event's playlist grows for hours. Viewers get its end. */
export const MAX_SEGMENTS = 100;

export type MediaPlaylist = Playlist & types.MediaPlaylist;

export interface Rewritten {
  text: string;
  /** What each name in the text stands for. */
  sources: Map<string, Source>;
}

/**
 * Writes a media playlist afresh, so that nothing of the broadcaster's addresses is left in it. Names
 * come from the track and the sequence number, which every process sees alike even where the broadcaster
 * gives each its own tokens. `run` keeps apart the bytes from before and after an encoder's restart.
 */
export async function rewrite(
  playlist: MediaPlaylist,
  { track, run, origin }: { track: number; run: string; origin: Origin },
): Promise<Rewritten> {
  const sources = new Map<string, Source>();
  const segments = playlist.segments.slice(-MAX_SEGMENTS);
  // A key covers an initialisation section only if it comes first, and the parser forgets the order.
  const mapsEncrypted = /^#EXT-X-(KEY|MAP):/m.exec(playlist.source ?? '')?.[1] === 'KEY';

  function relay(suffix: string, source: Source): string {
    sources.set(`${track}-${suffix}`, source);
    return `${track}-${suffix}`;
  }

  function keyLine({ key, mediaSequenceNumber }: Partial<types.Segment>): string {
    if (!key?.uri) return '#EXT-X-KEY:METHOD=NONE';
    if (key.format && key.format !== 'identity') throw new ApiError('feed_protected');
    const url = addressOf(key.uri, playlist);
    const uri = url.startsWith('data:') ? url : relay(`${mediaSequenceNumber}.key`, { id: run + url, url });
    const iv = key.iv ? `,IV=0x${Buffer.from(key.iv).toString('hex')}` : '';
    return `#EXT-X-KEY:METHOD=${key.method},URI="${uri}"${iv}`;
  }

  /** A section serves many segments and has no number, so its content names it. */
  async function mapLine({ map, discontinuitySequence }: types.Segment): Promise<string> {
    const url = addressOf(map.uri, playlist);
    const id = [run, discontinuitySequence, url, map.byterange?.offset].join();
    const source = { id, url, range: map.byterange };
    const digest = createHash('sha256').update(await origin.bytes(source));
    return `#EXT-X-MAP:URI="${relay(`${digest.digest('hex').slice(0, 16)}.mp4`, source)}"`;
  }

  const lines = header(playlist, segments[0]);
  let keyInForce = keyLine({});
  function changeKey(line: string): void {
    if (line !== keyInForce) lines.push((keyInForce = line));
  }

  for (const [index, segment] of segments.entries()) {
    const { map, mediaSequenceNumber: number, programDateTime: time } = segment;
    if (segment.discontinuity) lines.push('#EXT-X-DISCONTINUITY');
    if (map && map !== segments[index - 1]?.map) {
      changeKey(keyLine(mapsEncrypted ? segment : {}));
      lines.push(await mapLine(segment));
    }
    changeKey(keyLine(segment));
    if (time?.getTime()) lines.push(`#EXT-X-PROGRAM-DATE-TIME:${time.toISOString()}`);
    if (segment.gap) lines.push('#EXT-X-GAP');
    const url = addressOf(segment.uri, playlist);
    const source = { id: run + number, url, range: segment.byterange };
    lines.push(`#EXTINF:${segment.duration},`, relay(number + segmentExtension(url, !!map), source));
  }
  return { text: `${lines.join('\n')}\n`, sources };
}

function header(playlist: MediaPlaylist, first: Partial<types.Segment> = {}): string[] {
  const { mediaSequenceNumber = 0, discontinuitySequence = 0, discontinuity } = first;
  return [
    '#EXTM3U',
    `#EXT-X-VERSION:${Math.max(playlist.version ?? 0, 3)}`,
    `#EXT-X-TARGETDURATION:${Math.ceil(playlist.targetDuration)}`,
    `#EXT-X-MEDIA-SEQUENCE:${mediaSequenceNumber}`,
    `#EXT-X-DISCONTINUITY-SEQUENCE:${discontinuitySequence - (discontinuity ? 1 : 0)}`,
    ...(playlist.independentSegments ? ['#EXT-X-INDEPENDENT-SEGMENTS'] : []),
  ];
}
