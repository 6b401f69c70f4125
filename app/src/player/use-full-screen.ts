import { useNavigation } from 'expo-router';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';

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

  useEffect(() => {
    navigation.setOptions({ navigationBarHidden: on, autoHideHomeIndicator: on, gestureEnabled: !on });
    if (!on) return;
    const statusBar = StatusBar.pushStackEntry({ hidden: true });
    void lockAsync(OrientationLock.LANDSCAPE);
    return () => {
      StatusBar.popStackEntry(statusBar);
      void unlockAsync();
    };
  }, [navigation, on]);

  return { on, toggle: () => setChosen(!on) };
}
