import type { Source } from './programme';

export interface Track {
  language: string;
  name: string;
}

export interface Tracks {
  audio: Track[];
  subtitles: Track[];
}

export interface Stream extends Pick<Source, 'url' | 'openingUrls' | 'nowPlaying'> {
  /** Null joins a live stream at its edge. */
  startSec: number | null;
  isAd?: boolean;
}

/** What a platform's video player does for ours. Play, pause, volume and speed hold across loads. */
export interface Engine {
  /** What this platform's `Surface` draws. */
  output: unknown;
  load: (stream: Stream) => void;
  setPlaying: (playing: boolean) => void;
  /** Where an engine has it, it stands in for a pause that the viewer did not ask for. A `load` ends it. */
  standBy?: () => void;
  seek: (positionSec: number) => void;
  setVolume: (volume: number) => void;
  setSpeed: (speed: number) => void;
  /** Indexes into the tracks that it last reported, and -1 for no subtitles. */
  selectTracks: (audio: number, subtitles: number) => void;
  /** Null where the device has no picture in picture. */
  startPictureInPicture: (() => Promise<unknown>) | null;
  release: () => void;
}

export interface EngineEvents {
  /** The frame at this position is on screen. Never sent while loading, seeking or waiting. */
  onFrame: (positionSec: number, bufferedSec: number) => void;
  /** Time has passed. It keeps coming on a locked Android phone, where JS timers stop. */
  onTick: () => void;
  onWaiting: () => void;
  /** The system played or paused: the lock screen, a call, another app's sound. */
  onSystemPlaying: (playing: boolean) => void;
  onTracks: (tracks: Tracks) => void;
  onEnd: () => void;
  onFailure: (error: unknown) => void;
}

/** How far ahead an engine loads: little until it has been played, since it may never be. */
export const BUFFER_SEC = { prepared: 4, playing: 30 };
