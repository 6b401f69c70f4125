import { accountApi } from '@movietv/domain/account/api';
import { chatApi } from '@movietv/domain/chat/api';
import { moderationApi } from '@movietv/domain/chat/moderation-api';
import { MAX_REPORTS_AN_HOUR } from '@movietv/domain/chat/rules';
import { DAY_SEC, HOUR_SEC } from '@movietv/domain/time';
import { expect } from 'vitest';
import { outcomeOf, test as base } from '../../../../../test/support/api-test';
import {
  insertMessages,
  insertRoom,
  joinRoom,
  judge,
  numbered,
  sayInTurn,
  textsOf,
} from '../../../../../test/support/chat';
import { signInWithPass } from '../../../../../test/support/rows';

const test = base.extend({
  room: async ({ server }, use) => use(await insertRoom(server)),
  viewer: async ({ server, room }, use) => use(await joinRoom(server, room)),
  async editor({ server }, use) {
    for (const table of ['reports', 'chatMutes', 'blockedWords']) await server.db.deleteFrom(table).execute();
    await use(await server.signIn({ role: 'editor' }));
  },
});

const report = (viewer, { id }, reason = 'abuse') =>
  viewer.call(chatApi.report, { params: { messageId: id }, body: { reason } });

async function all(editor, endpoint, cursor) {
  const { items, next } = await editor.call(endpoint, { query: { cursor } });
  return next ? [...items, ...(await all(editor, endpoint, next))] : items;
}

test('the queue groups reports by message, and shows what was said around it', async ({
  server,
  room,
  viewer,
  editor,
}) => {
  const [first] = await insertMessages(server, viewer, room, numbered(4));
  await insertMessages(server, viewer, await insertRoom(server), ['Another room']);
  const [fifth] = await insertMessages(server, viewer, room, numbered(5, 5));
  await report(viewer, fifth, 'spam');
  await report(viewer, fifth, 'other');
  await report(await signInWithPass(server), fifth, 'abuse');
  await report(await signInWithPass(server), fifth, 'spam');
  await report(viewer, first);

  const queue = await all(editor, moderationApi.queue);

  expect(queue.map(({ before, message, after }) => [textsOf(before), message.text, textsOf(after)])).toEqual([
    [numbered(3, 2), 'line 5', numbered(3, 6)],
    [[], 'line 1', numbered(3, 2)],
  ]);
  expect(queue[0]).toMatchObject({
    roomName: 'Sports One',
    reasons: [
      { reason: 'spam', count: 2 },
      { reason: 'abuse', count: 1 },
    ],
  });
  expect((await editor.call(accountApi.waitingWork)).moderation).toBe(2);
});

test('hiding tells the room on every process, and empties history and the queue', async ({
  server,
  room,
  viewer,
  editor,
}) => {
  const elsewhere = await joinRoom(await server.startSibling(), room);
  const { message } = await viewer.say('Rude');
  await report(elsewhere, message);

  await judge(editor, message, 'hide');
  await report(viewer, message);

  for (const client of [viewer, elsewhere]) {
    expect(await client.heard((event) => event.type === 'hide')).toEqual({
      type: 'hide',
      messageId: message.id,
    });
  }
  expect(await viewer.call(chatApi.history, { query: { room } })).toEqual([]);
  expect(await all(editor, moderationApi.queue)).toEqual([]);
  expect(await all(editor, moderationApi.mutes)).toEqual([]);
});

test('a dismissed message stays, and only a new reporter brings it back', async ({
  server,
  room,
  viewer,
  editor,
}) => {
  const { message } = await viewer.say('Harmless');
  await report(viewer, message);
  await judge(editor, message, 'dismiss');
  await report(viewer, message);

  expect(await viewer.call(chatApi.history, { query: { room } })).toEqual([message]);
  expect(await all(editor, moderationApi.queue)).toEqual([]);
  await report(await signInWithPass(server), message, 'spoiler');
  expect(await all(editor, moderationApi.queue)).toMatchObject([
    { reasons: [{ reason: 'spoiler', count: 1 }] },
  ]);
});

test('a time-out holds in every room until it runs out', async ({ server, viewer, editor }) => {
  await judge(editor, (await viewer.say('Rude')).message, 'timeOut', { seconds: 600 });
  const elsewhere = await joinRoom(server, await insertRoom(server), viewer);

  server.clock.advance(300);
  const { code, details } = await elsewhere.say('Let me speak');
  expect(code).toBe('chat_timed_out');
  expect(details.retryAfterSec).toBeCloseTo(300, -2);

  server.clock.advance(300);
  expect((await viewer.say('Sorry')).type).toBe('accepted');
  expect(await all(editor, moderationApi.mutes)).toEqual([]);
});

