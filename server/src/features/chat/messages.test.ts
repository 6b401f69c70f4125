import { chatApi } from '@movietv/domain/chat/api';
import { DAY_SEC } from '@movietv/domain/time';
import { expect } from 'vitest';
import { test } from '../../../../test/support/api-test';
import {
  insertMessages,
  insertRoom,
  joinRoom,
  judge,
  numbered,
  sayInTurn,
  textsOf,
} from '../../../../test/support/chat';
import { signInWithPass } from '../../../../test/support/rows';
import { pruneChat } from './prune';

const history = (viewer, room) => viewer.call(chatApi.history, { query: { room } });

test('a message reaches its own room only, and is in history by then', async ({ server }) => {
  const room = await insertRoom(server);
  const [sender, reader] = [await joinRoom(server, room), await joinRoom(server, room)];
  const outsider = await joinRoom(server, await insertRoom(server));

  void sender.say('  방금 골 미쳤다 ⚽ '.normalize('NFD'));
  const { messages } = await reader.heardText('방금 골 미쳤다 ⚽');
  expect(await history(reader, room)).toEqual(messages);

  await outsider.say('Quiet here');
  await outsider.heardText('Quiet here');
  expect(textsOf(outsider.events.flatMap((event) => event.messages ?? []))).toEqual(['Quiet here']);
});

test('the sender and the time come from the sign-in and the clock', async ({ server }) => {
  const room = await insertRoom(server);
  const [liar, other] = [await joinRoom(server, room), await joinRoom(server, room)];
  const before = server.clock.now();

  await liar.say('It was not me', {
    userId: other.id,
    nickname: other.nickname,
    sentAt: '2001-01-01T00:00:00Z',
  });

  const [message] = (await other.heardText('It was not me')).messages;
  expect(message).toMatchObject({ userId: liar.id, nickname: liar.nickname });
  expect(Date.parse(message.sentAt)).toBeGreaterThanOrEqual(+before);
  expect(Date.parse(message.sentAt)).toBeLessThanOrEqual(+server.clock.now());
});

const KISS = '👩🏻‍❤️‍💋‍👨🏼';

test.for([
  ['199 syllables and a family', `${'가'.repeat(199)}👨‍👩‍👧‍👦`, 'accepted'],
  ['one character more', `${'가'.repeat(199)}👨‍👩‍👧‍👦!`, 'message_length'],
  ['200 of the longest emoji', KISS.repeat(200), 'accepted'],
  ['200 piles of marks', `각${'\u0301'.repeat(18)}`.repeat(200), 'message_length'],
  ['only blanks', ' \u3164\u200b ', 'message_length'],
  ['quotes, markup and a NUL', `'); <b>"\\\0`, 'accepted'],
])('the length rule: %s', async ([, text, outcome], { server }) => {
  const viewer = await signInWithPass(server, { nickname: KISS.repeat(12) });
  const answer = await (await joinRoom(server, await insertRoom(server), viewer)).say(text);
  expect(answer.code ?? answer.type).toBe(outcome);
});

test('an account gets one message in 2 s, across devices, rooms and processes', async ({ server }) => {
  const phone = await joinRoom(server, await insertRoom(server));
  const sibling = await server.startSibling();
  const tablet = await joinRoom(
    sibling,
    await insertRoom(server),
    await sibling.signIn({ phone: phone.phone }),
  );
  server.clock.stop();
  const start = +server.clock.now();

  const answers = await Promise.all([phone, tablet, phone, tablet].map((device) => device.say('Goal!')));
  server.clock.set(start + 1999);
  const early = await tablet.say('Again');
  server.clock.set(start + 2000);
  const inTime = await tablet.say('Again');

  expect(answers.flatMap(({ code }) => code ?? [])).toEqual(Array(3).fill('message_too_soon'));
  expect(early).toMatchObject({ code: 'message_too_soon', details: { retryAfterSec: 1 } });
  expect(inTime.type).toBe('accepted');
});

test('a message that is sent again under its key is stored once, and takes no second turn', async ({
  server,
}) => {
  const room = await insertRoom(server);
  const [sender, other] = [await joinRoom(server, room), await joinRoom(server, room)];
  const returned = await joinRoom(server, room, sender);

  const [first, second] = await Promise.all([sender, returned].map((each) => each.say('Once', { key: 'k' })));
  server.clock.advance(60);
  const third = await returned.say('Once', { key: 'k' });
  await returned.say('Next');
  await other.say('Same key, other viewer', { key: 'k' });

  expect([second, third]).toEqual([first, first]);
  expect(textsOf(await history(sender, room))).toEqual(['Once', 'Next', 'Same key, other viewer']);
});

test('a message carries the nickname that its sender has at that moment', async ({ server }) => {
  const sender = await joinRoom(server, await insertRoom(server));
  await server.signIn({ phone: sender.phone, nickname: '민트초코' });
  expect(await sayInTurn(server, sender, 'Hi')).toMatchObject([{ nickname: '민트초코' }]);
});

test("pruning spares recent messages, a room's last 100 and whatever has an open report", async ({
  server,
}) => {
  const [busy, quiet, recent] = [
    await insertRoom(server),
    await insertRoom(server),
    await insertRoom(server),
  ];
  const editor = await server.signIn({ role: 'editor' });
  const old = await insertMessages(server, editor, busy, numbered(105));
  await insertMessages(server, editor, quiet, numbered(3));
  for (const { id } of old.slice(0, 2)) {
    await editor.call(chatApi.report, { params: { messageId: id }, body: { reason: 'spam' } });
  }
  await judge(editor, old[1], 'dismiss');
  await judge(editor, old[104], 'hide');
  server.clock.advance(31 * DAY_SEC);
  await insertMessages(server, editor, recent, numbered(105));

  await server.runJob(pruneChat);

  const kept = async (room) =>
    textsOf(
      await server.db
        .selectFrom('chatMessages')
        .where('room', '=', room)
        .select('text')
        .orderBy('id')
        .execute(),
    );
  expect(await kept(busy)).toEqual(['line 1', ...numbered(101, 5)]);
  expect(await kept(quiet)).toHaveLength(3);
  expect(await kept(recent)).toHaveLength(105);
});
