import { expectFramesToAdvance } from '../video';
import { LIVE_STATES } from './live-states';
import { ended, PLAYER_STATES, playToEnd, restage } from './player-states';
import { ARTIST } from './world';

/** It loads and fails as the Player does. */
const variant = (name, path, states = {}) => ({ name, path, states, fetches: false });

export const WATCHING = [
  {
    name: 'Player',
    path: ({ episode }) => `/watch/${episode.id}`,
    sheets: ['Sleep timer', 'Audio & subtitles', 'Speed', 'Quality', 'Episodes'],
    views: {
      async 'clip mode'({ control }) {
        await control('Clip').click();
        await control('Set start').waitFor();
      },
      async ended({ page, control, shown }) {
        await restage(page, () => ({}));
        await control('Close').click();
        await control('Next').click();
        await shown('Part 2');
        await expectFramesToAdvance(page);
        await playToEnd(page);
        await control('More like this', 'heading').waitFor();
      },
    },
    states: PLAYER_STATES,
  },
  variant('Trailer', ({ series }) => `/trailer/${series.id}`, { ended }),
  variant('Clip', ({ clip }) => `/clip/${clip.id}`, { ended }),
  variant('Artist play', ({ series }) => `/artist/${series.id}?name=${ARTIST}`),
  {
    name: 'Live player',
    path: ({ channel }) => `/channel/${channel.id}`,
    sheets: ['Report what'],
    states: LIVE_STATES,
  },
];
