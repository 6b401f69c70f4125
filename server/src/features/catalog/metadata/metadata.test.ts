import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { metadataApi } from '@movietv/domain/catalog/metadata-api';
import { imageUrl } from '@movietv/domain/media/image-address';
import sharp from 'sharp';
import { expect, onTestFinished } from 'vitest';
import { outcomeOf, ownServer, test } from '../../../../../test/support/api-test';

async function lookupOn(server) {
  const { call } = await server.signIn({ role: 'editor' });
  return {
    find: (q) => call(metadataApi.lookUp, { query: { q } }),
    posterOf: (externalId) => call(metadataApi.draftPoster, { params: { externalId } }),
  };
}

test.for(['Harbor Lights', ' harbor  LIGHTS ', 'TT0000001', 'title/tt0000001/?ref=x'])(
  '%s finds Harbor Lights first',
  async (typed, { server }) => {
    const [first] = await (await lookupOn(server)).find(typed);
    expect(first).toMatchObject({ externalId: 'tt0000001', name: 'Harbor Lights', year: 2021, rating: 7.1 });
  },
);

test("the format's habits are understood", async ({ server }) => {
  const { find } = await lookupOn(server);
  expect(await find('salt road')).toMatchObject([{ year: 2019, kind: 'series' }]);
  expect(await find('paper moon')).toMatchObject([{ year: 2024, kind: 'series' }]);
  expect(await find('low orbit')).toMatchObject([{ kind: 'movie' }]);
  expect(await find('tt0000001')).toMatchObject([{ kind: null }]);
  expect(await find('field guide')).toMatchObject([{ year: null, rating: null, hasPoster: false }]);
  expect(await find('snowline')).toMatchObject([{ synopsis: null }]);
  expect(await find("cartographer's")).toHaveLength(1);
  expect(await find('not found')).toEqual([]);
  expect(await find('?')).toEqual([]);
});

test('a bundled poster is stored like an uploaded one', async ({ server }) => {
  const { posterKey } = await (await lookupOn(server)).posterOf('tt0000001');
  expect((await fetch(server.origin + imageUrl(posterKey))).headers.get('content-type')).toBe('image/webp');
});

test("an operator's records take posters from a listed host only, and survive one that is gone", async () => {
  const picture = await sharp({ create: { width: 20, height: 30, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const host = createServer(({ url }, response) =>
    response.writeHead(url === '/tt1' ? 200 : 404).end(picture),
  );
  await once(host.listen(0, '127.0.0.1'), 'listening');
  const folder = await mkdtemp(join(tmpdir(), 'movietv-metadata-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  onTestFinished(() => void host.close());
  const record = (imdbID, Response) => ({
    Title: 'Fog',
    imdbID,
    Response,
    Poster: `http://127.0.0.1:${host.address().port}/${imdbID}`,
  });
  const METADATA_FILE = join(folder, 'titles.json');
  await writeFile(
    METADATA_FILE,
    `\ufeff${JSON.stringify([record('tt1', 'True'), record('tt2'), record('tt3', 'False')])}`,
  );

  const listed = await lookupOn(await ownServer({ env: { METADATA_FILE, PRIVATE_HOSTS: '127.0.0.1' } }));
  expect(await listed.find('fog')).toMatchObject([{ externalId: 'tt1' }, { externalId: 'tt2' }]);
  expect(await outcomeOf(listed.posterOf('tt1'))).toBe('ok');
  expect(await outcomeOf(listed.posterOf('tt2'))).toBe('poster_unavailable');

  const unlisted = await lookupOn(await ownServer({ env: { METADATA_FILE } }));
  expect(await outcomeOf(unlisted.posterOf('tt1'))).toBe('poster_unavailable');
});
