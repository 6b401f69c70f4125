import { useEffect } from 'react';
import { useOnline } from './network';

/** A browser fetches each screen's code on first use. This fetches it sooner, in case the network is gone by then. */
export function usePreloaded(loaders: (() => Promise<unknown>)[], { afterMs }: { afterMs: number }): void {
  const online = useOnline();
  useEffect(() => {
    if (!online) return;
    const timer = setTimeout(() => void Promise.allSettled(loaders.map((load) => load())), afterMs);
    return () => clearTimeout(timer);
  }, [loaders, afterMs, online]);
}
