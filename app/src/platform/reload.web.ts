import { recheckNetwork } from './network';
import { serverUrl } from './server-address';

/** A reload that did not help is not repeated sooner, unless the viewer asks. */
export const REST_MS = 30_000;

const LAST_RELOAD = 'reloaded-at';

/** It asks the server first, because a reload without one may end on the browser's own error page. */
export async function reloadIfReachable(signal?: AbortSignal): Promise<boolean> {
  const health = await fetch(serverUrl('/health'), { signal }).catch(recheckNetwork);
  if (!health?.ok) return false;
  sessionStorage.setItem(LAST_RELOAD, String(Date.now()));
  location.reload();
  return true;
}

/** An unsaved form and an upload both object to the page being left. */
const holdsUnfinishedWork = (): boolean => !dispatchEvent(new Event('beforeunload', { cancelable: true }));

export async function reloadUnasked(signal: AbortSignal): Promise<boolean> {
  const rested = Math.abs(Date.now() - Number(sessionStorage.getItem(LAST_RELOAD))) > REST_MS;
  return rested && !holdsUnfinishedWork() && reloadIfReachable(signal);
}
