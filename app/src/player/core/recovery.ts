import { isApiError } from '@movietv/domain/errors';
import { isLive, type LoadProgramme, type Programme } from './programme';
import type { RangeList } from './range-list';
import type { Clock, PlayerStore } from './state';

/** The wait before each of the three tries. */
const BACKOFF_MS = [2000, 4000, 8000];

/** The longest wait before an off-air channel is tried again. Each is random, so an audience returns gradually. */
const OFF_AIR_MS = 5000;

/** After this long without trouble, the next failure is a new one. */
const HEALTHY_MS = 3000;

export const isTransient = (error: unknown): boolean =>
  isApiError(error, 'unreachable', 'server_error', 'too_many_requests');

export const isOffAir = (error: unknown): boolean => isApiError(error, 'channel_off_air');

export interface Recovery {
  /** Loads a programme, or with null stops trying to. */
  begin: (load: LoadProgramme<unknown> | null) => void;
  /** Starts over, with every try available again. */
  retry: () => void;
  onFailure: (error: unknown) => void;
  tick: () => void;
}

/**
 * A phone's player does not say why it failed, so the server is asked to renew the lease. No answer means a lost
 * connection, which gets three tries. A renewal means that the address may have lapsed, which gets one reload.
 */
export function createRecovery({ getState, setState }: PlayerStore, now: Clock, ranges: RangeList): Recovery {
  let load: LoadProgramme<unknown> | null = null;
  let pending: Promise<Programme> | null = null;
  let tries = 0;
  let reloaded = false;
  let retryAt = Infinity;
  let troubleAt = 0;

  function attempt(onRefreshed = ranges.load): void {
    retryAt = Infinity;
    const { programme: held, error: lastError } = getState();
    // A feed may come back with other rungs.
    const request = (pending = load && refresh(isOffAir(lastError) ? null : held, load));
    const settle = (act: () => void): void => {
      if (pending !== request) return;
      pending = null;
      act();
    };
    request?.then(
      (programme) => settle(() => onRefreshed(programme)),
      (error: unknown) => settle(() => backOff(error)),
    );
  }

  function backOff(error: unknown): void {
    const waitMs = isTransient(error) ? BACKOFF_MS[tries++] : undefined;
    pending = null;
    reloaded = false;
    retryAt = now() + (waitMs ?? Infinity);
    if (isOffAir(error)) {
      tries = 0;
      retryAt = now() + (OFF_AIR_MS * (1 + Math.random())) / 2;
    }
    setState(waitMs ? { phase: 'retrying' } : { phase: 'failed', error });
  }

  /** A feed that is coming back may be whole only after a few seconds, so a channel gets the three tries too. */
  function failAgain(error: unknown): void {
    const { range } = getState();
    const waitMs = range && isLive(range) ? BACKOFF_MS[tries++] : undefined;
    retryAt = now() + (waitMs ?? Infinity);
    setState(waitMs ? { phase: 'retrying' } : { phase: 'failed', error });
  }

  function retry(): void {
    tries = 0;
    reloaded = false;
    attempt();
  }

  return {
    retry,
    begin(next) {
      load = next;
      retry();
    },
    onFailure(error) {
      const { range, phase } = getState();
      if (phase === 'failed' || phase === 'ended') return;
      if (isTransient(error)) return backOff(error);
      if (pending || phase === 'retrying') return;
      if (range?.isAd) return ranges.finishRange();
      setState({ phase: 'loading' });
      attempt(reloaded ? () => failAgain(error) : ranges.load);
      reloaded = true;
      troubleAt = now();
    },
    tick() {
      if (now() >= retryAt) attempt();
      if (getState().phase !== 'ready') troubleAt = now();
      if (now() - troubleAt < HEALTHY_MS) return;
      tries = 0;
      reloaded = false;
    },
  };
}

/** The same programme with its lease renewed, or a new one if the server no longer knows it. */
async function refresh(programme: Programme | null, load: LoadProgramme<unknown>): Promise<Programme> {
  if (!programme) return load();
  try {
    await programme.renewLease();
    return programme;
  } catch (error) {
    if (isApiError(error, 'not_found')) return load();
    throw error;
  }
}
