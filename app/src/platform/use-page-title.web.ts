import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Names the browser's tab and history entry after the screen in front. */
export function usePageTitle(title: string | undefined): void {
  useFocusEffect(
    useCallback(() => {
      document.title = title ? `${title} · MovieTV` : 'MovieTV';
    }, [title]),
  );
}
