import {
  createVideoPlayer,
  isPictureInPictureSupported,
  type AudioTrack,
  type VideoPlayer,
  type VideoView,
} from 'expo-video';
import { createRef, type RefObject } from 'react';
import { BUFFER_SEC, type Engine, type EngineEvents, type Stream, type Track } from '../core/engine';

export interface PhoneOutput {
  video: VideoPlayer;
  view: RefObject<VideoView | null>;
}

const TICK_SEC = 0.1;

/** A position this near to where the video was sent shows that it has arrived. */
const ARRIVED_SEC = 1;

// Whatever its type says, Android gives null for a language that the stream does not name.
const toTrack = ({ language, name, label }: AudioTrack): Track => ({
  language: language ?? '',
  name: name ?? label,
});

/** expo-video: AVPlayer on iOS and ExoPlayer on Android. Its cache stays off, so no video reaches the disk. */
export function createEngine(events: EngineEvents): Engine {
  const video = createVideoPlayer(null);
  const output: PhoneOutput = { video, view: createRef() };
  let wanted = false;
  let speed = 1;
  let replacing: Stream | null = null;
  /** Positions from before a load or a seek keep arriving for a moment after it. */
  let headingTo: { positionSec: number; since: number } | null = null;

  function bufferAhead(preferredForwardBufferDuration: number): void {
    video.bufferOptions = { preferredForwardBufferDuration, minBufferForPlayback: 1 };
  }

  function applyPlaying(): void {
    if (!wanted || replacing) return video.pause();
    if (!video.showNowPlayingNotification) {
      video.staysActiveInBackground = true;
      video.showNowPlayingNotification = true;
      bufferAhead(BUFFER_SEC.playing);
    }
    // On iOS, setting the rate starts a paused video.
    video.playbackRate = speed;
    video.play();
  }

  function seek(positionSec: number): void {
    headingTo = { positionSec, since: Date.now() };
    video.currentTime = positionSec;
  }

  function hasArrived(positionSec: number): boolean {
    if (!headingTo) return true;
    const pastSec = positionSec - headingTo.positionSec;
    const playableSec = ((Date.now() - headingTo.since) / 1000) * speed;
    return pastSec > -ARRIVED_SEC && pastSec < ARRIVED_SEC + playableSec;
  }

  async function replace(stream: Stream): Promise<void> {
    replacing = stream;
    headingTo = null;
    applyPlaying();
    await video.replaceAsync({ uri: stream.url, contentType: 'hls', metadata: stream.nowPlaying });
    if (replacing !== stream) return;
    replacing = null;
    if (stream.startSec !== null) seek(stream.startSec);
    applyPlaying();
  }

  video.timeUpdateEventInterval = TICK_SEC;
  // Documented as the default, which on Android it is not.
  video.preservesPitch = true;
  bufferAhead(BUFFER_SEC.prepared);

  const listeners = [
    video.addListener('timeUpdate', ({ currentTime, bufferedPosition }) => {
      if (!replacing && video.status === 'readyToPlay' && hasArrived(currentTime)) {
        // iOS reports the jump first, and the wait that follows must not be taken for the viewer's pause.
        if (headingTo && (!wanted || currentTime > headingTo.positionSec + TICK_SEC)) headingTo = null;
        events.onFrame(currentTime, bufferedPosition);
      }
      events.onTick();
    }),
    video.addListener('statusChange', ({ status, error }) => {
      if (status === 'error') events.onFailure(new Error(error?.message));
      if (status === 'loading') events.onWaiting();
      // iOS sends no positions while it is paused.
      if (status === 'readyToPlay' && !replacing && hasArrived(video.currentTime))
        events.onFrame(video.currentTime, video.bufferedPosition);
    }),
    video.addListener('playingChange', () => {
      if (replacing || video.playing === wanted) return;
      const atEnd = !video.isLive && video.duration - video.currentTime < ARRIVED_SEC;
      const stoppedByItself = headingTo !== null || video.status !== 'readyToPlay' || atEnd;
      if (video.playing || !stoppedByItself) events.onSystemPlaying(video.playing);
    }),
    video.addListener('sourceLoad', ({ availableAudioTracks, availableSubtitleTracks }) =>
      events.onTracks({
        audio: availableAudioTracks.map(toTrack),
        subtitles: availableSubtitleTracks.map(toTrack),
      }),
    ),
    // Android also reports the end of a player that holds nothing.
    video.addListener('playToEnd', () => !replacing && video.duration > 0 && events.onEnd()),
  ];

  return {
    output,
    seek,
    load: (stream) => void replace(stream).catch((error) => replacing === stream && events.onFailure(error)),
    setPlaying(playing) {
      wanted = playing;
      applyPlaying();
    },
    setSpeed(next) {
      speed = next;
      applyPlaying();
    },
    setVolume(volume) {
      video.volume = volume;
    },
    selectTracks(audio, subtitles) {
      if (video.availableAudioTracks.length > 1) video.audioTrack = video.availableAudioTracks[audio] ?? null;
      video.subtitleTrack = video.availableSubtitleTracks[subtitles] ?? null;
    },
    startPictureInPicture: isPictureInPictureSupported()
      ? async () => output.view.current?.startPictureInPicture()
      : null,
    release() {
      replacing = null;
      listeners.forEach((listener) => listener.remove());
      video.release();
    },
  };
}
