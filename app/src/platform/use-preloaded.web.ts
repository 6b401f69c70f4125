import { useEffect } from 'react';
import { useOnline } from './network';

/** Long enough for the first screen to be drawn before more competes with it. */
const PAUSE_MS = 400;

/** A browser fetches each screen's code on first use. This fetches it sooner, and again on reconnecting. */
export function usePreloaded(load?: () => Promise<unknown>): void {
  const online = useOnline();
  useEffect(() => {
    if (!online || !load) return;
    const timer = setTimeout(() => void Promise.allSettled([load()]), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [load, online]);
}
