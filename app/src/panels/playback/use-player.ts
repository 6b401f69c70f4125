import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useOnline } from '@/platform/network';
import type { Player } from '@/player/core/player';

/** A player that follows the app: it pauses under another screen, and closes with its own. */
export function usePlayer<About>(create: () => Player<About>): Player<About> {
  const [player] = useState(create);
  useFocusEffect(useCallback(() => player.pause, [player]));
  useEffect(() => {
    const appState = AppState.addEventListener('change', (state) =>
      state === 'active' ? player.wake() : player.saveProgress(),
    );
    const stopWatchingNetwork = useOnline.subscribe((online) => online && player.wake());
    return () => {
      appState.remove();
      stopWatchingNetwork();
      player.close();
    };
  }, [player]);
  return player;
}
