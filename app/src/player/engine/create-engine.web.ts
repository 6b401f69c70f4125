import { reloadUnasked } from '@/platform/reload.web';
import { BUFFER_SEC, type Engine, type EngineEvents, type Stream } from '../core/engine';
import type { HlsStream } from './hls-stream';
import { preloadOpening } from './preload.web';

/** hls.js is large, so it is downloaded only for the first video. */
const loadHls = (): Promise<typeof import('./hls-stream')> => import('./hls-stream');

const NEAR_SEC = 0.5;

/** A video element fed by hls.js. It is made outside React, so that it can load before any screen shows it. */
export function createEngine(events: EngineEvents): Engine {
  // It downloads while the server is being asked what to play. If it fails, `load` tries again and says so.
  void Promise.allSettled([loadHls()]);
  const video = document.createElement('video');
  video.playsInline = true;
  // No taller than its picture, because subtitles are drawn at the foot of the element.
  video.style.cssText = 'position: absolute; inset: 0; margin: auto; width: 100%; max-height: 100%';
  const released = new AbortController();
  let wanted = false;
  let bufferSec = BUFFER_SEC.prepared;
  let presentedSec = 0;
  let latest: Stream | null = null;
  let hls: HlsStream | null = null;

  function applyPlaying(): void {
    if (!wanted) return video.pause();
    bufferSec = BUFFER_SEC.playing;
    if (!hls) return;
    hls.bufferAhead(bufferSec);
    video.play().catch((error: DOMException) => {
      // A browser plays sound only after a tap, which a page opened from a link has not had.
      if (error.name === 'NotAllowedError') events.onSystemPlaying(false);
    });
  }

  function unload(next: Stream | null): void {
    latest = next;
    presentedSec = 0;
    hls?.destroy();
    hls = null;
    showNowPlaying(next);
  }

  async function load(stream: Stream): Promise<void> {
    unload(stream);
    preloadOpening(stream, released.signal);
    const { attachHls } = await loadHls().catch((error: unknown) => {
      // If a deploy has taken its file away, no retry within this page can bring it.
      void reloadUnasked(released.signal);
      throw error;
    });
    if (latest !== stream) return;
    hls = attachHls(video, stream, events);
    hls.bufferAhead(bufferSec);
    applyPlaying();
  }

  const atStart = (second: number): boolean => Math.abs(second - (latest?.startSec ?? 0)) <= NEAR_SEC;

  function reportFrame(): void {
    if (!hls || video.seeking || video.readyState < video.HAVE_FUTURE_DATA) return;
    // The seek to the start can be over while the opening frame is still the one on screen.
    if (!video.paused && atStart(video.currentTime) && !atStart(presentedSec)) return;
    events.onFrame(video.currentTime, hls.bufferedSec());
  }

  /** `timeupdate` comes only four times a second, which is too coarse for the end of a range. */
  function followFrames(_?: number, frame?: VideoFrameCallbackMetadata): void {
    presentedSec = frame?.mediaTime ?? 0;
    reportFrame();
    if (!released.signal.aborted) video.requestVideoFrameCallback?.(followFrames);
  }

  function on(names: (keyof HTMLVideoElementEventMap)[], listener: () => void): void {
    for (const name of names)
      video.addEventListener(name, () => hls && listener(), { signal: released.signal });
  }

  on(['timeupdate', 'canplay', 'seeked', 'playing'], reportFrame);
  on(['timeupdate'], events.onTick);
  on(['waiting'], events.onWaiting);
  on(['ended'], events.onEnd);
  on(['error'], () => events.onFailure(new Error(video.error?.message)));
  on(
    ['play', 'pause'],
    () => video.paused === wanted && !video.ended && events.onSystemPlaying(!video.paused),
  );
  followFrames();

  return {
    output: video,
    load: (stream) => void load(stream).catch(events.onFailure),
    setPlaying(playing) {
      wanted = playing;
      applyPlaying();
    },
    seek(positionSec) {
      if (latest && video.readyState === video.HAVE_NOTHING) this.load({ ...latest, startSec: positionSec });
      else video.currentTime = positionSec;
    },
    setVolume(volume) {
      video.volume = volume;
      // Safari on an iPhone ignores the volume.
      video.muted = volume === 0;
    },
    setSpeed(speed) {
      video.defaultPlaybackRate = video.playbackRate = speed;
    },
    selectTracks: (audio, subtitles) => hls?.selectTracks(audio, subtitles),
    startPictureInPicture: document.pictureInPictureEnabled ? () => video.requestPictureInPicture() : null,
    release() {
      released.abort();
      if (document.pictureInPictureElement === video) void document.exitPictureInPicture();
      unload(null);
    },
  };
}

function showNowPlaying(stream: Stream | null): void {
  if (!('mediaSession' in navigator)) return;
  const { title, artist, artwork } = stream?.nowPlaying ?? {};
  navigator.mediaSession.metadata =
    stream && new MediaMetadata({ title, artist, artwork: artwork ? [{ src: artwork }] : [] });
}
