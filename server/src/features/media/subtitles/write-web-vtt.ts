import type { Cue } from './cue';

const clock = (ms: number): string =>
  String(Math.floor(ms / 3_600_000)).padStart(2, '0') + new Date(ms).toISOString().slice(13, 23);

/** An HLS subtitle segment, for video whose first frame is at time zero. */
export function toWebVtt(cues: Cue[]): string {
  const blocks = cues.map(({ startMs, endMs, text }) => `${clock(startMs)} --> ${clock(endMs)}\n${text}\n`);
  return ['WEBVTT\nX-TIMESTAMP-MAP=MPEGTS:0,LOCAL:00:00:00.000\n', ...blocks].join('\n');
}
