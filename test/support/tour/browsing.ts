import { tabs } from './states';

export const BROWSING = [
  { name: 'Home', path: () => '/', sheets: ['Options for'], long: true },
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
