import { ApiError } from '@movietv/domain/errors';
import type { Clock, PlayerStore } from './state';

const ASK_SERVER_MS = 3000;
const GIVE_UP_MS = 30_000;
const GIVE_UP_AD_MS = 8000;

/**
 * A refused segment or a dead connection may look like nothing more than a long wait. Renewing the lease cures the
 * one and reveals the other. Gives the function to call on each tick.
 */
export function watchStalls(
  { getState, subscribe }: PlayerStore,
  now: Clock,
  onFailure: (error: unknown) => void,
): () => void {
  let stall = { since: now(), asked: false };
  const restart = (): void => void (stall = { since: now(), asked: false });

  subscribe((state, before) => {
    const moved = state.range !== before.range || state.positionSec !== before.positionSec;
    if (moved || state.phase !== before.phase || state.paused !== before.paused) restart();
  });

  return () => {
    const { phase, range, programme, paused } = getState();
    if (paused || (phase !== 'loading' && phase !== 'retrying')) return;
    const awaitsServer = !programme || phase === 'retrying';
    const current = stall;
    const waitedMs = now() - current.since;
    if (waitedMs >= (range?.isAd && !awaitsServer ? GIVE_UP_AD_MS : GIVE_UP_MS)) {
      restart();
      onFailure(awaitsServer ? new ApiError('unreachable') : new Error('Playback stalled'));
    } else if (waitedMs >= ASK_SERVER_MS && !awaitsServer && !current.asked) {
      current.asked = true;
      programme.renewLease().catch((error: unknown) => stall === current && onFailure(error));
    }
  };
}
