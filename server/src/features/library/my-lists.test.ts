import { libraryApi } from '@movietv/domain/library/api';
import { PAGE_SIZE } from '@movietv/domain/values';
import { expect } from 'vitest';
import { outcomeOf, test } from '../../../../test/support/api-test';
import { insertPass, insertPurchase, insertTitle } from '../../../../test/support/rows';
import { like, namesOf, openTitle, readAll, watch } from '../../../../test/support/viewing';

const LISTS = [libraryApi.liked, libraryApi.purchased, libraryApi.watched];

const change = (server, title, fields) =>
  server.db.updateTable('titles').set(fields).where('id', '=', title.id).execute();

test('a like is a wanted state, which can be sent any number of times', async ({ server }) => {
  const film = await insertTitle(server);
  const [viewer, other] = [await server.signIn(), await server.signIn()];
  await Promise.all([like(viewer, film), like(viewer, film), like(other, film, false)]);
  expect(await readAll(viewer, libraryApi.liked)).toMatchObject([{ id: film.id, liked: true }]);
  expect((await openTitle(viewer, film)).liked).toBe(true);
  expect((await openTitle(other, film)).liked).toBe(false);

  await Promise.all([like(viewer, film, false), like(viewer, film, false)]);
  expect(await readAll(viewer, libraryApi.liked)).toEqual([]);
});

test('a draft cannot be liked', async ({ server }) => {
  const draft = await insertTitle(server, { published: false });
  expect(await outcomeOf(like(await server.signIn(), draft))).toBe('not_found');
});

test('each list pages through everything once, latest first', async ({ server }) => {
  const viewer = await server.signIn();
  await insertPass(server, viewer);
  const names = Array.from({ length: PAGE_SIZE + 2 }, (_, index) => `Film ${index}`);
  for (const name of names) {
    const film = await insertTitle(server, { name });
    await Promise.all([
      like(viewer, film),
      insertPurchase(server, viewer, film),
      watch(viewer, film.episodes[0], 60),
    ]);
    server.clock.advance(1);
  }
  for (const list of LISTS) {
    expect(namesOf(await readAll(viewer, list))).toEqual(names.toReversed());
    expect(await outcomeOf(viewer.call(list, { query: { cursor: 'AAAA' } }))).toBe('invalid_input');
  }
});

test('a series is in Watched once, with the episode last watched', async ({ server }) => {
  const series = await insertTitle(server, { kind: 'series', episodes: 3 });
  const viewer = await server.signIn();
  await watch(viewer, series.episodes[1], 1500);
  await watch(viewer, series.episodes[2], 3000, 60_000);
  expect(await readAll(viewer, libraryApi.watched)).toMatchObject([
    { episode: { number: 2, positionSec: 1500 } },
  ]);
});

test.for([{ published: false }, { withdrawn: true }])(
  'a film that is %o stays with its owner alone',
  async (fields, { server }) => {
    const film = await insertTitle(server, { isNewRelease: true, price: 10_000 });
    const [owner, other] = [await server.signIn(), await server.signIn()];
    await insertPurchase(server, owner, film);
    for (const viewer of [owner, other])
      await Promise.all([like(viewer, film), watch(viewer, film.episodes[0], 60)]);
    await change(server, film, fields);

    expect(await openTitle(owner, film)).toMatchObject({ access: 'allowed', owned: true });
    expect(await outcomeOf(openTitle(other, film))).toBe('not_found');
    for (const list of LISTS) {
      expect(await readAll(owner, list)).toHaveLength(1);
      expect(await readAll(other, list)).toEqual([]);
    }
  },
);

test('a film that is not paid for is not in Purchased', async ({ server }) => {
  const viewer = await server.signIn();
  const { id } = await insertPurchase(server, viewer, await insertTitle(server));
  await server.db.updateTable('entitlements').set({ status: 'pending' }).where('id', '=', id).execute();
  expect(await readAll(viewer, libraryApi.purchased)).toEqual([]);
});
