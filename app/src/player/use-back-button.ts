import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBack` is set, Android's back button calls it instead of leaving the screen. */
export function useBackButton(onBack: (() => void) | null): void {
  const handle = useEffectEvent(() => onBack?.());
  const wanted = onBack !== null && Platform.OS === 'android';
  useEffect(() => {
    if (!wanted) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      handle();
      return true;
    });
    return () => listener.remove();
  }, [wanted]);
}
