import { button, expect, openAs, test } from '../support/browser-test';
import { joinRoom, sayInTurn } from '../support/chat';
import { openChat } from '../support/chat-page';
import { LIVE_ENV, startLiveChannel } from '../support/live';
import { expectFramesToAdvance } from '../support/video';

test.use({ env: LIVE_ENV });

test('viewers report and block, and an editor moderates', async ({ page, newDevice, server }) => {
  const channel = await startLiveChannel(server);
  const desk = await newDevice({ viewport: { width: 1280, height: 800 } });
  const [sora, jun] = await Promise.all([
    openChat(page, server, channel, '소라'),
    openChat(await newDevice(), server, channel, 'Jun'),
  ]);
  await Promise.all([expectFramesToAdvance(sora.page), expectFramesToAdvance(jun.page)]);
  const junsTablet = await joinRoom(server, channel.chatRoom, jun.viewer);
  await sayInTurn(server, junsTablet, 'Corner again', 'Buy followers', 'The keeper is an idiot');
  const openTab = (name) => desk.getByRole('tab', { name }).click();

  await test.step('a reported message that the editor hides disappears for both viewers', async () => {
    await expect(sora.log).toContainText('idiot');
    await sora.report('Jun', 'Abuse or hate');

    await openAs(desk, await server.signIn({ role: 'editor' }), '/editor/moderation');
    await expect(desk.getByRole('link', { name: 'Moderation 1' })).toBeVisible();
    await expect(desk.getByRole('article')).toContainText(
      /Sports One.*Abuse or hate · 1.*Corner again.*idiot/,
    );
    await button(desk, 'Hide').click();

    await expect(desk.getByText('No reports waiting')).toBeVisible();
    for (const viewer of [sora, jun]) await viewer.expectLines(['Jun: Corner again', 'Jun: Buy followers']);
  });

  await test.step('a banned viewer is told why, and keeps the text until the ban is lifted', async () => {
    await sora.report('Jun', 'Spam or advertising');
    await button(desk, 'Ban').click();
    await button(desk.getByRole('dialog'), 'Ban').click();
    await jun.expectLines(['Jun: Corner again']);

    await jun.send('Sorry');
    await expect(jun.page.getByText('An editor has banned you from chat.')).toBeVisible();
    await openTab('Muted');
    await button(desk, 'Lift for Jun').click();
    await expect(desk.getByText('Nobody is timed out or banned')).toBeVisible();
    server.clock.advance(2);
    await button(jun.page, 'Send').click();
    await sora.expectLines(['Jun: Corner again', 'Jun: Sorry']);
  });

  await test.step('a message with a blocked word stays in the field with the reason', async () => {
    await openTab('Blocked words');
    await button(desk, 'Add').click();
    await desk.getByRole('textbox').fill('idiot, 바보');
    await button(desk, 'Save').click();
    await expect(button(desk, 'Remove “바보”')).toBeVisible();

    await sora.send('너 바 보야');
    await expect(page.getByText('This has a word that is not allowed here.')).toBeVisible();
    await expect(sora.field).toHaveValue('너 바 보야');
  });

  await test.step('a block is for the blocker alone, outlasts a reload and can be undone', async () => {
    await sora.send('Enough');
    await button(page, 'Report what Jun said').last().click();
    await page.getByRole('button', { name: 'Block Jun' }).click();
    await sora.expectLines(['소라: Enough']);
    await page.reload();
    await sora.expectLines(['소라: Enough']);

    const everything = ['Jun: Corner again', 'Jun: Sorry', '소라: Enough'];
    await jun.expectLines(everything);
    await button(page, 'Blocked viewers').click();
    await button(page, 'Unblock Jun').click();
    await button(page, 'Close').click();
    await sora.expectLines(everything);
  });
});

test('a list of words that is being typed is not lost without a question', async ({ page, server }) => {
  await openAs(page, await server.signIn({ role: 'editor' }), '/editor/moderation');
  await page.getByRole('tab', { name: 'Blocked words' }).click();
  await button(page, 'Add').click();
  await page.getByLabel('Words or phrases to block').fill('spoiler, 도배');

  await button(page, 'Close').click();
  await button(page, 'Cancel').click();
  await button(page, 'Save').click();

  await button(page, 'Remove “spoiler”').click();
  await button(page, 'Remove').click();
  await expect(button(page, 'Remove “spoiler”')).toBeHidden();
  await expect(button(page, 'Remove “도배”')).toBeVisible();
});
