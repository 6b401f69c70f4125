import { button, expect, test } from '../support/browser-test';
import { insertMessages, joinRoom, judge, numbered, sayInTurn } from '../support/chat';
import { openChat } from '../support/chat-page';
import { expectGlimpse } from '../support/glimpse';
import { insertChannel, LIVE_ENV, startLiveChannel } from '../support/live';
import { signInWithPass } from '../support/rows';
import { expectFramesToAdvance } from '../support/video';

test.use({ env: LIVE_ENV });

test('a message reaches the other viewer within 2 s, and 201 characters are refused', async ({
  page,
  newDevice,
  server,
}) => {
  const channel = await startLiveChannel(server);
  const [sora, jun] = await Promise.all([
    openChat(page, server, channel, '소라'),
    openChat(await newDevice(), server, channel, 'Jun'),
  ]);
  await Promise.all([expectFramesToAdvance(sora.page), expectFramesToAdvance(jun.page)]);

  // Both times are taken in the pages, so the test's own delays do not count.
  await page.evaluate(() => addEventListener('click', () => (globalThis.sentAt = Date.now()), true));
  const shownAt = await expectGlimpse(jun.page, /방금 골 미쳤다 ⚽/, () => sora.send('방금 골 미쳤다 ⚽'));
  expect(shownAt - (await page.evaluate(() => globalThis.sentAt))).toBeLessThan(2000);
  await expect(sora.field).toHaveValue('');
  await expect(page.getByText('2 watching')).toBeVisible();

  const longest = `${'가'.repeat(199)}👨‍👩‍👧‍👦`;
  await jun.send(`${longest}!`);
  await expect(jun.page.getByText('A message can have up to 200 characters.')).toBeVisible();
  await expect(jun.page.getByText('201/200')).toBeVisible();
  await expect(jun.field).toHaveValue(`${longest}!`);

  await jun.send(longest);
  await sora.expectLines(['소라: 방금 골 미쳤다 ⚽', `Jun: ${longest}`]);
  await expectFramesToAdvance(jun.page);
});

test('Enter in the middle of a syllable sends once, empties the field and starts the wait', async ({
  page,
  server,
}) => {
  const sora = await openChat(page, server, await insertChannel(server), '소라');
  const keyboard = await page.context().newCDPSession(page);
  const compose = (text) =>
    keyboard.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
  await page.clock.setFixedTime(Date.now());

  await sora.field.fill('이겼');
  await compose('다');
  await page.keyboard.press('Enter');
  await expect(sora.field).toHaveValue('');
  await expect(sora.field).toBeFocused();

  await page.keyboard.insertText('만');
  await expect(button(page, 'Send in 2 s')).toBeDisabled();
  server.clock.advance(2);
  await page.clock.setFixedTime(Date.now() + 2000);
  await expect(button(page, 'Send')).toBeEnabled();

  // On macOS, the input method then commits the syllable and passes the same Enter on again.
  await compose('세');
  await Promise.all([
    page.keyboard.down('Enter'),
    keyboard.send('Input.insertText', { text: '세' }),
    page.keyboard.press('Enter'),
  ]);
  await expect(sora.field).toHaveValue('');
  await sora.expectLines(['소라: 이겼다', '소라: 만세']);
  await expect(page.getByRole('region', { name: 'Chat' }).getByRole('alert')).toHaveCount(0);
});

for (const where of ['the same server process', 'another server process']) {
  test(`a viewer on ${where} who was cut off catches up on messages and hides`, async ({
    newDevice,
    server,
  }) => {
    const channel = await insertChannel(server);
    const { origin } = where.startsWith('another') ? await server.startSibling() : server;
    const { page, field, expectLines } = await openChat(
      await newDevice({ baseURL: origin }),
      server,
      channel,
      '소라',
    );
    const jun = await joinRoom(server, channel.chatRoom, await signInWithPass(server, { nickname: 'Jun' }));
    const [rude] = await sayInTurn(server, jun, 'Rude', 'Fine');
    await expectLines(['Jun: Rude', 'Jun: Fine']);

    await page.context().setOffline(true);
    await expect(page.getByText('Reconnecting to chat…')).toBeVisible();
    await expect(field).toBeDisabled();
    await sayInTurn(server, jun, 'One', 'Two', 'Three');
    await judge(await server.signIn({ role: 'editor' }), rude, 'hide');
    await expectLines(['Jun: Rude', 'Jun: Fine']);
    await page.context().setOffline(false);

    const caughtUp = ['Jun: Fine', 'Jun: One', 'Jun: Two', 'Jun: Three'];
    await expectLines(caughtUp);
    await expect(field).toBeEnabled();
    await page.reload();
    await expectLines(caughtUp);
  });
}

test('the list holds still while the viewer is scrolled back', async ({ page, server }) => {
  const channel = await insertChannel(server);
  const jun = await joinRoom(server, channel.chatRoom);
  await insertMessages(server, jun, channel.chatRoom, numbered(120));
  const sora = await openChat(page, server, channel, '소라');
  const line = (number) => sora.log.getByText(new RegExp(`line ${number}$`));
  await expect(line(120)).toBeInViewport();

  await sora.log.hover();
  await page.mouse.wheel(0, -440);
  await expect(button(page, 'Latest messages')).toBeVisible();
  const place = await line(105).boundingBox();
  await sayInTurn(server, jun, ...numbered(200, 121));

  await expect(button(page, 'New messages')).toBeVisible();
  expect(await line(105).boundingBox()).toEqual(place);
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    expect(await sora.lines()).toContain(`${jun.nickname}: line 21`);
  }).toPass();
  await expect(line(20)).toHaveCount(0);

  await button(page, 'New messages').click();
  await expect(line(320)).toBeInViewport();
});
