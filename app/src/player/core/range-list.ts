import { endOf, isLive, rungFor, withoutAds, type Programme, type Range } from './programme';
import { canSeek, isActive, isTroubled, type PlayerStore } from './state';

/** Positions arrive about this far apart, so a range is left this early to show no frame beyond it. */
const END_MARGIN_SEC = 0.1;

/** A video that waits this near to its end is over. hls.js waits for ever on a last segment of one audio frame. */
const LAST_SEC = 1;

/** A frame this far before a range's start was reached with the lock screen's scrubber, which spans the source. */
const ASTRAY_SEC = 2;

export interface RangeList {
  /** Begins `programme`, or loads it again at the present position. An ad that is over is not repeated. */
  load: (programme: Programme) => void;
  /** Goes to the start of a range, counted without ads. */
  goTo: (index: number) => void;
  seek: (positionSec: number) => void;
  /** Moves on to the next range, or ends. */
  finishRange: () => void;
  onFrame: (positionSec: number, bufferedSec: number) => void;
  tick: () => void;
}

/** Keeps the engine inside the programme's ranges, one after another. */
export function createRangeList({ getState, setState }: PlayerStore): RangeList {
  function loadRange(range: Range, positionSec = range.resumeSec ?? range.startSec): void {
    setState({ range, positionSec, bufferedSec: 0, behindLiveSec: 0, phase: 'loading', hasPicture: false });
    const { engine, quality } = getState();
    const { source } = range;
    const startSec = isLive(range) ? null : positionSec;
    const rung = rungFor(source, quality);
    const { url, openingUrls } = rung ? { ...rung, openingUrls: [] } : source;
    engine?.load({ url, openingUrls, nowPlaying: source.nowPlaying, startSec, isAd: range.isAd });
  }

  function moveTo(range: Range, positionSec = range.resumeSec ?? range.startSec): void {
    const { engine, range: current } = getState();
    if (isTroubled(getState())) return setState({ range, positionSec });
    if (range.source !== current?.source) return loadRange(range, positionSec);
    engine?.seek(positionSec);
    setState({ range, positionSec, phase: 'loading' });
  }

  function finishRange(): void {
    const { programme, range, detour, phase } = getState();
    if (!programme || !range || phase === 'ended') return;
    if (detour) return setState({ paused: true, detour: { ...detour, stopSec: null } });
    const next = programme.ranges[programme.ranges.indexOf(range) + 1];
    if (next) moveTo(next);
    else setState({ phase: 'ended', paused: true });
  }

  return {
    finishRange,
    load(programme) {
      const { programme: previous, range, positionSec } = getState();
      setState({ programme, error: null });
      if (range && programme === previous) return loadRange(range, positionSec);
      const same = range && withoutAds(programme)[withoutAds(previous).indexOf(range)];
      const [first] = range ? withoutAds(programme) : programme.ranges;
      if (same) loadRange(same, positionSec);
      else if (first) loadRange(first);
      else setState({ phase: 'ended', paused: true });
    },
    goTo(index) {
      const range = withoutAds(getState().programme)[index];
      if (range && !getState().range?.isAd) moveTo(range, range.startSec);
    },
    seek(positionSec) {
      const { range } = getState();
      if (!range || !canSeek(getState())) return;
      moveTo(range, Math.max(range.startSec, Math.min(positionSec, endOf(range) - END_MARGIN_SEC)));
    },
    onFrame(positionSec, bufferedSec) {
      if (!isActive(getState())) return;
      setState({ positionSec, bufferedSec, phase: 'ready', hasPicture: true });
      const { range, detour, paused, speed } = getState();
      if (range?.startSec && !detour && positionSec < range.startSec - ASTRAY_SEC) return moveTo(range);
      const stopSec = detour?.stopSec ?? range?.endSec ?? Infinity;
      if (!paused && positionSec >= stopSec - END_MARGIN_SEC * speed) finishRange();
    },
    tick() {
      const { range, phase, paused, hasPicture, positionSec } = getState();
      const leftSec = (range?.source.durationSec ?? Infinity) - positionSec;
      if (phase === 'loading' && hasPicture && !paused && leftSec < LAST_SEC) finishRange();
    },
  };
}
