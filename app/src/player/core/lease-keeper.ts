import { isTransient } from './recovery';
import { isActive, type Clock, type PlayerStore } from './state';

/** Two renewals in a row may be lost before the lease lapses. */
const RENEWALS_PER_LEASE = 3;

/** Play renews the lease, unless it is as new as this. */
const NEW_MS = 5000;

export interface LeaseKeeper {
  renew: () => void;
  tick: () => void;
}

/** Keeps the programme's addresses working while frames are wanted, and lets the lease lapse in a pause. */
export function createLeaseKeeper(
  { getState, subscribe }: PlayerStore,
  now: Clock,
  onRefused: (error: unknown) => void,
): LeaseKeeper {
  let renewedAt = 0;

  function renew(): void {
    const state = getState();
    if (!isActive(state)) return;
    renewedAt = now();
    state.programme?.renewLease().catch((error: unknown) => {
      if (!isTransient(error) && getState().programme === state.programme) onRefused(error);
    });
  }

  function tick(): void {
    const { programme, paused, phase } = getState();
    if (!programme || (paused && phase !== 'loading')) return;
    if (now() - renewedAt >= (programme.leaseSec * 1000) / RENEWALS_PER_LEASE) renew();
  }

  subscribe((state, before) => {
    if (state.programme !== before.programme) renewedAt = now();
    else if (before.paused && !state.paused && now() - renewedAt > NEW_MS) renew();
    else if (state.phase !== before.phase) tick();
  });

  return { renew, tick };
}
