import { ARTIST } from './world';

/*
 * Every screen of the app. `path` is its address in the world of world.ts, and `as` is who opens it.
 * `sheets` are the names of the buttons that open its sheets. `views` are what else it can show,
 * each reached from the one before.
 */

const ENTRANCE = [
  {
    name: 'Sign-in',
    path: () => '/sign-in',
    views: {
      async code({ control }) {
        await control('Mobile number', 'textbox').fill('010-2345-6789');
        await control('Send code').click();
        await control('Six-digit code', 'textbox').waitFor();
      },
    },
  },
  { name: 'Profile setup', as: 'unnamed', path: () => '/sign-in' },
  { name: 'Deletion pending', as: 'leaver', path: () => '/sign-in' },
  { name: 'Not found', path: () => '/nowhere' },
];

const tabs = (...names) =>
  Object.fromEntries(names.map((name) => [name, ({ control }) => control(name, 'tab').click()]));

const BROWSING = [
  { name: 'Home', path: () => '/', sheets: ['Options for'] },
  { name: 'Live', path: () => '/live' },
  {
    name: 'Search',
    path: () => '/search',
    views: {
      async results({ page }) {
        await page.getByRole('searchbox').fill('겨울');
        await page.getByRole('searchbox').press('Enter');
        await page.getByRole('button', { name: '등대' }).waitFor();
      },
      async 'no result'({ page, control }) {
        await page.getByRole('searchbox').fill('어디에도 없는 작품');
        await control('No results for', 'heading').waitFor();
      },
      recent: ({ control }) => control('Clear').click(),
    },
  },
  { name: 'My', path: () => '/my', views: tabs('Purchased', 'Watched') },
  { name: 'My Clips', path: () => '/my?tab=clips', sheets: ['Options for'] },
  { name: 'See all', path: () => '/browse/movie' },
  { name: 'Series', path: ({ series }) => `/title/${series.id}`, sheets: ['Still 1'] },
  { name: 'New release', path: ({ film }) => `/title/${film.id}` },
];

const WATCHING = [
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

const ACCOUNT = [
  {
    name: 'Profile',
    path: () => '/profile',
    sheets: ['Change photo', 'Change nickname', 'Language', 'Request data deletion'],
  },
  {
    name: 'Devices',
    path: () => '/devices',
    views: {
      async crashed({ page, control }) {
        await page.route('**/api/me/devices', (route) => route.fulfill({ json: [null] }));
        await page.reload();
        await control('Go to Home').waitFor();
      },
    },
  },
  { name: 'Pass offer', as: 'newcomer', path: () => '/pass' },
  { name: 'Pass', path: () => '/pass', sheets: ['Cancel pass'] },
  { name: 'Purchase', path: ({ film }) => `/buy/${film.id}` },
  { name: 'Membership', path: () => '/membership' },
  { name: 'Payments', path: () => '/payments' },
];

const EDITING = [
  { name: 'Titles', path: () => '/editor' },
  { name: 'New title', path: () => '/editor/titles/new', sheets: ['Kind'] },
  { name: 'Title', path: ({ series }) => `/editor/titles/${series.id}`, sheets: ['Delete title'] },
  {
    name: 'Episode',
    path: ({ series, episode }) => `/editor/titles/${series.id}/episodes/${episode.id}`,
    sheets: ['Rename or renumber'],
  },
  { name: 'Channels', path: () => '/editor/channels', sheets: ['New channel'] },
  { name: 'Channel', path: ({ channel }) => `/editor/channels/${channel.id}` },
  { name: 'Ads', path: () => '/editor/ads' },
  { name: 'Plan', path: () => '/editor/pass' },
  {
    name: 'Moderation',
    path: () => '/editor/moderation',
    sheets: ['Time out'],
    views: tabs('Muted', 'Blocked words'),
  },
  { name: 'Deletions', path: () => '/editor/deletions', sheets: ['Complete'] },
];

const each = (screens, shared) => screens.map((screen) => ({ sheets: [], views: {}, ...shared, ...screen }));

export const TOUR = {
  entrance: each(ENTRANCE),
  browsing: each(BROWSING, { as: 'subscriber' }),
  watching: each(WATCHING, { as: 'subscriber', plays: true }),
  account: each(ACCOUNT, { as: 'subscriber' }),
  editor: each(EDITING, { as: 'editor' }),
};
