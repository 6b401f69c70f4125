import { adsApi } from '@movietv/domain/ads/api';
import { billingApi } from '@movietv/domain/billing/api';
import { episodesApi } from '@movietv/domain/catalog/episodes-api';
import { momentsApi } from '@movietv/domain/catalog/moments-api';
import { titlesApi } from '@movietv/domain/catalog/titles-api';
import { theirsOf } from '@movietv/domain/edits';
import { channelEditorApi } from '@movietv/domain/live/editor-api';
import { guideApi } from '@movietv/domain/live/guide-api';
import { expect } from 'vitest';
import { outcomeOf, test } from '../support/api-test';
import { uploadFile } from '../support/films';
import { guideOf, insertChannel } from '../support/live';
import { insertTitle } from '../support/rows';

const FORMS = {
  title: ({ call, title: params }) => ({
    save: (body) => call(titlesApi.save, { params, body }),
    read: async () => (await call(titlesApi.get, { params })).fields,
  }),
  episode: ({ call, episode: params }) => ({
    save: (body) => call(episodesApi.update, { params, body }),
    read: () => call(episodesApi.get, { params }),
  }),
  marks: ({ call, episode: params }) => ({
    save: (body) => call(episodesApi.mark, { params, body }),
    read: () => call(episodesApi.get, { params }),
  }),
  async moment({ call, episode }) {
    const params = await call(momentsApi.add, {
      params: episode,
      body: { artistName: 'Mina', startSec: 0, endSec: 9 },
    });
    return {
      save: (body) => call(momentsApi.update, { params, body }),
      read: async () => (await call(episodesApi.get, { params: episode })).moments[0],
    };
  },
  async channel({ call, server }) {
    const params = await insertChannel(server);
    return {
      save: (body) => call(channelEditorApi.update, { params, body }),
      read: async () => (await call(channelEditorApi.get, { params })).fields,
    };
  },
  async ad({ call, server, episode: { videoKey } }) {
    const ad = { name: 'Sale', videoKey, createdAt: server.clock.now() };
    const params = await server.db.insertInto('ads').values(ad).returning('id').executeTakeFirst();
    return {
      save: (body) => call(adsApi.update, { params, body }),
      read: async () => (await call(adsApi.list, { query: {} })).items[0],
    };
  },
  plan: ({ call }) => ({
    save: (body) => call(billingApi.savePlan, { body }),
    read: () => call(billingApi.plan),
  }),
};

async function setUp(server) {
  const editor = await server.signIn({ role: 'editor' });
  const title = await insertTitle(server);
  return { server, editor, call: editor.call, title, episode: title.episodes[0] };
}

test.for([
  ['title', { name: 'A' }, { name: 'B' }, { year: 1999 }],
  ['episode', { name: 'A' }, { name: 'B' }, { number: 7 }],
  [
    'marks',
    { intro: { startSec: 0, endSec: 5 } },
    { intro: { startSec: 0, endSec: 6 } },
    { creditsStartSec: 90 },
  ],
  ['moment', { endSec: 20 }, { endSec: 30 }, { artistName: 'Sora' }],
  ['channel', { chatRoom: 'A' }, { chatRoom: 'B' }, { isLive: false }],
  ['ad', { name: 'A' }, { name: 'B' }, { enabled: false }],
  ['plan', { price: 5000 }, { price: 6000 }, { name: 'Premium' }],
])(
  "%s: a save from an older copy keeps the other editor's change",
  async ([form, first, clashing, apart], { server }) => {
    const { save, read } = await FORMS[form](await setUp(server));
    const was = await read();
    await save({ ...was, ...first, was });

    await save({ ...was, ...apart, was });
    const theirs = await save({ ...was, ...clashing, was }).catch(theirsOf);
    expect(await read()).toMatchObject({ ...first, ...apart });

    await save({ ...theirs, ...clashing, was: theirs });
    expect(await read()).toMatchObject({ ...clashing, ...apart });
  },
);

test.for([
  ['episode', episodesApi.setVideo],
  ['title', titlesApi.setTrailer],
])(
  "%s: an upload replaces another editor's video only once that has been seen",
  async ([owner, endpoint], { server }) => {
    const { editor, call, [owner]: params } = await setUp(server);
    const upload = () => uploadFile(server, editor, import.meta.filename);
    const was = { key: params.videoKey };
    await call(endpoint, { params, body: { uploadId: await upload(), was } });

    const uploadId = await upload();
    const theirs = await call(endpoint, { params, body: { uploadId, was } }).catch(theirsOf);
    expect(theirs).toEqual({ key: expect.any(String) });
    expect(await outcomeOf(call(endpoint, { params, body: { uploadId, was: theirs } }))).toBe('ok');
  },
);

test("a guide replaces another editor's only once that has been seen", async ({ server }) => {
  const { call } = await server.signIn({ role: 'editor' });
  const [params, file] = [await insertChannel(server), guideOf(server, { One: ['News'] })];
  const upload = (query) => outcomeOf(call(guideApi.upload, { params, query, file }));
  await upload({ fileName: 'theirs.xml' });
  expect(await upload({ fileName: 'mine.xml' })).toBe('edit_conflict');
  expect(await upload({ fileName: 'mine.xml', replaces: 'theirs.xml' })).toBe('ok');
});
