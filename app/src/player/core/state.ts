import type { StoreApi } from 'zustand/vanilla';
import type { Engine, Tracks } from './engine';
import { isLive, type Programme, type Range } from './programme';

/** `loading` is any wait for frames. `retrying` is a wait for the connection to come back. */
type Phase = 'closed' | 'loading' | 'ready' | 'retrying' | 'failed' | 'ended';

/** Minutes, or the end of what is playing. */
export type SleepChoice = number | 'end';

export interface PlayerState<About = unknown> {
  engine: Engine | null;
  programme: Programme<About> | null;
  range: Range | null;
  phase: Phase;
  /** Why it failed: an `ApiError` if the server refused or was not reached. */
  error: unknown;
  /** What the viewer asked for, whether or not there are frames to show. */
  paused: boolean;
  /** False from a load until its first frame at the right position. */
  hasPicture: boolean;
  /** In the source's own time. */
  positionSec: number;
  bufferedSec: number;
  /** How far pauses and stalls have put a channel behind its broadcast. */
  behindLiveSec: number;
  /** Set while the viewer looks around the video without watching it, as in clip mode. */
  detour: { returnSec: number; wasPaused: boolean; stopSec: number | null } | null;
  /** A rung's height, or null for Auto. */
  quality: number | null;
  speed: number;
  volume: number;
  muted: boolean;
  tracks: Tracks;
  /** Indexes into `tracks`, and -1 for no subtitles. */
  selected: Record<keyof Tracks, number>;
  /** `endsAt` is in epoch milliseconds, and null when the choice is `end`. */
  sleep: { choice: SleepChoice; endsAt: number | null } | null;
  /** The share of the volume that the sleep timer leaves. */
  fade: number;
  /** The sleep timer stopped playback, and nothing may start by itself. */
  asleep: boolean;
}

export type PlayerStore = StoreApi<PlayerState>;

/** Epoch milliseconds. */
export type Clock = () => number;

/** What starts afresh with each programme. The rest lasts until the player closes. */
export const UNLOADED = {
  programme: null,
  range: null,
  error: null,
  hasPicture: false,
  positionSec: 0,
  bufferedSec: 0,
  behindLiveSec: 0,
  detour: null,
  tracks: { audio: [], subtitles: [] },
  selected: { audio: 0, subtitles: -1 },
  asleep: false,
} satisfies Partial<PlayerState>;

export const CLOSED: PlayerState = {
  ...UNLOADED,
  engine: null,
  phase: 'closed',
  paused: true,
  quality: null,
  speed: 1,
  volume: 1,
  muted: false,
  sleep: null,
  fade: 1,
};

/** The engine holds the current range, and is showing it or about to. */
export const isActive = ({ range, phase }: PlayerState): boolean =>
  range !== null && (phase === 'ready' || phase === 'loading');

/** Frames are advancing. */
export const isPlaying = ({ paused, phase }: PlayerState): boolean => !paused && phase === 'ready';

export const isTroubled = ({ phase }: PlayerState): boolean => phase === 'retrying' || phase === 'failed';

export const canSeek = ({ range }: PlayerState): boolean => range !== null && !range.isAd && !isLive(range);

/** How far a skip button, a double tap or an arrow key moves. */
export const SKIP_SEC = 10;
