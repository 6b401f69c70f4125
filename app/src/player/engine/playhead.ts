import type { VideoPlayer } from 'expo-video';
import type { Stream } from '../core/engine';

/** How often expo-video reports the position. */
export const TICK_SEC = 0.1;

/** A position this near to where the video was sent shows that it has arrived. */
export const ARRIVED_SEC = 1;

/** Playing never moves this far between two reports. */
const JUMP_SEC = 2;

interface Playhead {
  begin: (stream: Stream) => void;
  seek: (positionSec: number) => void;
  /** We or the lock screen sent it somewhere, and it has not played on yet. On iOS that wait looks like a pause. */
  isSeeking: () => boolean;
  /** Whether the frame at a reported position is on screen. Older positions keep arriving after a load or a seek. */
  accept: (positionSec: number, playing: boolean) => boolean;
  /** The lock screen's scrubber cannot be switched off, so a jump within an ad is taken back. True if this was one. */
  undoSkip: (positionSec: number) => boolean;
}

export function createPlayhead(video: VideoPlayer): Playhead {
  let headingTo: { positionSec: number; since: number } | null = null;
  let shownSec = 0;
  let jumpedToSec: number | null = null;
  let inAd = false;

  function seek(positionSec: number): void {
    headingTo = { positionSec, since: Date.now() };
    video.currentTime = shownSec = positionSec;
  }

  return {
    seek,
    isSeeking: () => headingTo !== null || jumpedToSec !== null,
    begin({ startSec, isAd = false }) {
      inAd = isAd;
      headingTo = jumpedToSec = null;
      if (startSec !== null) seek(startSec);
    },
    accept(positionSec, playing) {
      if (headingTo) {
        const pastSec = positionSec - headingTo.positionSec;
        const playableSec = ((Date.now() - headingTo.since) / 1000) * video.playbackRate;
        if (!(pastSec > -ARRIVED_SEC && pastSec < ARRIVED_SEC + playableSec)) return false;
        if (!playing || pastSec > TICK_SEC) headingTo = null;
      }
      if (Math.abs(positionSec - shownSec) > JUMP_SEC) jumpedToSec = positionSec;
      else if (Math.abs(positionSec - (jumpedToSec ?? 0)) > TICK_SEC) jumpedToSec = null;
      shownSec = positionSec;
      return true;
    },
    undoSkip(positionSec) {
      const skipped = inAd && positionSec > shownSec + JUMP_SEC;
      if (skipped) seek(shownSec);
      return skipped;
    },
  };
}
