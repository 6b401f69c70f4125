import { expect } from 'vitest';
import { test } from '../../../../test/support/api-test';
import { insertTitle, signInWithPass } from '../../../../test/support/rows';
import { namesOf, openTitle } from '../../../../test/support/viewing';

const insertMoments = (server, title, moments) =>
  server.db
    .insertInto('artistMoments')
    .values(
      moments.map(([artistName, startSec, endSec, episode]) => ({
        titleId: title.id,
        episodeId: episode?.id,
        artistName,
        startSec,
        endSec,
      })),
    )
    .execute();

test('a pass opens a regular film, and a new release shows both of its prices', async ({ server }) => {
  const film = await insertTitle(server);
  const release = await insertTitle(server, { isNewRelease: true, price: 10_000, discountEligible: true });
  const [viewer, member] = [await server.signIn(), await signInWithPass(server, { membershipNo: 'CD5678' })];

  expect(await openTitle(viewer, film)).toMatchObject({ access: 'pass_required', price: null });
  expect(await openTitle(member, film)).toMatchObject({ access: 'allowed' });
  expect(await openTitle(viewer, release)).toMatchObject({ price: 10_000, fullPrice: 10_000 });
  expect(await openTitle(member, release)).toMatchObject({
    access: 'purchase_required',
    price: 6000,
    fullPrice: 10_000,
  });
});

test('it lists the episodes that are ready, and never the key of a video', async ({ server }) => {
  const series = await insertTitle(server, { kind: 'series', episodes: 3 });
  const [first, second] = series.episodes;
  await server.db.updateTable('episodes').set({ videoKey: null }).where('id', '=', second.id).execute();
  await server.db
    .updateTable('titles')
    .set({ trailerKey: first.videoKey })
    .where('id', '=', series.id)
    .execute();

  const detail = await openTitle(await server.signIn(), series);
  expect(detail).toMatchObject({
    hasTrailer: true,
    episodeCount: 2,
    episodes: [{ number: 1 }, { number: 3 }],
  });
  expect(JSON.stringify(detail)).not.toContain(first.videoKey);
});

test('an artist has as many scenes as artist play will show', async ({ server }) => {
  const show = await insertTitle(server, { kind: 'entertainment', episodes: 2 });
  await insertMoments(server, show, [
    ['도하준', 0, 10],
    ['한서윤', 10, 30],
    ['한서윤', 20, 40, show.episodes[0]],
    ['한서윤', 20, 40, show.episodes[1]],
  ]);
  expect((await openTitle(await server.signIn(), show)).artists).toEqual([
    { name: '한서윤', scenes: 2 },
    { name: '도하준', scenes: 1 },
  ]);
});

test('similar titles share an artist, or else the kind and nearly the year', async ({ server }) => {
  const add = (name, year, fields) => insertTitle(server, { name, year, kind: 'sports', ...fields });
  const match = await add('Final', 2020);
  const [film, draft] = [
    await add('Her film', 1999, { kind: 'movie' }),
    await add('Draft', 2020, { published: false }),
  ];
  await Promise.all([
    add('Long ago', 2001),
    add('Next year', 2021),
    add('Other film', 2020, { kind: 'movie' }),
  ]);
  for (const title of [match, film, draft]) await insertMoments(server, title, [['임나래', 0, 10]]);

  expect(namesOf((await openTitle(await server.signIn(), match)).similar)).toEqual([
    'Her film',
    'Next year',
    'Long ago',
  ]);
});