test('a ban replaces a time-out, is not shortened by another, and can be lifted', async ({
  server,
  viewer,
  editor,
}) => {
  const messages = await sayInTurn(server, viewer, ...numbered(3));
  await judge(editor, messages[0], 'timeOut', { seconds: 600 });
  const [timeOut] = await all(editor, moderationApi.mutes);
  await judge(editor, messages[1], 'ban');
  await judge(editor, messages[2], 'timeOut', { seconds: 600 });
  server.clock.advance(7 * DAY_SEC);

  expect((await viewer.say('Hello?')).code).toBe('chat_banned');
  expect(await all(editor, moderationApi.mutes)).toMatchObject([{ nickname: viewer.nickname, until: null }]);
  const lift = (was) =>
    outcomeOf(editor.call(moderationApi.liftMute, { params: { userId: viewer.id }, body: { was } }));
  expect(await lift(timeOut)).toBe('edit_conflict');
  expect((await viewer.say('Now?')).code).toBe('chat_banned');
  await lift({ until: null });
  expect((await viewer.say('Thanks')).type).toBe('accepted');
});

test('a blocked word is refused on every process until it is removed', async ({ server, room, editor }) => {
  const viewer = await joinRoom(await server.startSibling(), room);
  async function outcome() {
    server.clock.advance(2);
    const answer = await viewer.say('너 바 보야'.normalize('NFD'));
    return answer.code ?? answer.type;
  }
  expect(await outcome()).toBe('accepted');

  await editor.call(moderationApi.addWords, { body: { words: 'Idiot, IDIOT,\r\n\n바보 ,' } });
  const words = await all(editor, moderationApi.words);
  expect(words.map(({ word }) => word)).toEqual(['바보', 'Idiot']);
  await expect.poll(outcome).toBe('word_blocked');

  await editor.call(moderationApi.removeWord, { params: { id: words[0].id } });
  await expect.poll(outcome).toBe('accepted');
});

test.for(['fine, ***', ',', 'x'.repeat(51)])('the list "%s" is refused whole', async (words, { editor }) => {
  expect(await outcomeOf(editor.call(moderationApi.addWords, { body: { words } }))).toBe('word_unusable');
  expect(await all(editor, moderationApi.words)).toEqual([]);
});

test('the queue, the bans and the words come in pages that miss nothing', async ({
  server,
  room,
  viewer,
  editor,
}) => {
  const lines = numbered(32);
  for (const line of lines) {
    const [message] = await insertMessages(server, await server.signIn({ nickname: line }), room, [line]);
    await report(viewer, message);
  }
  const messages = (await all(editor, moderationApi.queue)).map((item) => item.message);
  await Promise.all(messages.map((message) => judge(editor, message, 'ban')));
  await editor.call(moderationApi.addWords, { body: { words: lines.join() } });

  expect(textsOf(messages)).toEqual(lines);
  expect((await all(editor, moderationApi.mutes)).map((mute) => mute.nickname).sort()).toEqual(
    lines.toSorted(),
  );
  expect((await all(editor, moderationApi.words)).map(({ word }) => word)).toEqual(lines.toReversed());
});

test('a message that is not there can be neither reported nor judged', async ({ viewer, editor }) => {
  expect(await outcomeOf(report(viewer, { id: '999999' }))).toBe('not_found');
  expect(await outcomeOf(judge(editor, { id: '999999' }, 'hide'))).toBe('not_found');
  expect(await outcomeOf(judge(editor, { id: '1e3' }, 'hide'))).toBe('invalid_input');
});

test('one viewer cannot bury the queue', async ({ server, room, viewer }) => {
  const messages = await insertMessages(server, viewer, room, numbered(MAX_REPORTS_AN_HOUR + 1));
  const outcomes = await Promise.all(messages.map((message) => outcomeOf(report(viewer, message))));
  expect(outcomes.filter((outcome) => outcome !== 'ok')).toEqual(['too_many_requests']);

  server.clock.advance(HOUR_SEC);
  expect(await outcomeOf(report(viewer, messages[outcomes.indexOf('too_many_requests')]))).toBe('ok');
});
