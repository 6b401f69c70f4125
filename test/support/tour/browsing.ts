import { disconnect } from '../outage';
import { empty, FETCH_STATES, refuse, rewrite, tabs } from './states';

const emptyHome = ({ page }) =>
  rewrite(page, '**/api/home', () => ({ featured: null, continueWatching: [], channels: [], rows: [] }));

/** Search asks for nothing until something is typed. */
const whileSearching = ([name, reach]) => [
  name,
  (guide) =>
    reach({
      ...guide,
      visit: () => guide.visit().then(() => guide.page.getByRole('searchbox').fill('겨울')),
    }),
];

const HOME = {
  name: 'Home',
  path: () => '/',
  sheets: ['Options for'],
  long: true,
  states: {
    empty: (guide) => emptyHome(guide).then(() => guide.open({ as: 'editor' })),
    async 'gone offline'({ page, open, control, shown }) {
      await open();
      await disconnect(page);
      await control('Liked').click();
      await shown('You are offline');
    },
  },
};

const SEARCH = {
  name: 'Search',
  path: () => '/search',
  views: {
    async results({ page, control }) {
      await page.getByRole('searchbox').fill('겨울');
      await page.getByRole('searchbox').press('Enter');
      await control('In the pass').waitFor();
    },
    async 'no result'({ page, control }) {
      await page.getByRole('searchbox').fill('어디에도 없는 작품');
      await control('No results for', 'heading').waitFor();
    },
    recent: ({ control }) => control('Clear').click(),
  },
  states: {
    ...Object.fromEntries(Object.entries(FETCH_STATES).map(whileSearching)),
    empty: (guide) => emptyHome(guide).then(() => guide.open()),
    async listening({ page, open, control, shown }) {
      await page.addInitScript(() => (globalThis.webkitSpeechRecognition.prototype.start = () => undefined));
      await open();
      await control('Search by voice').click();
      await shown('Listening…');
    },
    async 'microphone denied'({ page, open, shown }) {
      await page.context().grantPermissions([]);
      await open();
      await shown('allow the microphone');
    },
  },
};

const SERIES = {
  name: 'Series',
  path: ({ series }) => `/title/${series.id}`,
  sheets: ['Still 1 of 1'],
  long: true,
  states: {
    'no pass': ({ open }) => open({ as: 'newcomer' }),
    missing: ({ page, open }) => refuse(page, '**/api/titles/*', 'not_found').then(() => open()),
    async ranges({ page, open, snap }) {
      await rewrite(page, '**/api/titles/*', (title) => {
        const name = '안개가 걷히면 우리는 다시 그 항구에서 만나기로 했다';
        const nth = (_, index) => ({
          ...title.episodes[1],
          id: crypto.randomUUID(),
          number: index + 1,
          name,
        });
        return { ...title, episodeCount: 1000, episodes: Array.from({ length: 1000 }, nth) };
      });
      await open();
      const range = page.getByRole('button', { name: /1[–~]25/ });
      await snap('many episodes', { at: range });
      await range.click();
    },
  },
};

export const BROWSING = [
  HOME,
  { name: 'Live', path: () => '/live', states: { empty } },
  SEARCH,
  {
    name: 'My',
    path: () => '/my',
    views: tabs('Purchased', 'Watched'),
    states: {
      async empty(guide) {
        await empty(guide);
        for (const tab of ['Purchased', 'Watched']) {
          await guide.control(tab, 'tab').click();
          await guide.loaded();
          await guide.snap(`nothing ${tab}`);
        }
        await guide.control('Liked', 'tab').click();
      },
    },
  },
  {
    name: 'My Clips',
    path: () => '/my?tab=clips',
    sheets: ['Options for'],
    fetches: false,
    states: { empty, loading: FETCH_STATES.loading },
  },
  { name: 'See all', path: () => '/browse/movie', states: { empty } },
  SERIES,
  { name: 'New release', path: ({ film }) => `/title/${film.id}`, fetches: false },
];
