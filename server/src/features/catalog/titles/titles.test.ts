import { episodesApi } from '@movietv/domain/catalog/episodes-api';
import { titlesApi } from '@movietv/domain/catalog/titles-api';
import { videosApi } from '@movietv/domain/media/videos-api';
import { expect } from 'vitest';
import { outcomeOf, test } from '../../../../../test/support/api-test';
import { sampleVideo, uploadFile } from '../../../../../test/support/films';
import { insertTitle } from '../../../../../test/support/rows';
import { encodeNow } from '../../media/videos';
import { swapEpisodeVideo } from '../episodes/episode-video';
import { swapTrailer } from './trailer';

const film = { kind: 'movie', name: 'Night Ferry', year: 2026 };
const editorOf = (server) => server.signIn({ role: 'editor' });

test.for([
  [{ name: ' \u3164 ' }, 'name'],
  [{ year: 26 }, 'year'],
  [{ rating: 71 }, 'rating'],
  [{ isNewRelease: true }, 'price'],
  [{ isNewRelease: true, year: null }, 'year,price'],
  [{ isNewRelease: true, price: 9900.5 }, 'price'],
  [{ isNewRelease: true, price: 9900, kind: 'series' }, 'isNewRelease'],
])('%j is refused at %s', async ([fields, field], { server }) => {
  const { call } = await editorOf(server);
  const refusal = await call(titlesApi.create, { body: { ...film, ...fields } }).catch((error) => error);
  expect(Object.keys(refusal.details.fields).join()).toBe(field);
});

test('of editors who change the same field at once, one succeeds and the others are told', async ({
  server,
}) => {
  const { call } = await editorOf(server);
  const { id, fields: was } = await call(titlesApi.create, { body: film });
  const names = ['A', 'B', 'C', 'D'];

  const outcomes = await Promise.all(
    names.map((name) => outcomeOf(call(titlesApi.save, { params: { id }, body: { ...film, name, was } }))),
  );

  expect(outcomes.toSorted()).toEqual(['edit_conflict', 'edit_conflict', 'edit_conflict', 'ok']);
  expect((await call(titlesApi.get, { params: { id } })).fields.name).toBe(names[outcomes.indexOf('ok')]);
});

test('the list is searched as plain text, filtered, and paged without gaps', async ({ server }) => {
  const { call } = await editorOf(server);
  const createdAt = server.clock.now();
  for (let number = 0; number < 35; number++) {
    await insertTitle(server, { name: `옥상 정원 Live ${number}`, kind: 'series', episodes: 0, createdAt });
  }
  await insertTitle(server, { name: '100% 옥상 정원 Live' });
  const list = (query) => call(titlesApi.list, { query });

  const query = { q: '옥상정원 LIVE'.normalize('NFD'), kind: 'series' };
  const first = await list(query);
  const second = await list({ ...query, cursor: first.next });

  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(35);
  expect(second.next).toBeNull();
  expect((await list({ q: '%' })).items).toMatchObject([{ name: '100% 옥상 정원 Live', episodeCount: 1 }]);
});

test('a published title says why it is not visible, until its video is ready', async ({ server }) => {
  const editor = await editorOf(server);
  const { call } = editor;
  const { id } = await call(titlesApi.create, { body: { ...film, published: true } });
  const [episode] = await call(episodesApi.add, {
    params: { id },
    body: { episodes: [{ name: 'Night Ferry' }] },
  });
  const read = () => call(titlesApi.get, { params: { id } });
  async function upload(path) {
    const uploadId = await uploadFile(server, editor, path, 'film.mp4');
    await call(episodesApi.setVideo, { params: episode, body: { uploadId } });
    return (await read()).episodes[0].pendingVideo.key;
  }
  expect((await read()).standing).toBe('empty');

  const key = await upload(import.meta.filename);
  await encodeNow(server.services, key);
  expect((await read()).standing).toBe('failed');
  await call(videosApi.retry, { params: { key } });
  expect((await read()).standing).toBe('encoding');
  await call(episodesApi.dropPendingVideo, { params: { ...episode, key } });
  expect((await read()).standing).toBe('empty');

  await encodeNow(server.services, await upload(await sampleVideo({ seconds: 2 })));
  await server.runJob(swapEpisodeVideo, { episodeId: episode.id });
  expect(await read()).toMatchObject({ standing: 'visible' });
});

test('a trailer stays until its replacement is ready, and a failed one can be given up', async ({
  server,
}) => {
  const editor = await editorOf(server);
  const params = await insertTitle(server);
  const trailer = async () => (await editor.call(titlesApi.get, { params })).trailer;
  async function upload(path) {
    await editor.call(titlesApi.setTrailer, {
      params,
      body: { uploadId: await uploadFile(server, editor, path), was: { ...(await trailer()).video } },
    });
    await encodeNow(server.services, (await trailer()).pendingVideo.key);
    await server.runJob(swapTrailer, { titleId: params.id });
  }

  await upload(await sampleVideo({ seconds: 2 }));
  await upload(import.meta.filename);
  expect(await trailer()).toMatchObject({ video: { status: 'ready' }, pendingVideo: { status: 'failed' } });

  const { video, pendingVideo } = await trailer();
  const remove = ({ key }) => editor.call(titlesApi.removeTrailer, { params: { id: params.id, key } });
  await Promise.all([remove(pendingVideo), remove(pendingVideo)]);
  expect(await trailer()).toEqual({ video, pendingVideo: null });
  await remove(video);
  expect(await trailer()).toEqual({ video: null, pendingVideo: null });
});
