import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { create } from 'zustand';
import { useBrowserBack } from '@/platform/use-browser-back';

/** How many parts have taken Back over. iOS's swipe cannot be taken over, so a player switches it off meanwhile. */
export const useBackTakers = create<number>(() => 0);

/** While `onBack` is set and its screen is in front, Android's back button and a browser's call it instead of leaving. */
export function useBackButton(onBack: (() => void) | null): void {
  const handle = useEffectEvent(() => onBack?.());
  const inFront = useIsFocused();
  useBrowserBack(inFront ? onBack : null);
  const wanted = inFront && onBack !== null;
  useEffect(() => {
    if (!wanted) return;
    useBackTakers.setState((count) => count + 1);
    return () => useBackTakers.setState((count) => count - 1);
  }, [wanted]);
  useEffect(() => {
    if (!wanted || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      handle();
      return true;
    });
    return () => listener.remove();
  }, [wanted]);
}
