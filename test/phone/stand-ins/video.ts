import { Platform } from 'react-native';
import { openStream } from './streams';

const { node } = backend;
const TICK_SEC = 0.1;

/** Every player that has not been released. */
export const videos = [];

/** expo-video's VideoPlayer.swift and VideoPlayer.kt. It fetches, but decodes nothing. */
export class NativeVideoPlayer extends expo.EventEmitter {
  status = 'idle';
  playing = false;
  duration = 0;
  isLive = false;
  bufferedPosition = 0;
  availableAudioTracks = [];
  availableSubtitleTracks = [];
  /** For tests: each source that has advanced, and for how long. */
  played = [];
  /** For tests: a pause has ended Android's playback service, which a locked phone may not start again. */
  hasLostService = false;
  #source;
  #position = 0;
  #rate = 1;
  #playWhenReady = false;
  #seeking = false;
  #clock = node.setInterval(() => this.#tick(), TICK_SEC * 1000).unref();

  constructor() {
    super();
    videos.push(this);
    // ExoPlayer is prepared with nothing to play, and so ends at once.
    if (Platform.OS === 'android') this.#send('playToEnd');
  }

  async replaceAsync(source) {
    const current = (this.#source = source && { uri: source.uri, seconds: 0 });
    this.#position = this.duration = 0;
    if (!current) return this.#end();
    this.#setStatus('loading');
    openStream(current.uri).then(
      (stream) => current === this.#source && this.#loaded(stream),
      () => current === this.#source && this.breakOff(),
    );
  }

  /** As when a playlist or a segment cannot be had. Neither player gives the reason. */
  breakOff() {
    this.#setStatus('error', { message: 'Source error' });
  }

  play() {
    this.#playWhenReady = true;
    this.#updatePlaying();
  }

  pause() {
    this.hasLostService ||= this.#playWhenReady && Platform.OS === 'android';
    this.#playWhenReady = false;
    this.#updatePlaying();
  }

  get playbackRate() {
    return this.#rate;
  }

  set playbackRate(rate) {
    this.#rate = rate;
    if (Platform.OS === 'ios') this.play();
  }

  get currentTime() {
    return this.#position;
  }

  set currentTime(position) {
    this.#position = position;
    this.#seeking = true;
    // AVPlayer reports the jump, and may then wait without leaving `readyToPlay`.
    if (Platform.OS === 'ios') this.#sendTime();
    else this.#setStatus('loading');
    this.#updatePlaying();
    if (position > 0 && position === this.duration) this.#end();
  }

  release() {
    node.clearInterval(this.#clock);
    videos.splice(videos.indexOf(this), 1);
    this.#source = null;
    for (const method of ['play', 'pause', 'replaceAsync', 'release']) {
      this[method] = () => {
        throw new Error('Cannot use shared object that was already released');
      };
    }
  }

  #loaded({ duration, isLive }) {
    // Of a live stream, ExoPlayer gives the length of its window, and AVPlayer none.
    this.duration = isLive && Platform.OS === 'ios' ? 0 : duration;
    this.bufferedPosition = duration;
    this.isLive = isLive;
    this.#send('sourceLoad', { duration, availableAudioTracks: [], availableSubtitleTracks: [] });
    this.#setStatus('readyToPlay');
  }

  #tick() {
    if (this.playing) this.#advance(TICK_SEC * this.#rate);
    if (this.playing || Platform.OS === 'android') this.#sendTime();
    if (this.playing && !this.isLive && this.#position === this.duration) this.#end();
    if (this.#seeking && this.duration > 0) {
      this.#seeking = false;
      this.#setStatus('readyToPlay');
    }
  }

  #advance(seconds) {
    this.#position = Math.min(this.isLive ? Infinity : this.duration, this.#position + seconds);
    this.#source.seconds += seconds;
    if (this.played.at(-1) !== this.#source) this.played.push(this.#source);
  }

  #end() {
    if (Platform.OS === 'ios') this.pause();
    this.#send('playToEnd');
    if (Platform.OS === 'android') this.#setStatus('idle');
  }

  #setStatus(status, error) {
    if (status !== this.status) this.#send('statusChange', { status, error });
    this.status = status;
    this.#updatePlaying();
  }

  #updatePlaying() {
    const isPlaying = this.#playWhenReady && this.status === 'readyToPlay' && !this.#seeking;
    if (isPlaying !== this.playing) this.#send('playingChange', { isPlaying });
    this.playing = isPlaying;
  }

  #sendTime() {
    this.#send('timeUpdate', { currentTime: this.#position, bufferedPosition: this.bufferedPosition });
  }

  /** Events come from another thread, so never within the call that caused them. */
  #send(name, event) {
    setImmediate(() => this.emit(name, event));
  }
}
