import { useKeyDown } from '@/ui/use-key-down';
import type { Player } from '../core/player';
import { SKIP_SEC } from '../core/state';

const VOLUME_STEP = 0.1;

interface Handlers {
  onKey?: () => void;
  onFullScreen?: (() => void) | null;
}

/** In a browser: Space or K plays and pauses, ← → or J L skip, ↑ ↓ and M set the sound, and F fills the screen. */
export function useKeyboard(player: Player, { onKey, onFullScreen }: Handlers = {}): void {
  useKeyDown((event) => {
    onKey?.();
    const act = event.code === 'KeyF' ? onFullScreen : shortcuts(player)[event.code];
    if (!act) return;
    event.preventDefault();
    act();
  });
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
