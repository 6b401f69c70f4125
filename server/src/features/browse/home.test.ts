import { browseApi } from '@movietv/domain/browse/api';
import { expect, test } from 'vitest';
import { ownServer } from '../../../../test/support/api-test';
import { insertChannel } from '../../../../test/support/live';
import { insertTitle } from '../../../../test/support/rows';
import { namesOf } from '../../../../test/support/viewing';

test('Home lists what viewers may see: new releases first, at their own price, and no empty row', async () => {
  const server = await ownServer();
  const [viewer, member] = [await server.signIn(), await server.signIn({ membershipNo: 'AB1234' })];
  await insertTitle(server, { name: 'Draft', published: false });
  await insertTitle(server, { name: 'Withdrawn', withdrawn: true });
  await insertTitle(server, { name: 'No video yet', episodes: 0 });
  expect(await viewer.call(browseApi.home)).toEqual({
    featured: null,
    continueWatching: [],
    channels: [],
    rows: [],
  });

  for (const fields of [
    { name: '겨울 등대', isNewRelease: true, price: 10_000, discountEligible: true },
    { name: 'Once for sale', price: 9000, rating: 9.5 },
    { name: 'Noon Train', posterKey: 'images/a.b', rating: 6 },
    { name: 'Cup final', kind: 'sports', posterKey: 'images/c.d', rating: 7 },
  ]) {
    await insertTitle(server, fields);
    server.clock.advance(1);
  }

  const { rows, featured } = await viewer.call(browseApi.home);
  expect(rows.map(({ kind, titles }) => [kind, namesOf(titles)])).toEqual([
    ['movie', ['겨울 등대', 'Noon Train', 'Once for sale']],
    ['sports', ['Cup final']],
  ]);
  expect(rows[0].titles.map(({ price }) => price)).toEqual([10_000, null, null]);
  expect((await member.call(browseApi.home)).rows[0].titles[0].price).toBe(6000);
  expect(featured).toMatchObject({ name: 'Cup final', access: 'pass_required', upNext: { number: 1 } });
});

test('Live now puts a channel that is off air last', async () => {
  const server = await ownServer();
  for (const fields of [{ name: 'Dark', offAir: true }, { name: 'One' }, { name: 'Two' }]) {
    await insertChannel(server, fields);
    server.clock.advance(1);
  }
  const { channels } = await (await server.signIn()).call(browseApi.home);
  expect(namesOf(channels)).toEqual(['One', 'Two', 'Dark']);
});
