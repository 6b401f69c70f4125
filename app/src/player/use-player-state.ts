import { useSyncExternalStore } from 'react';
import type { Player } from './core/player';
import type { PlayerState } from './core/state';

const ignoreChanges = (): (() => void) => () => undefined;

/**
 * Renders again only when the selected value changes. The position changes with every frame, so round it to what
 * is shown. `select` must not build a new object. A part that is out of sight need not be `following`.
 */
export function usePlayerState<About, Value>(
  player: Player<About>,
  select: (state: PlayerState<About>) => Value,
  following = true,
): Value {
  return useSyncExternalStore(following ? player.subscribe : ignoreChanges, () => select(player.getState()));
}

/** The props of a part that needs only the player. */
export interface PlayerProps<About = unknown> {
  player: Player<About>;
}
