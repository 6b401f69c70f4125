import { secondsUntil } from '@movietv/domain/time';
import { useCallback, useSyncExternalStore } from 'react';

/** A deadline for `useCountdown`. */
export const inSeconds = (seconds: number): number => Date.now() + seconds * 1000;

/** Whole seconds until `deadline`, in epoch milliseconds. It is right after the app has slept, too. */
export function useCountdown(deadline: number): number {
  const subscribe = useCallback(
    (notify: () => void) => {
      const timer = setInterval(() => {
        if (Date.now() >= deadline) clearInterval(timer);
        notify();
      }, 250);
      return () => clearInterval(timer);
    },
    [deadline],
  );
  return useSyncExternalStore(subscribe, () => secondsUntil(deadline, Date.now()));
}
