import Hls, { type LoadPolicy, type MediaPlaylist } from 'hls.js';
import type { Engine, EngineEvents, Stream, Track } from '../core/engine';
import { preloadTimeMs } from './preload.web';

export interface HlsStream extends Pick<Engine, 'selectTracks'> {
  bufferAhead: (seconds: number) => void;
  bufferedSec: () => number;
  destroy: () => void;
}

const RELOAD_MS = 1000;

const once = { maxNumRetry: 1, retryDelayMs: 500, maxRetryDelayMs: 500 };

/** Left alone, hls.js retries for half a minute without a word. Our own recovery tells the viewer. */
const failFast: LoadPolicy = {
  default: { maxTimeToFirstByteMs: 10_000, maxLoadTimeMs: 60_000, timeoutRetry: once, errorRetry: once },
};

const toTrack = ({ lang = '', name }: MediaPlaylist): Track => ({ language: lang, name });

export function attachHls(
  video: HTMLVideoElement,
  { url, startSec }: Stream,
  events: EngineEvents,
): HlsStream {
  const hls = new Hls({
    startPosition: startSec ?? -1,
    startLevel: 0,
    startFragPrefetch: true,
    backBufferLength: 30,
    fragLoadPolicy: failFast,
    playlistLoadPolicy: failFast,
  });
  let reload: ReturnType<typeof setTimeout> | undefined;

  const reportTracks = (): void =>
    events.onTracks({ audio: hls.audioTracks.map(toTrack), subtitles: hls.subtitleTracks.map(toTrack) });
  // hls.js selects its own default just after each of these events, so the viewer's choice has to come later.
  hls.on(Hls.Events.AUDIO_TRACKS_UPDATED, () => queueMicrotask(reportTracks));
  hls.on(Hls.Events.SUBTITLE_TRACKS_UPDATED, () => queueMicrotask(reportTracks));

  // A preloaded segment seems to arrive in no time, which would send a slow connection to the top rung.
  hls.on(Hls.Events.FRAG_BUFFERED, (_, { frag, stats }) => {
    const tookMs = frag.elementaryStreams.video && preloadTimeMs(frag.url);
    if (tookMs) hls.bandwidthEstimate = (stats.loaded * 8000) / tookMs;
  });

  hls.on(Hls.Events.ERROR, (_, { fatal, type, error, response }) => {
    if (!fatal) return;
    // What is buffered plays on, and a short loss of the network goes unnoticed.
    const mayPass = type === Hls.ErrorTypes.NETWORK_ERROR && response?.code !== 403;
    const canWait = mayPass && video.readyState >= video.HAVE_FUTURE_DATA;
    clearTimeout(reload);
    if (canWait) reload = setTimeout(() => hls.startLoad(video.currentTime, true), RELOAD_MS);
    else queueMicrotask(() => hls.media && events.onFailure(error));
  });

  hls.loadSource(url);
  hls.attachMedia(video);
  // hls.js seeks only once it has data, by when the opening frame may be on screen.
  video.currentTime = startSec ?? 0;

  return {
    bufferAhead(seconds) {
      hls.config.maxBufferLength = hls.config.maxMaxBufferLength = seconds;
    },
    bufferedSec: () => hls.mainForwardBufferInfo?.end ?? 0,
    selectTracks(audio, subtitles) {
      if (hls.audioTracks.length > 1 && hls.audioTrack !== audio) hls.audioTrack = audio;
      if (hls.subtitleTrack !== subtitles) hls.subtitleTrack = subtitles;
    },
    destroy() {
      clearTimeout(reload);
      hls.destroy();
    },
  };
}
