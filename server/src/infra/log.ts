import { pino, type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

export function createLog(level: string, destination?: DestinationStream): Log {
  return pino({ level }, destination);
}
