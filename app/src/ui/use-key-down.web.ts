import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

/**
 * In a browser, the keys pressed on this screen that no field or sheet takes for itself. A button takes Space
 * if it was reached with Tab, but not if it merely kept the focus from a click.
 * Tell keys apart by `code`, their position, so that letters work with a Korean layout too.
 */
export function useKeyDown(onKey: (event: KeyboardEvent) => void): void {
  const tabbing = useRef(false);
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (event.code === 'Tab') tabbing.current = true;
    const takers = `input, textarea, [aria-modal]${event.code === 'Space' && tabbing.current ? ', button' : ''}`;
    if (event.ctrlKey || event.metaKey || event.altKey || (event.target as Element).closest(takers)) return;
    onKey(event);
    if (event.defaultPrevented) event.stopPropagation();
  });

  const listening = useIsFocused();
  useEffect(() => {
    if (!listening) return;
    const left = new AbortController();
    const options = { capture: true, signal: left.signal };
    document.addEventListener('keydown', (event) => onKeyDown(event), options);
    document.addEventListener('pointerdown', () => (tabbing.current = false), options);
    return () => left.abort();
  }, [listening]);
}
