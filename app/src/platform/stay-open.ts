import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'unfinished-work';

/** Keeps the screen from locking, which would suspend the app in the middle of its work. */
export function stayOpen(needed: boolean): void {
  // Android refuses while the app has no activity, and then there is no screen to keep on.
  (needed ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG)).catch(() => undefined);
}
