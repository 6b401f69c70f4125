import {
  createVideoPlayer,
  isPictureInPictureSupported,
  type AudioTrack,
  type VideoPlayer,
  type VideoView,
} from 'expo-video';
import { createRef, type RefObject } from 'react';
import { Platform } from 'react-native';
import { BUFFER_SEC, type Engine, type EngineEvents, type Stream, type Track } from '../core/engine';
import { ARRIVED_SEC, createPlayhead, TICK_SEC } from './playhead';

export interface PhoneOutput {
  video: VideoPlayer;
  view: RefObject<VideoView | null>;
}

// Whatever its type says, Android gives null for a language that the stream does not name.
const toTrack = ({ language, name, label }: AudioTrack): Track => ({
  language: language ?? '',
  name: name ?? label,
});

/**
 * expo-video: AVPlayer on iOS and ExoPlayer on Android. Its cache stays off, so no video reaches the disk.
 * On Android a pause ends the playback service, which a locked phone may not start again. So there, a video that is
 * only making way for the next is never paused.
 */
export function createEngine(events: EngineEvents): Engine {
  const video = createVideoPlayer(null);
  const output: PhoneOutput = { video, view: createRef() };
  const playhead = createPlayhead(video);
  let wanted = false;
  let speed = 1;
  let replacing: Stream | null = null;

  function bufferAhead(preferredForwardBufferDuration: number): void {
    video.bufferOptions = { preferredForwardBufferDuration, minBufferForPlayback: 1 };
  }

  function applyPlaying(): void {
    if (!wanted || (replacing && Platform.OS === 'ios')) return video.pause();
    if (!video.staysActiveInBackground) {
      video.staysActiveInBackground = true;
      video.showNowPlayingNotification = true;
      bufferAhead(BUFFER_SEC.playing);
    }
    // On iOS, setting the rate starts a paused video.
    video.playbackRate = speed;
    video.play();
  }

  function report(positionSec: number, bufferedSec: number): void {
    if (replacing || playhead.undoSkip(positionSec) || video.status !== 'readyToPlay') return;
    if (playhead.accept(positionSec, wanted)) events.onFrame(positionSec, bufferedSec);
  }

  function standBy(): void {
    wanted = false;
    replacing = null;
    void video.replaceAsync(null);
  }

  async function replace(stream: Stream): Promise<void> {
    replacing = stream;
    applyPlaying();
    await video.replaceAsync({ uri: stream.url, contentType: 'hls', metadata: stream.nowPlaying });
    if (replacing !== stream) return;
    replacing = null;
    playhead.begin(stream);
    applyPlaying();
  }

  video.timeUpdateEventInterval = TICK_SEC;
  // Documented as the default, which on Android it is not.
  video.preservesPitch = true;
  bufferAhead(BUFFER_SEC.prepared);

  const listeners = [
    video.addListener('timeUpdate', ({ currentTime, bufferedPosition }) => {
      report(currentTime, bufferedPosition);
      // A video that has never played must not start in the background, where Android refuses it a service.
      if (video.staysActiveInBackground) events.onTick();
    }),
    video.addListener('statusChange', ({ status, error }) => {
      if (status === 'error') events.onFailure(new Error(error?.message));
      if (status === 'loading') events.onWaiting();
      // iOS sends no positions while it is paused.
      if (status === 'readyToPlay') report(video.currentTime, video.bufferedPosition);
    }),
    video.addListener('playingChange', () => {
      if (replacing || video.playing === wanted) return;
      const atEnd = !video.isLive && video.duration - video.currentTime < ARRIVED_SEC;
      const stoppedByItself = playhead.isSeeking() || video.status !== 'readyToPlay' || atEnd;
      if (video.playing || !stoppedByItself) events.onSystemPlaying(video.playing);
    }),
    video.addListener('sourceLoad', ({ availableAudioTracks, availableSubtitleTracks }) =>
      events.onTracks({
        audio: availableAudioTracks.map(toTrack),
        subtitles: availableSubtitleTracks.map(toTrack),
      }),
    ),
    video.addListener('playToEnd', () => {
      // Android also reports the end of a player that holds nothing.
      if (replacing || !(video.duration > 0)) return;
      if (playhead.undoSkip(video.duration)) applyPlaying();
      else events.onEnd();
    }),
  ];

  return {
    output,
    seek(positionSec) {
      if (!wanted) video.pause();
      playhead.seek(positionSec);
    },
    load: (stream) => void replace(stream).catch((error) => replacing === stream && events.onFailure(error)),
    setPlaying(playing) {
      wanted = playing;
      if (playing || video.status !== 'idle') applyPlaying();
    },
    standBy: Platform.select({ android: standBy }),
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
