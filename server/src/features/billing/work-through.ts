import pLimit from 'p-limit';
import type { Log } from '../../infra/log';

const AT_ONCE = 4;

interface Options {
  log: Log;
  signal: AbortSignal;
  /** The log line for an item that fails. */
  failure: string;
}

/** For jobs that call the provider. An item that fails waits for the next run, and holds up no other. */
export async function workThrough<Item>(
  items: Item[],
  { log, signal, failure }: Options,
  work: (item: Item) => Promise<unknown>,
): Promise<void> {
  const limit = pLimit(AT_ONCE);
  async function attempt(item: Item): Promise<void> {
    if (!signal.aborted) await work(item).catch((err: unknown) => log.error({ err }, failure));
  }
  await Promise.all(items.map((item) => limit(attempt, item)));
}
