import { browseApi } from '@movietv/domain/browse/api';
import { libraryApi } from '@movietv/domain/library/api';
import fc from 'fast-check';
import { expect } from 'vitest';
import { outcomeOf, test } from '../../../../test/support/api-test';
import { insertTitle } from '../../../../test/support/rows';
import { openTitle, watch } from '../../../../test/support/viewing';

test('a device that paused at 10:00 and closes later does not undo 40:00 on another', async ({ server }) => {
  const film = await insertTitle(server);
  const phone = await server.signIn({ phone: '+821055550001' });
  const tablet = await server.signIn({ phone: '+821055550001' });

  await watch(phone, film.episodes[0], 600);
  server.clock.advance(1800);
  await watch(tablet, film.episodes[0], 2400);
  await watch(phone, film.episodes[0], 600, 1_800_000);

  expect((await openTitle(phone, film)).upNext.positionSec).toBe(2400);
});

test('the position most recently watched wins in whatever order the saves arrive', async ({ server }) => {
  const film = await insertTitle(server);
  const saves = fc.uniqueArray(fc.record({ minutesAgo: fc.nat(500), position: fc.nat(3000) }), {
    selector: (save) => save.minutesAgo,
    minLength: 1,
  });
  const property = fc.asyncProperty(saves, async (all) => {
    const viewer = await server.signIn();
    await Promise.all(
      all.map((save) => watch(viewer, film.episodes[0], save.position, save.minutesAgo * 60_000)),
    );
    const [latest] = all.toSorted((a, b) => a.minutesAgo - b.minutesAgo);
    expect((await openTitle(viewer, film)).episodes[0].positionSec).toBe(latest.position);
  });
  await fc.assert(property, { numRuns: 15 });
});

test('an episode is completed at 95%, and no longer once it is started again', async ({ server }) => {
  const film = await insertTitle(server, { durationSec: 1000 });
  const viewer = await server.signIn();
  for (const [saved, positionSec, completed] of [
    [949.9, 949, false],
    [950, 950, true],
    [1e12, 1000, true],
    [30, 30, false],
  ]) {
    await watch(viewer, film.episodes[0], saved);
    expect((await openTitle(viewer, film)).episodes[0]).toMatchObject({ positionSec, completed });
  }
});

test('progress belongs to one viewer', async ({ server }) => {
  const film = await insertTitle(server);
  const [viewer, other] = [await server.signIn(), await server.signIn()];
  await watch(viewer, film.episodes[0], 600);
  await other.call(libraryApi.stopContinuing, { params: { titleId: film.id } });

  expect((await openTitle(other, film)).upNext.positionSec).toBe(0);
  expect((await other.call(libraryApi.watched, { query: {} })).items).toEqual([]);
  expect((await viewer.call(browseApi.home)).continueWatching).toHaveLength(1);
});

test('a save is refused for a draft, and for a position or age that cannot be', async ({ server }) => {
  const [film, draft] = [await insertTitle(server), await insertTitle(server, { published: false })];
  const viewer = await server.signIn();
  expect(await outcomeOf(watch(viewer, draft.episodes[0], 10))).toBe('not_found');
  expect(await outcomeOf(watch(viewer, film.episodes[0], -1))).toBe('invalid_input');
  expect(await outcomeOf(watch(viewer, film.episodes[0], 10, -1))).toBe('invalid_input');
  expect(await outcomeOf(watch(viewer, film.episodes[0], 10, 1e18))).toBe('invalid_input');
});
