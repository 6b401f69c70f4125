import { createStore } from 'zustand/vanilla';
import { onTestFinished, vi } from 'vitest';
import { createPlayer } from '../../app/src/player/core/player';

export const source = (url, durationSec = 7200) => ({
  url,
  durationSec,
  rungs: [360, 720].map((height) => ({ height, url: `${url}-${height}` })),
  thumbnails: null,
  nowPlaying: { title: url },
});

/**
 * The real player over an engine without a video, as on a locked Android phone: no JS timer ever fires, and time
 * reaches the player only through the engine's events.
 */
export async function scriptedPlayer({ ranges = [{}], leaseSec = 300, about = null, paused = false } = {}) {
  vi.useFakeTimers({ toFake: ['setTimeout', 'setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());

  const film = source('film');
  const video = { positionSec: 0, playing: false, stalled: false, volume: 1, speed: 1, loads: [], shown: [] };
  const server = { saves: [], renewals: [], starts: 0, renew: async () => {} };
  const clock = { nowMs: 0 };
  let events;

  const engine = {
    load({ url, startSec }) {
      video.loads.push({ url, startSec });
      video.positionSec = startSec ?? 0;
    },
    seek: (positionSec) => Object.assign(video, { positionSec }),
    setPlaying: (playing) => Object.assign(video, { playing }),
    setVolume: (volume) => Object.assign(video, { volume }),
    setSpeed: (speed) => Object.assign(video, { speed }),
    selectTracks: (audio, subtitles) => Object.assign(video, { audio, subtitles }),
    release: () => Object.assign(video, { playing: false, released: true }),
  };
  const player = createPlayer({
    createEngine: (given) => ((events = given), { ...engine }),
    trackChoice: createStore(() => ({ audio: null, subtitles: null })),
    now: () => clock.nowMs,
  });

  async function load() {
    server.starts++;
    const onWatched = (watched) => server.saves.push(watched);
    return {
      about,
      leaseSec,
      ranges: ranges.map((range) => ({ source: film, startSec: 0, endSec: null, onWatched, ...range })),
      renewLease: () => (server.renewals.push(clock.nowMs / 1000), server.renew()),
    };
  }

  const settle = () => new Promise(setImmediate);

  /** Lets time pass, with an event every tenth of a second. */
  async function run(seconds) {
    for (let step = 0; step < Math.round(seconds * 10); step++) {
      clock.nowMs += 100;
      const { range } = player.getState();
      if (video.playing && !video.stalled) {
        video.positionSec = Math.round(video.positionSec * 1000 + 100 * video.speed) / 1000;
        video.shown.push({ url: video.loads.at(-1).url, positionSec: video.positionSec });
      }
      if (!video.stalled) events.onFrame(video.positionSec, 0);
      if (video.playing && video.positionSec >= (range?.source.durationSec ?? Infinity)) events.onEnd();
      events.onTick();
      await settle();
    }
  }

  async function fail() {
    video.stalled = true;
    events.onFailure(new Error('A segment failed'));
    await settle();
  }

  player.open(load, { paused });
  await settle();
  return { player, video, server, clock, events, load, run, fail, settle };
}
