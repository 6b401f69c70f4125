import { browseApi } from '@movietv/domain/browse/api';
import { libraryApi } from '@movietv/domain/library/api';
import { expect } from 'vitest';
import { test } from '../../../../test/support/api-test';
import { insertTitle } from '../../../../test/support/rows';
import { openTitle, watch } from '../../../../test/support/viewing';

const END = 3000;

async function cardsOf(viewer) {
  const { continueWatching } = await viewer.call(browseApi.home);
  return continueWatching.map(({ name, upNext }) => `${name} E${upNext.number} at ${upNext.positionSec}`);
}

test('it has one card a title, latest first, and none for a finished film', async ({ server }) => {
  const series = await insertTitle(server, { name: 'Series', kind: 'series', episodes: 3 });
  const [film, finished] = [await insertTitle(server, { name: 'Film' }), await insertTitle(server)];
  const viewer = await server.signIn();
  await watch(viewer, series.episodes[0], 100, 180_000);
  await watch(viewer, series.episodes[1], 200, 60_000);
  await watch(viewer, film.episodes[0], 300, 120_000);
  await watch(viewer, finished.episodes[0], END);
  expect(await cardsOf(viewer)).toEqual(['Series E2 at 200', 'Film E1 at 300']);
});

test('a card moves on to the next episode that is ready and not yet completed', async ({ server }) => {
  const series = await insertTitle(server, { name: 'Series', kind: 'series', episodes: 4 });
  const [first, second, third, fourth] = series.episodes;
  await server.db.updateTable('episodes').set({ videoKey: null }).where('id', '=', second.id).execute();
  const viewer = await server.signIn();
  await watch(viewer, third, END, 120_000);
  await watch(viewer, first, END, 60_000);
  expect(await cardsOf(viewer)).toEqual(['Series E4 at 0']);
  expect((await openTitle(viewer, series)).upNext.id).toBe(fourth.id);

  await watch(viewer, fourth, END);
  expect(await cardsOf(viewer)).toEqual([]);
  expect((await openTitle(viewer, series)).upNext.id).toBe(first.id);
});

test('a removed card keeps its position, and returns only when the title is watched again', async ({
  server,
}) => {
  const film = await insertTitle(server, { name: 'Film' });
  const viewer = await server.signIn();
  await watch(viewer, film.episodes[0], 300, 120_000);
  await viewer.call(libraryApi.stopContinuing, { params: { titleId: film.id } });
  await watch(viewer, film.episodes[0], 360, 60_000);
  expect(await cardsOf(viewer)).toEqual([]);
  expect((await openTitle(viewer, film)).upNext.positionSec).toBe(360);

  server.clock.advance(1);
  await watch(viewer, film.episodes[0], 370);
  expect(await cardsOf(viewer)).toEqual(['Film E1 at 370']);
});
