import { useEffect } from 'react';
import { useOnline } from './network';

/** Long enough for what has just arrived to be drawn before more competes with it. */
const PAUSE_MS = 400;

/** A browser fetches each screen's code on first use. This fetches it sooner, in case the network is gone by then. */
export function usePreloaded(stages: (() => Promise<unknown>)[][]): void {
  const online = useOnline();
  useEffect(() => {
    let wanted = online;
    async function preload(): Promise<void> {
      for (const loaders of stages) {
        if (!wanted) return;
        await Promise.allSettled(loaders.map((load) => load()));
        await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
      }
    }
    void preload();
    return () => void (wanted = false);
  }, [stages, online]);
}
