import { ApiError, notFound } from '@movietv/domain/errors';
import type { Clock } from '../../../infra/clock';
import { readLadder, type Ladder } from './ladder';
import type { Origin, Playlist } from './origin';
import type { MediaPlaylist } from './rewrite';
import { share } from './share';
import { openTrack, type Track } from './track';

const ENTRY = 'master.m3u8';
const TRACK_FILE = /^(?<index>\d+)(?<rest>\.m3u8|-\w+\.\w+)$/;
const SAMPLE_EVERY_MS = 60_000;
const SESSION_IDLE_MS = 30_000;

/** Each method fails with the reason while the feed is not live. */
export interface Feed {
  rungs(): Promise<number[]>;
  /** Whether new video has been seen to arrive. */
  isMoving(): Promise<boolean>;
  /** Now and then tries a segment, as a viewer would. */
  sample(): Promise<void>;
  file(name: string, rung?: number): Promise<Buffer>;
}

export function openFeed(needs: { origin: Origin; clock: Clock }, streamUrl: string): Feed {
  const { origin, clock } = needs;
  const tracks: Track[] = [];
  let sampledAt = 0;

  // Fetching a master playlist can open a session at the broadcaster, so it is kept until it fails or lies idle.
  let known: Ladder | undefined;
  let usedAt = 0;
  const ladder = share(clock, async () => {
    if (+clock.now() - usedAt > SESSION_IDLE_MS) known = undefined;
    usedAt = +clock.now();
    return (known ??= readLadder(await origin.playlist(streamUrl)));
  });
  function forgetLadder(error: unknown): never {
    known = undefined;
    throw error;
  }

  function track(index: number): Track {
    return (tracks[index] ??= openTrack(needs, index, async () => {
      const url = (await ladder()).trackUrls[index];
      if (!url) throw notFound();
      return origin.playlist(url).then(requireLive).catch(forgetLadder);
    }));
  }

  /** The first track speaks for the feed, so that all its viewers go off air and come back together. */
  const lead: Track['playlist'] = () => track(0).playlist().catch(forgetLadder);

  return {
    async rungs() {
      await lead();
      return (await ladder()).rungs;
    },
    isMoving: async () => (await lead()).pulse.hasGrown,

    async sample() {
      if (+clock.now() - sampledAt <= SAMPLE_EVERY_MS) return;
      await track(0).file((await lead()).newest);
      sampledAt = +clock.now();
    },
    async file(name, rung) {
      if (name === ENTRY) {
        const { body } = await lead();
        const master = (await ladder()).write?.(rung);
        return master ? Buffer.from(master) : body;
      }
      const { index, rest } = TRACK_FILE.exec(name)?.groups ?? {};
      const number = Number(index);
      if (!tracks[number] && !(await ladder()).trackUrls[number]) throw notFound();
      if (rest !== '.m3u8') return track(number).file(name);
      const [{ body }] = await Promise.all([track(number).playlist(), lead()]);
      return body;
    },
  };
}

function requireLive(playlist: Playlist): MediaPlaylist {
  if (playlist.isMasterPlaylist || !playlist.targetDuration) throw new ApiError('feed_not_hls');
  if (playlist.endlist) throw new ApiError('feed_ended');
  // A low-latency playlist ends with a segment that is still being written, and has no address yet.
  playlist.segments = playlist.segments.filter(({ uri }) => uri);
  if (playlist.segments.length === 0) throw new ApiError('feed_stalled');
  return playlist;
}
