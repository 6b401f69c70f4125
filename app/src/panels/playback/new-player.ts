import { ApiError } from '@movietv/domain/errors';
import { reportError } from '@/platform/monitoring';
import { createPlayer, type Player } from '@/player/core/player';
import { createEngine } from '@/player/engine/create-engine';
import { rememberedTracks } from './remembered-tracks';

/** A closed player on this platform's engine. Its own failures are reported, unlike refusals and lost connections. */
export function newPlayer<About>(): Player<About> {
  const player = createPlayer<About>({ createEngine, trackChoice: rememberedTracks, now: () => Date.now() });
  player.subscribe(({ error }, before) => {
    if (error && error !== before.error && !(error instanceof ApiError))
      reportError(error, { part: 'player' });
  });
  return player;
}
