import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useBrowserBack } from '@/platform/use-browser-back';

/** While `onBack` is set and its screen is in front, Android's back button and a browser's call it instead of leaving. */
export function useBackButton(onBack: (() => void) | null): void {
  const handle = useEffectEvent(() => onBack?.());
  const inFront = useIsFocused();
  useBrowserBack(inFront ? onBack : null);
  const wanted = inFront && onBack !== null && Platform.OS === 'android';
  useEffect(() => {
    if (!wanted) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      handle();
      return true;
    });
    return () => listener.remove();
  }, [wanted]);
}
