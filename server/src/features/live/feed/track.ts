import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError, notFound } from '@movietv/domain/errors';
import { followPulse, pulseState, type Pulse } from '@movietv/domain/live/pulse';
import { LRUCache } from 'lru-cache';
import type { Clock } from '../../../infra/clock';
import type { Origin, Source } from './origin';
import { MAX_SEGMENTS, rewrite, type MediaPlaylist } from './rewrite';
import { share, SHARE_MS } from './share';

interface Copy {
  body: Buffer;
  pulse: Pulse;
  /** The name of its last segment. */
  newest: string;
}

export interface Track {
  /** Fails with the reason while the track is not live. */
  playlist(): Promise<Copy>;
  /** A file that its playlist names, here or on another process. */
  file(name: string): Promise<Buffer>;
}

/** Follows one media playlist of a feed, for as long as someone asks for it. */
export function openTrack(
  { origin, clock }: { origin: Origin; clock: Clock },
  track: number,
  load: () => Promise<MediaPlaylist>,
): Track {
  const id = randomUUID();
  // Room for a segment and a key each, of this window and of the one before it.
  const sources = new LRUCache<string, Source>({ max: 4 * MAX_SEGMENTS });
  let latest: Copy | undefined;

  async function reload(): Promise<Copy> {
    const playlist = await load();
    const first = playlist.mediaSequenceBase ?? 0;
    const window = { first, last: first + playlist.segments.length - 1, targetSec: playlist.targetDuration };
    const pulse = followPulse(latest?.pulse, window, +clock.now());
    if (latest && window.last < pulse.last) return { ...latest, pulse };

    const rewritten = await rewrite(playlist, { track, run: `${id}/${pulse.run}/`, origin });
    if (pulse.run !== latest?.pulse.run) sources.clear();
    for (const [name, source] of rewritten.sources) sources.set(name, source);
    return { body: Buffer.from(rewritten.text), pulse, newest: [...rewritten.sources.keys()].at(-1) ?? '' };
  }

  const playlist = share(clock, async () => {
    latest = await reload().catch((error: unknown) => {
      // Viewers have a few segments in hand, which carry them over a fetch that fails.
      if (latest && pulseState(latest.pulse, +clock.now()) === 'healthy') return latest;
      throw error;
    });
    const state = pulseState(latest.pulse, +clock.now());
    if (state === 'feed_stalled' || state === 'feed_restarting') throw new ApiError(state);
    return latest;
  });

  return {
    playlist,
    async file(name) {
      if (!sources.has(name)) await playlist();
      // Another process may have named a segment that came out after our copy of the playlist.
      if (!sources.has(name)) await sleep(SHARE_MS).then(playlist);
      const source = sources.get(name);
      if (!source) throw notFound();
      return origin.bytes(source);
    },
  };
}
