import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import type { Player } from '../core/player';
import { SKIP_SEC } from '../core/state';

const VOLUME_STEP = 0.1;

interface Handlers {
  onKey?: () => void;
  onFullScreen?: (() => void) | null;
}

/** In a browser: Space or K plays and pauses, ← → or J L skip, ↑ ↓ and M set the sound, and F fills the screen. */
export function useKeyboard(player: Player, { onKey, onFullScreen }: Handlers = {}): void {
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const target = event.target as Element;
    if (event.ctrlKey || event.metaKey || event.altKey || target.closest('input, textarea, [aria-modal]'))
      return;
    onKey?.();
    if (event.code === 'Space' && target.closest('button')) return;
    // By position, so that the letters work with a Korean layout too.
    const act = event.code === 'KeyF' ? onFullScreen : shortcuts(player)[event.code];
    if (!act) return;
    event.preventDefault();
    act();
  });

  const listening = useIsFocused() && Platform.OS === 'web';
  useEffect(() => {
    if (!listening) return;
    const listener = (event: KeyboardEvent): void => onKeyDown(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, [listening]);
}

function shortcuts(player: Player): Record<string, () => void> {
  const { volume, muted } = player.getState();
  const back = (): void => player.seekBy(-SKIP_SEC);
  const forward = (): void => player.seekBy(SKIP_SEC);
  return {
    Space: player.togglePlay,
    KeyK: player.togglePlay,
    ArrowLeft: back,
    KeyJ: back,
    ArrowRight: forward,
    KeyL: forward,
    ArrowUp: () => player.adjust({ volume: Math.min(1, volume + VOLUME_STEP), muted: false }),
    ArrowDown: () => player.adjust({ volume: Math.max(VOLUME_STEP, volume - VOLUME_STEP) }),
    KeyM: () => player.adjust({ muted: !muted }),
  };
}
