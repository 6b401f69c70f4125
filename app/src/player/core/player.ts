import { createStore, type StoreApi } from 'zustand/vanilla';
import { createDetour, type Detour } from './detour';
import { driveEngine } from './drive-engine';
import type { Engine, EngineEvents, Track, Tracks } from './engine';
import { createLeaseKeeper } from './lease-keeper';
import { countLiveDelay } from './live-delay';
import type { LoadProgramme } from './programme';
import { createProgressSaver } from './progress-saver';
import { createRangeList, type RangeList } from './range-list';
import { createRecovery } from './recovery';
import { createSleepTimer, type SleepTimer } from './sleep-timer';
import { watchStalls } from './stall-watch';
import { CLOSED, UNLOADED, type Clock, type PlayerState } from './state';
import { selectTracks, type TrackChoice } from './track-choice';

const TICK_MS = 250;

export interface Player<About = unknown> extends Detour, Pick<RangeList, 'seek' | 'goTo'> {
  getState: () => PlayerState<About>;
  subscribe: (listener: (state: PlayerState<About>, before: PlayerState<About>) => void) => () => void;
  /** Replaces what is playing. The sleep timer, quality, speed and volume carry over. */
  open(load: LoadProgramme<About>, options?: { paused?: boolean }): void;
  /** Saves the position, clears the sleep timer and frees the video. It can be opened again. */
  close: () => void;
  /** After the end, it starts over. */
  play: () => void;
  pause: () => void;
  togglePlay: () => void;
  seekBy: (seconds: number) => void;
  /** Loads again where it was, which for a channel is the live edge. */
  reload: () => void;
  setQuality: (height: number | null) => void;
  adjust: (settings: Partial<Pick<PlayerState, 'speed' | 'volume' | 'muted'>>) => void;
  chooseTrack: (kind: keyof Tracks, track: Track | null) => void;
  setSleep: SleepTimer['set'];
  saveProgress: () => void;
  /** For when the app comes to the foreground or the connection returns. */
  wake: () => void;
}

export interface PlayerParts {
  createEngine: (events: EngineEvents) => Engine;
  trackChoice: Pick<StoreApi<TrackChoice>, 'getState' | 'setState'>;
  now: Clock;
}

export function createPlayer<About>({ createEngine, trackChoice, now }: PlayerParts): Player<About> {
  const store = createStore(() => CLOSED);
  const { getState, setState } = store;
  driveEngine(store);
  const ranges = createRangeList(store);
  const recovery = createRecovery(store, now, ranges);
  const lease = createLeaseKeeper(store, now, recovery.onFailure);
  const progress = createProgressSaver(store, now);
  const sleep = createSleepTimer(store, now);
  const stalls = watchStalls(store, now, recovery.onFailure);
  const liveDelay = countLiveDelay(store, now);
  const ticks = [sleep.tick, ranges.tick, progress.tick, lease.tick, recovery.tick, stalls, liveDelay];
  const tick = (): void => ticks.forEach((each) => each());
  let timer: ReturnType<typeof setInterval> | undefined;

  const pause = (): void => setState({ paused: true });
  const showTracks = (tracks: Tracks): void =>
    setState({ tracks, selected: selectTracks(tracks, trackChoice.getState()) });

  function play(): void {
    // A timer that ran out while the app was suspended must not stop what the viewer starts now.
    sleep.tick();
    if (getState().phase === 'ended') ranges.goTo(0);
    setState({ paused: false, asleep: false });
  }

  const events: EngineEvents = {
    onFrame: ranges.onFrame,
    onTick: tick,
    onWaiting: () => getState().phase === 'ready' && setState({ phase: 'loading' }),
    onSystemPlaying: (playing) => (playing ? play() : pause()),
    onTracks: showTracks,
    onEnd: ranges.finishRange,
    onFailure: recovery.onFailure,
  };

  return {
    ...createDetour(store, ranges),
    // Programmes come only from `open`, so each is about what this player's are.
    getState: getState as Player<About>['getState'],
    subscribe: store.subscribe as Player<About>['subscribe'],
    play,
    pause,
    seek: ranges.seek,
    goTo: ranges.goTo,
    adjust: setState,
    setSleep: sleep.set,
    saveProgress: progress.flush,
    togglePlay: () => (getState().paused ? play() : pause()),
    seekBy: (seconds) => ranges.seek(getState().positionSec + seconds),
    wake: () => (getState().phase === 'retrying' ? recovery.retry() : lease.renew()),
    open(load, { paused = false } = {}) {
      timer ??= setInterval(tick, TICK_MS);
      setState({ ...UNLOADED, engine: getState().engine ?? createEngine(events), phase: 'loading', paused });
      recovery.begin(load);
    },
    close() {
      const { engine } = getState();
      clearInterval(timer);
      timer = undefined;
      recovery.begin(null);
      setState(CLOSED);
      engine?.release();
    },
    reload() {
      setState({ phase: 'loading', error: null, paused: false, asleep: false });
      recovery.retry();
    },
    setQuality(quality) {
      const { programme, phase, quality: before } = getState();
      setState({ quality });
      if (programme && quality !== before && phase !== 'retrying') ranges.load(programme);
    },
    chooseTrack(kind, track) {
      trackChoice.setState({ [kind]: track });
      showTracks(getState().tracks);
    },
  };
}
