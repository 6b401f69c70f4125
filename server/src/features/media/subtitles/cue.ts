export interface Cue {
  startMs: number;
  endMs: number;
  /** WebVTT cue text. */
  text: string;
}

export interface CueTrack {
  /** ISO 639-1, if the file gives it away. */
  language: string | null;
  cues: Cue[];
}

/** Leaving the cue out would lose its words unnoticed, so the whole file is refused. */
export class BadTimeError extends Error {
  readonly line: number;

  constructor(line: number) {
    super(`Bad time on line ${line}`);
    this.line = line;
  }
}

const TIME = /^(?:(\d{1,3}):)?(\d{1,2}):(\d{1,2})(?:[.,:](\d{1,6}))?$/;

function milliseconds(time = ''): number {
  const [, hours = 0, minutes, seconds, fraction = 0] = TIME.exec(time.trim()) ?? [];
  return Math.round(((Number(hours) * 60 + Number(minutes)) * 60 + Number(`${seconds}.${fraction}`)) * 1000);
}

/** Reads two clock times, as SRT, WebVTT and ASS all write them. */
export function readSpan(
  start: string | undefined,
  end: string | undefined,
  line: number,
): Omit<Cue, 'text'> {
  const [startMs, endMs] = [milliseconds(start), milliseconds(end)];
  if (!(startMs <= endMs)) throw new BadTimeError(line);
  return { startMs, endMs };
}
