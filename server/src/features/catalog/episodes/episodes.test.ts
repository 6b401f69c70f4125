import { episodesApi } from '@movietv/domain/catalog/episodes-api';
import { subtitlesApi } from '@movietv/domain/catalog/subtitles-api';
import { titlesApi } from '@movietv/domain/catalog/titles-api';
import { expect } from 'vitest';
import { outcomeOf, test } from '../../../../../test/support/api-test';
import { publishFilm } from '../../../../../test/support/films';
import { insertTitle } from '../../../../../test/support/rows';

async function emptySeries(server) {
  const { call } = await server.signIn({ role: 'editor' });
  const params = await insertTitle(server, { kind: 'series', episodes: 0 });
  return {
    call,
    add(letters, numbers = []) {
      const episodes = [...letters].map((name, index) => ({ name, number: numbers[index] }));
      return call(episodesApi.add, { params, body: { episodes } });
    },
    order: async () =>
      (await call(titlesApi.get, { params })).episodes.map(({ number, name }) => number + name).join(' '),
  };
}

test('two drops at once each keep their order', async ({ server }) => {
  const { add, order } = await emptySeries(server);
  await Promise.all([add('ab'), add('xy')]);
  expect(['1a 2b 3x 4y', '1x 2y 3a 4b']).toContain(await order());
});

test('episodes take the numbers that they ask for, unless one is taken', async ({ server }) => {
  const { add, order } = await emptySeries(server);
  await add('ac', [4, 6]);
  await add('b', [5]);
  await add('xy', [3, 4]);
  expect(await order()).toBe('4a 5b 6c 7x 8y');
});

test('an episode given a taken number moves the others over, and a free number moves none', async ({
  server,
}) => {
  const { call, add, order } = await emptySeries(server);
  const [a, b, c, d] = await add('abcd');
  async function change(params, fields) {
    await call(episodesApi.update, {
      params,
      body: { ...fields, was: await call(episodesApi.get, { params }) },
    });
    return order();
  }

  expect(await change(d, { number: 2 })).toBe('1a 2d 3b 4c');
  expect(await change(a, { number: 3 })).toBe('1d 2b 3a 4c');
  expect(await change(d, { number: 9, name: 'e' })).toBe('2b 3a 4c 9e');
  expect(await call(episodesApi.get, { params: a })).toMatchObject({ previousId: b.id, nextId: c.id });
});

test('a two-language subtitle file is previewed as plain text, then saved as two tracks', async ({
  server,
}) => {
  const { call } = await server.signIn({ role: 'editor' });
  const [params] = (await publishFilm(server, { seconds: 2 })).episodes;
  const tracks = async () => (await call(episodesApi.get, { params })).video.subtitleTracks;
  const query = { fileName: 'fog.smi' };
  const file = Buffer.from(`<SAMI><BODY>
    <SYNC Start=500><P Class=KRCC><i>안개</i>가 짙게 깔렸다<P Class=ENCC>Fog &amp; rain
    <SYNC Start=1500><P Class=KRCC>&nbsp;<P Class=ENCC>&nbsp;</BODY></SAMI>`);

  expect(await call(subtitlesApi.preview, { query, file })).toMatchObject([
    { language: 'ko', cueCount: 1, firstCues: [{ startSec: 0.5, text: '안개가 짙게 깔렸다' }] },
    { language: 'en', firstCues: [{ text: 'Fog & rain' }] },
  ]);
  expect(await outcomeOf(call(subtitlesApi.add, { params, query, file: Buffer.from('A list') }))).toBe(
    'subtitle_unreadable',
  );
  expect(await tracks()).toEqual([]);

  await call(subtitlesApi.add, { params, query, file });
  const [korean, english] = await tracks();
  await call(subtitlesApi.remove, { params: { id: params.id, trackId: korean.id } });
  expect(await tracks()).toEqual([english]);
});
