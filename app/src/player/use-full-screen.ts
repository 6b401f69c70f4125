import { useIsFocused, useNavigation } from 'expo-router';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { useEffect, useState } from 'react';
import { useBackTakers } from '@/ui/use-back-button';

export interface FullScreen {
  on: boolean;
  /** Null where the screen cannot be taken over. */
  toggle: (() => void) | null;
}

/** Landscape, without the system's bars, until the screen closes. `atFirst` counts once, as soon as it is known. */
export function useFullScreen(atFirst?: boolean): FullScreen {
  const navigation = useNavigation();
  const [chosen, setChosen] = useState<boolean>();
  if (chosen === undefined && atFirst !== undefined) setChosen(atFirst);
  const on = chosen ?? false;
  const gestureEnabled = useBackTakers((count) => !on && count === 0);

  useEffect(() => {
    // On iOS the screen, not React Native's StatusBar, decides whether the status bar shows.
    const bars = { statusBarHidden: on, navigationBarHidden: on, autoHideHomeIndicator: on };
    navigation.setOptions({ ...bars, gestureEnabled });
  }, [navigation, on, gestureEnabled]);

  const turned = useIsFocused() && on;
  useEffect(() => {
    if (!turned) return;
    void lockAsync(OrientationLock.LANDSCAPE);
    return () => void unlockAsync();
  }, [turned]);

  return { on, toggle: () => setChosen(!on) };
}
