import type { Clock } from '../../../infra/clock';

export const SHARE_MS = 1000;

/** Callers share one run of `load`, and for a second afterwards its result or its failure. */
export function share<Result>(clock: Clock, load: () => Promise<Result>): () => Promise<Result> {
  let latest: Promise<Result> | undefined;
  let freshUntil = 0;
  return () => {
    if (!latest || +clock.now() >= freshUntil) {
      freshUntil = Infinity;
      latest = load().finally(() => (freshUntil = +clock.now() + SHARE_MS));
    }
    return latest;
  };
}
