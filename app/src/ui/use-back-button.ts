import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBack` is set and its screen is in front, Android's back button calls it instead of leaving. */
export function useBackButton(onBack: (() => void) | null): void {
  const handle = useEffectEvent(() => onBack?.());
  const wanted = useIsFocused() && onBack !== null && Platform.OS === 'android';
  useEffect(() => {
    if (!wanted) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      handle();
      return true;
    });
    return () => listener.remove();
  }, [wanted]);
}
