import { ARTIST } from './world';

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
    },
  },
  { name: 'Trailer', path: ({ series }) => `/trailer/${series.id}` },
  { name: 'Clip', path: ({ clip }) => `/clip/${clip.id}` },
  { name: 'Artist play', path: ({ series }) => `/artist/${series.id}?name=${ARTIST}` },
  { name: 'Live player', path: ({ channel }) => `/channel/${channel.id}`, sheets: ['Report what'] },
];
