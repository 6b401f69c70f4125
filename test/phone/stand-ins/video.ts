import { Platform } from 'react-native';

const { node } = backend;
const TICK_SEC = 0.1;

/** Every player that has not been released. */
export const videos = [];

async function download(url) {
  const response = await node.fetch(url);
  if (!response.ok) throw new Error('Source error');
  return response.text();
}

const firstEntry = (playlist, url) => new URL(/^[^#\s].*/m.exec(playlist)[0], url).href;

/** Follows a master playlist down to a segment, and gives the length of the video. */
async function openStream(masterUrl) {
  const url = firstEntry(await download(masterUrl), masterUrl);
  const playlist = await download(url);
  await download(firstEntry(playlist, url));
  return [...playlist.matchAll(/#EXTINF:([\d.]+)/g)].reduce((sum, [, seconds]) => sum + Number(seconds), 0);
}

/** expo-video's VideoPlayer.swift and VideoPlayer.kt, for video on demand. It fetches, but decodes nothing. */
export class NativeVideoPlayer extends expo.EventEmitter {
  status = 'idle';
  playing = false;
  duration = 0;
  bufferedPosition = 0;
  availableAudioTracks = [];
  availableSubtitleTracks = [];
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
    this.#source = source;
    this.#position = this.duration = 0;
    this.#setStatus('loading');
    openStream(source.uri).then(
      (duration) => source === this.#source && this.#loaded(duration),
      ({ message }) => source === this.#source && this.#setStatus('error', { message }),
    );
  }

  play() {
    this.#playWhenReady = true;
    this.#updatePlaying();
  }

  pause() {
    this.#playWhenReady = false;
    this.#updatePlaying();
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
  }

  release() {
    node.clearInterval(this.#clock);
    videos.splice(videos.indexOf(this), 1);
  }

  #loaded(duration) {
    this.duration = this.bufferedPosition = duration;
    this.#send('sourceLoad', { duration, availableAudioTracks: [], availableSubtitleTracks: [] });
    this.#setStatus('readyToPlay');
  }

  #tick() {
    if (this.playing) this.#position = Math.min(this.duration, this.#position + TICK_SEC * this.#rate);
    if (this.playing || Platform.OS === 'android') this.#sendTime();
    if (this.playing && this.#position === this.duration) this.#end();
    if (this.#seeking && this.duration > 0) {
      this.#seeking = false;
      this.#setStatus('readyToPlay');
    }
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
