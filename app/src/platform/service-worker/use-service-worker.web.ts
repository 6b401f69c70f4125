import { useEffect } from 'react';
import { useOnline } from '../network';

/** Longer than the gap between a video's segments. */
const QUIET_MS = 3000;

// A browser may refuse, and an install that loses the network is taken up again on reconnecting.
const register = (): void =>
  void Promise.allSettled([navigator.serviceWorker.register('/service-worker.js')]);

/** The worker downloads the whole app, so it is installed only once the page itself has stopped fetching. */
export function useServiceWorker(): void {
  const online = useOnline();
  useEffect(() => {
    if (__DEV__ || !online || !('serviceWorker' in navigator)) return;
    let timer = setTimeout(install, QUIET_MS);
    const downloads = new PerformanceObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(install, QUIET_MS);
    });
    downloads.observe({ type: 'resource' });

    function stopWaiting(): void {
      clearTimeout(timer);
      downloads.disconnect();
    }
    function install(): void {
      stopWaiting();
      register();
    }
    return stopWaiting;
  }, [online]);
}
