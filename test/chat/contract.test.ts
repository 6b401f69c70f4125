import { MESSAGE_WAIT_SEC } from '@movietv/domain/chat/rules';
import { describe, expect } from 'vitest';
import { outcomeOf, test as base } from '../support/api-test';
import { numbered } from '../support/chat';
import { memoryWorld, socketWorld } from './worlds';

let sibling;

describe.each([
  ['in memory', memoryWorld],
  ['on one server', socketWorld],
  [
    'on two server processes',
    async (server) => socketWorld(server, (sibling ??= await server.startSibling())),
  ],
])('chat %s', (_, createWorld) => {
  const test = base.extend({
    world: async ({ server }, use) => use(await createWorld(server)),
    sora: async ({ world }, use) => use(await world.enter('소라')),
    jun: async ({ world }, use) => use(await world.enter('Jun')),
  });

  async function sendAll(world, viewer, texts) {
    for (const text of texts) {
      world.clock.advance(MESSAGE_WAIT_SEC);
      await viewer.send(text);
    }
  }

  test('a message reaches both viewers once, cleaned and under its sender', async ({ sora, jun }) => {
    await sora.send('  이겼다!\n'.normalize('NFD'));
    expect(sora.texts()).toEqual(['이겼다!']);
    await jun.send('What a game');

    for (const viewer of [sora, jun]) {
      expect((await viewer.until((state) => state.messages.length > 1)).messages).toMatchObject([
        { userId: sora.user.id, nickname: '소라', text: '이겼다!' },
        { userId: jun.user.id, nickname: 'Jun', text: 'What a game' },
      ]);
    }
  });

  test('a message is 1 to 200 characters, and a refused one takes no turn', async ({ sora }) => {
    const longest = `${'가'.repeat(199)}👨‍👩‍👧‍👦`;
    expect(await outcomeOf(sora.send(' '))).toBe('message_length');
    expect(await outcomeOf(sora.send(`${longest}가`))).toBe('message_length');
    expect(await outcomeOf(sora.send(longest))).toBe('ok');
  });

  test('of two messages at once, one must wait 2 s', async ({ world, sora }) => {
    world.clock.stop();
    const outcomes = await Promise.all([outcomeOf(sora.send('Goal')), outcomeOf(sora.send('Goal'))]);
    expect(outcomes.sort()).toEqual(['message_too_soon', 'ok']);
    await sendAll(world, sora, ['Again']);
    expect(sora.texts()).toEqual(['Goal', 'Again']);
  });

  test('everyone holds the last 100 messages, a late joiner too', async ({ world, sora }) => {
    await sendAll(world, sora, numbered(102));
    expect(sora.texts()).toEqual(numbered(100, 3));
    expect((await world.enter('Late')).texts()).toEqual(numbered(100, 3));
  });

  test('a hidden message goes for everyone', async ({ world, sora, jun }) => {
    await sendAll(world, sora, ['Rude', 'Fine']);
    const [rude] = (await jun.until((state) => state.messages.length === 2)).messages;

    await world.hide(rude);

    for (const viewer of [sora, jun]) {
      await viewer.until((state) => state.hiddenIds.includes(rude.id));
      expect(viewer.texts()).toEqual(['Fine']);
    }
  });

  test('a viewer who was cut off cannot send, then catches up on messages and hides', async ({
    world,
    sora,
    jun,
  }) => {
    await sendAll(world, sora, ['Rude', 'Fine']);
    const [rude] = (await jun.until((state) => state.messages.length === 2)).messages;

    jun.online.setState(false);
    await jun.reaches('reconnecting');
    expect(await outcomeOf(jun.send('Anyone there?'))).toBe('unreachable');
    await sendAll(world, sora, numbered(3));
    await world.hide(rude);
    expect(jun.texts()).toEqual(['Rude', 'Fine']);

    jun.online.setState(true);
    await jun.reaches('connected');
    expect(jun.texts()).toEqual(['Fine', ...numbered(3)]);
  });

  test('a viewer who leaves is no longer counted, and hears no more', async ({ sora, jun }) => {
    await sora.until((state) => state.viewers === 2);
    jun.leave();
    await sora.send('Bye');
    await sora.until((state) => state.viewers === 1);
    expect(jun.texts()).toEqual([]);
  });
});
