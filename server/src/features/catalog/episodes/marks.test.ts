import { episodesApi } from '@movietv/domain/catalog/episodes-api';
import { momentsApi } from '@movietv/domain/catalog/moments-api';
import { titlesApi } from '@movietv/domain/catalog/titles-api';
import { expect } from 'vitest';
import { outcomeOf, test } from '../../../../../test/support/api-test';
import { insertTitle } from '../../../../../test/support/rows';

async function series(server) {
  const { call } = await server.signIn({ role: 'editor' });
  const title = await insertTitle(server, { kind: 'series', episodes: 2, durationSec: 100 });
  const [params] = title.episodes;
  const read = () => call(episodesApi.get, { params });
  return {
    call,
    title,
    add: (artistName, startSec = 0, endSec = 10) =>
      call(momentsApi.add, { params, body: { artistName, startSec, endSec } }),
    mark: async (marks) => call(episodesApi.mark, { params, body: { ...marks, was: await read() } }),
    read,
  };
}

test('a moment must lie inside its episode', async ({ server }) => {
  const { add } = await series(server);
  expect(await outcomeOf(add('Mina', 90, 100))).toBe('ok');
  expect(await outcomeOf(add('Mina', 90, 101))).toBe('range_past_end');
  expect(await outcomeOf(add('Mina', 5, 5))).toBe('invalid_input');
  expect(await outcomeOf(add('Mina', -1, 5))).toBe('invalid_input');
});

test('a name typed another way is the same artist, and a lone spelling can be corrected', async ({
  server,
}) => {
  const { call, add } = await series(server);
  const first = await add('han seo jin');
  await call(momentsApi.update, { params: first, body: { ...first, artistName: 'Han Seo-jin', was: first } });
  expect((await add(' HAN SEOJIN ')).artistName).toBe('Han Seo-jin');
});

test("names are completed from the title's own first", async ({ server }) => {
  await (await series(server)).add('윤도하');
  const { call, title, add } = await series(server);
  await add('최윤');
  await add('강하늬');
  const complete = (q) => call(momentsApi.artists, { params: title, query: { q } });
  expect(await complete('')).toEqual(['최윤', '강하늬']);
  expect(await complete('윤')).toEqual(['최윤', '윤도하']);
});

test('the intro and the credits are set and cleared apart from each other', async ({ server }) => {
  const { mark, read } = await series(server);
  await mark({ intro: { startSec: 0, endSec: 30 } });
  await mark({ creditsStartSec: 90 });
  expect(await outcomeOf(mark({ creditsStartSec: 200 }))).toBe('range_past_end');
  expect(await read()).toMatchObject({ intro: { startSec: 0, endSec: 30 }, creditsStartSec: 90 });
  await mark({ intro: null });
  expect(await read()).toMatchObject({ intro: null, creditsStartSec: 90 });
});

test('a moment with no episode belongs to the first, and goes with it', async ({ server }) => {
  const { call, title, read } = await series(server);
  await server.db
    .insertInto('artistMoments')
    .values({ titleId: title.id, artistName: 'Mina', startSec: 1, endSec: 2 })
    .execute();
  const counts = async () =>
    (await call(titlesApi.get, { params: title })).episodes.map(({ momentCount }) => momentCount);

  expect((await read()).moments).toHaveLength(1);
  expect(await counts()).toEqual([1, 0]);
  await call(episodesApi.remove, { params: title.episodes[0] });
  expect(await counts()).toEqual([0]);
});
