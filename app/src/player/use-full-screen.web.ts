import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { useEffect, useSyncExternalStore } from 'react';
import type { FullScreen } from './use-full-screen';

const isOn = (): boolean => !!document.fullscreenElement;

function subscribe(notify: () => void): () => void {
  document.addEventListener('fullscreenchange', notify);
  return () => document.removeEventListener('fullscreenchange', notify);
}

/** The whole page, so that sheets show too. A desktop refuses to rotate, and need not. */
function enter(): void {
  const rotate = (): Promise<void> => lockAsync(OrientationLock.LANDSCAPE);
  void Promise.allSettled([document.documentElement.requestFullscreen().then(rotate)]);
}

function leave(): void {
  if (isOn()) void document.exitFullscreen();
}

/** A browser goes full screen only when the viewer asks. */
export function useFullScreen(): FullScreen {
  const on = useSyncExternalStore(subscribe, isOn);
  useEffect(() => leave, []);
  if (!document.fullscreenEnabled) return { on, toggle: null };
  return { on, toggle: on ? leave : enter };
}
