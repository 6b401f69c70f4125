import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/**
 * The keys pressed on this screen that no field, sheet or focused button takes for itself.
 * Tell them apart by `code`, their position, so that letters work with a Korean layout too.
 */
export function useKeyDown(onKey: (event: KeyboardEvent) => void): void {
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const takers = `input, textarea, [aria-modal]${event.code === 'Space' ? ', button' : ''}`;
    if (event.ctrlKey || event.metaKey || event.altKey || (event.target as Element).closest(takers)) return;
    onKey(event);
  });

  const listening = useIsFocused();
  useEffect(() => {
    if (!listening) return;
    const listener = (event: KeyboardEvent): void => onKeyDown(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, [listening]);
}
