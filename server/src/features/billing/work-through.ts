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
  const queue = items.values();
  async function drain(): Promise<void> {
    for (const item of queue) {
      if (signal.aborted) return;
      await work(item).catch((err: unknown) => log.error({ err }, failure));
    }
  }
  await Promise.all(Array.from({ length: AT_ONCE }, drain));
}
