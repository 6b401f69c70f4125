import { useEffect } from 'react';
import { useOnline } from './network';

/** Long enough for the first screen's own requests to go first. */
const HEAD_START_MS = 300;

/** A browser fetches each screen's code on first use. This fetches it sooner, in case the network is gone by then. */
export function usePreloaded(loaders: (() => Promise<unknown>)[]): void {
  const online = useOnline();
  useEffect(() => {
    if (!online) return;
    const timer = setTimeout(() => void Promise.allSettled(loaders.map((load) => load())), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, [loaders, online]);
}
