import { useEffect, useState } from 'react';
import { reloadIfReachable, reloadUnasked, REST_MS } from './reload.web';

const CHECK_MS = 3000;

/** While it is `wanted`, loads the page anew at the first chance. */
export function useReload(wanted: boolean): { failing: boolean; reload: () => void } {
  const [failing, setFailing] = useState(false);
  useEffect(() => {
    const left = new AbortController();
    async function keepTrying(): Promise<void> {
      while (wanted && !left.signal.aborted) {
        const reloading = await reloadUnasked(left.signal);
        setFailing(!reloading);
        await new Promise((resolve) => setTimeout(resolve, reloading ? REST_MS : CHECK_MS));
      }
    }
    void keepTrying();
    return () => left.abort();
  }, [wanted]);
  return { failing, reload: () => void reloadIfReachable() };
}
