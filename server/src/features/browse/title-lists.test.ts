import { browseApi } from '@movietv/domain/browse/api';
import { PAGE_SIZE } from '@movietv/domain/values';
import { expect } from 'vitest';
import { outcomeOf, test } from '../../../../test/support/api-test';
import { insertTitle } from '../../../../test/support/rows';
import { namesOf, readAll } from '../../../../test/support/viewing';

const NAMES = ['apple', 'Banana', '가을', '겨울', '하늘'];
const RATINGS = [9.1, 7.3, 0, null];

const runsOf = (values) => values.filter((value, index) => value !== values[index - 1]);

test('every order pages through each title once, across ties and missing ratings', async ({ server }) => {
  const count = 2 * PAGE_SIZE + 5;
  for (let index = 0; index < count; index++) {
    await insertTitle(server, {
      name: NAMES[index % 5],
      rating: RATINGS[index % 4],
      year: 2020 + (index % 3),
      createdAt: new Date(2020 + (index % 3), 0),
      ...(index < 3 && { isNewRelease: true, price: 5000 }),
    });
  }
  await insertTitle(server, { published: false });
  await insertTitle(server, { kind: 'series' });
  const viewer = await server.signIn();
  const list = (query) => readAll(viewer, browseApi.titles, { kind: 'movie', ...query });

  const [newest, byRating, byName] = await Promise.all(
    ['newest', 'rating', 'name'].map((order) => list({ order })),
  );
  for (const titles of [newest, byRating, byName]) {
    expect([titles.length, new Set(titles.map(({ id }) => id)).size]).toEqual([count, count]);
  }
  expect(runsOf(newest.map(({ price }) => price))).toEqual([5000, null]);
  expect(runsOf(newest.slice(3).map(({ year }) => year))).toEqual([2022, 2021, 2020]);
  expect(runsOf(byRating.map(({ rating }) => rating))).toEqual(RATINGS);
  expect(runsOf(namesOf(byName))).toEqual(NAMES);
  expect(await list({ only: 'pass' })).toEqual(newest.slice(3));

  const { next } = await viewer.call(browseApi.titles, { query: { kind: 'movie', order: 'name' } });
  expect(await outcomeOf(list({ order: 'rating', cursor: next }))).toBe('invalid_input');
});
