import { parseScrubbed } from '@movietv/domain/scrub';
import { levels, pino, stdSerializers, type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

/** Is told of whatever is logged as an error. */
export type ErrorReporter = (error: unknown) => void;

export function createLog(level: string, destination?: DestinationStream, report?: ErrorReporter): Log {
  return pino(
    {
      level,
      serializers: { err: describeError },
      hooks: {
        logMethod(entry, write, entryLevel) {
          const [first, message] = entry as unknown[] as [{ err?: unknown }, string?];
          if (entryLevel >= Number(levels.values.error)) report?.(first.err ?? message ?? first);
          write.apply(this, entry);
        },
        streamWrite: (line) => `${JSON.stringify(parseScrubbed(line))}\n`,
      },
    },
    destination,
  );
}

/** Libraries hang rows, requests and clients on their errors. None of that is logged. */
function describeError(error: Error): object {
  const { type, message, code, stack } = stdSerializers.err(error) as Record<string, unknown>;
  return { type, message, code, stack };
}
