import { deletionApi } from '@movietv/domain/account/deletion-api';
import { episodesApi } from '@movietv/domain/catalog/episodes-api';
import { MAX_EPISODES } from '@movietv/domain/catalog/limits';
import { chatApi } from '@movietv/domain/chat/api';
import { moderationApi } from '@movietv/domain/chat/moderation-api';
import { expect } from 'vitest';
import { outcomeOf, test as base } from '../support/api-test';
import { insertMessages, insertRoom, judge } from '../support/chat';
import { insertTitle, signInWithPass } from '../support/rows';

const test = base.extend({
  editor: async ({ server }, use) => use(await signInWithPass(server, { role: 'editor' })),
  find: ({ editor }, use) =>
    use(async (endpoint, q) => (await editor.call(endpoint, { query: { q } })).items),
});

test('reports are found by their text or writer, and muted viewers by nickname', async ({
  server,
  editor,
  find,
}) => {
  const room = await insertRoom(server);
  const [spam] = await insertMessages(server, await server.signIn({ nickname: '민트' }), room, [
    '100% FREE coins',
  ]);
  const [rude] = await insertMessages(server, await server.signIn({ nickname: 'Harbor' }), room, ['바보야']);
  for (const { id } of [spam, rude])
    await editor.call(chatApi.report, { params: { messageId: id }, body: { reason: 'spam' } });

  expect(await find(moderationApi.queue, '% free')).toMatchObject([{ message: { nickname: '민트' } }]);
  expect(await find(moderationApi.queue, 'harb')).toMatchObject([{ message: { text: '바보야' } }]);
  for (const message of [spam, rude]) await judge(editor, message, 'ban');
  expect(await find(moderationApi.mutes, '민트'.normalize('NFD'))).toMatchObject([{ nickname: '민트' }]);
});

test('a blocked word is found by a part of it', async ({ editor, find }) => {
  await editor.call(moderationApi.addWords, { body: { words: 'Online casino, 바보' } });
  expect(await find(moderationApi.words, 'CASINO')).toMatchObject([{ word: 'Online casino' }]);
});

test("a deletion request is found by nickname, or by a number's last four digits alone", async ({
  server,
  find,
}) => {
  for (const [nickname, phone] of [
    ['소라', '+821023456789'],
    [null, '+821067892345'],
  ]) {
    await (await server.signIn({ nickname, phone })).call(deletionApi.request);
  }
  for (const typed of ['소라', '6789', '010-2345-6789', '+82 10 2345 ６７８９']) {
    expect(await find(deletionApi.list, typed)).toMatchObject([{ phoneEnding: '6789' }]);
  }
  expect(await find(deletionApi.list, '')).toHaveLength(2);
  expect(await find(deletionApi.list, '4567')).toEqual([]);
});

test('episodes past the limit of a title are refused', async ({ server, editor }) => {
  const params = await insertTitle(server, { episodes: 0 });
  const rows = Array.from({ length: MAX_EPISODES - 1 }, (_, index) => ({
    titleId: params.id,
    number: index + 1,
    name: 'A',
  }));
  await server.db.insertInto('episodes').values(rows).execute();
  const add = (...episodes) => outcomeOf(editor.call(episodesApi.add, { params, body: { episodes } }));
  expect([await add({ name: 'B' }, { name: 'C' }), await add({ name: 'B' })]).toEqual(['title_full', 'ok']);
});
