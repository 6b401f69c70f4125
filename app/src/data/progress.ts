import { outbox } from './offline/outbox';

export interface Progress {
  episodeId: string;
  positionSec: number;
  /** When this position was last on screen and playing, by `Date.now()`. */
  watchedAt: number;
}

/** Sent at once, or else kept until the server can be reached. */
export function saveProgress(progress: Progress): void {
  outbox.add({ type: 'progress', ...progress });
}
