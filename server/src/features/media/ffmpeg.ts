import { constants, setPriority } from 'node:os';
import { createInterface } from 'node:readline';
import { execa } from 'execa';

/** A damaged film can make ffmpeg complain without end. */
const MAX_LOG_LENGTH = 8000;

export class FfmpegError extends Error {
  /** The end of what it wrote to stderr. */
  readonly log: string;
  /** It ran and gave up by itself, as opposed to being missing or killed. */
  readonly gaveUp: boolean;

  constructor(summary: string, log: string, gaveUp: boolean) {
    super(`${summary}\n${log}`);
    this.log = log;
    this.gaveUp = gaveUp;
  }
}

export interface RunOptions {
  signal: AbortSignal;
  cwd?: string;
  onLine?: (line: string) => void;
}

/** Runs below normal priority, so that viewers are served first. Gives the errors that it got past. */
async function run(program: string, args: string[], { signal, cwd, onLine }: RunOptions): Promise<string> {
  const child = execa(program, ['-loglevel', 'error', ...args], {
    cwd,
    cancelSignal: signal,
    killSignal: 'SIGKILL',
    stdin: 'ignore',
    buffer: false,
    reject: false,
  });
  if (child.pid) lowerPriority(child.pid);

  let log = '';
  child.stderr.setEncoding('utf8').on('data', (text: string) => (log = (log + text).slice(-MAX_LOG_LENGTH)));
  createInterface(child.stdout).on('line', (line) => onLine?.(line));

  const { failed, exitCode, code, signal: killedBy } = await child;
  signal.throwIfAborted();
  // It may only log a failed write, and still exit with 0.
  if (failed || saysDiskFull(log)) {
    throw new FfmpegError(`${program} ended with ${exitCode ?? killedBy ?? code}`, log, Boolean(exitCode));
  }
  return log;
}

function lowerPriority(pid: number): void {
  try {
    setPriority(pid, constants.priority.PRIORITY_BELOW_NORMAL);
  } catch {
    // It has ended already, or has inherited a priority that is lower still.
  }
}

export const saysDiskFull = (text: string): boolean => /no space left|disk quota exceeded/i.test(text);

export const ffmpeg = (args: string[], options: RunOptions): Promise<string> => run('ffmpeg', args, options);
export const ffprobe = (args: string[], options: RunOptions): Promise<string> =>
  run('ffprobe', args, options);

/** `{ crf: 23 }` as `-crf 23`. */
export const flags = (values: Record<string, string | number>): string[] =>
  Object.entries(values).flatMap(([name, value]) => [`-${name}`, String(value)]);
