import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';
import { serverUrl } from './server-address';

/** Whether our server can be reached. Outside React, use its `getState` and `subscribe`. */
export const useOnline = create<boolean>(() => true);

export function watchNetwork(): () => void {
  // Left alone, netinfo asks Google, or trusts the system's word that the internet is there.
  NetInfo.configure({
    reachabilityUrl: serverUrl('/health'),
    reachabilityTest({ ok }) {
      // Listeners still get Android's own verdict, which netinfo corrects only when its check's result changes.
      useOnline.setState(ok);
      return Promise.resolve(ok);
    },
    reachabilityShortTimeout: 3000,
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isInternetReachable }) => {
    // Null while a check is under way.
    if (typeof isInternetReachable === 'boolean') useOnline.setState(isInternetReachable);
  });
}

/** After a request that failed, instead of waiting for the next routine check. */
export function recheckNetwork(): void {
  if (useOnline.getState()) void NetInfo.refresh();
}
