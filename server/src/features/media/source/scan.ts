import { ffmpeg, flags } from '../ffmpeg';
import { inputArgs } from './input';
import type { Stream } from './probe';

const KEYFRAME = 0x1;
const DISCARDED = 0x4;
const H264_IDR = 5;

/** Where a stream's packets lie, in seconds, on the timeline that ffmpeg gives the file. */
export interface Span {
  start: number;
  end: number;
  bytes: number;
  packets: number;
}

export interface Scan {
  /** One for each stream that was asked for, in order. */
  spans: Span[];
  /** When each frame shows, in the order of decoding. */
  frameTimes: number[];
  /** Positions in `frameTimes`. */
  keyframes: number[];
  /** How many frames of H.264 need nothing that came before them. */
  idrFrames: number;
  /** What the demuxer complained of. */
  log: string;
}

export const emptySpan = (): Span => ({ start: Infinity, end: 0, bytes: 0, packets: 0 });

/** Reads every packet without decoding it, since headers can be missing or wrong. */
export async function scan(
  path: string,
  picture: Stream,
  sounds: Stream[],
  signal: AbortSignal,
): Promise<Scan> {
  const streams = [picture, ...sounds];
  const found: Scan = { spans: streams.map(emptySpan), frameTimes: [], keyframes: [], idrFrames: 0, log: '' };
  const timeBases: [number, number][] = [];

  function readLine(line: string): void {
    if (line.startsWith('#')) {
      const [, above, below] = /^#tb \d+: (\d+)\/(\d+)/.exec(line) ?? [];
      if (above) timeBases.push([Number(above), Number(below)]);
      return;
    }
    const [position = 0, dts = 0, pts = 0, duration = 0, size = 0] = line.split(',', 5).map(Number);
    const span = found.spans[position];
    if (!span) {
      if (size > 0) found.idrFrames++;
      return;
    }
    const [above, below] = timeBases[position] ?? [0, 1];
    const time = ((Number.isSafeInteger(pts) ? pts : dts) * above) / below;
    const marks = Number(/F=(\w+)/.exec(line)?.[1] ?? KEYFRAME);
    if (position === 0) {
      if (marks & KEYFRAME) found.keyframes.push(found.frameTimes.length);
      found.frameTimes.push(time);
    }
    if (marks & DISCARDED) return;
    span.start = Math.min(span.start, time);
    span.end = Math.max(span.end, time + (duration * above) / below);
    span.bytes += size;
    span.packets++;
  }

  const idrOnly = { map: `0:${picture.index}`, 'bsf:v:1': `filter_units=pass_types=${H264_IDR}` };
  found.log = await ffmpeg(
    [
      ...inputArgs(path),
      ...streams.flatMap(({ index }) => ['-map', `0:${index}`]),
      ...(picture.codec_name === 'h264' ? flags(idrOnly) : []),
      ...flags({ c: 'copy', f: 'framecrc' }),
      '-',
    ],
    { signal, onLine: readLine },
  );
  return found;
}
