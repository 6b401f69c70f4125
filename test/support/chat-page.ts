import { button, expect, openAs } from './browser-test';
import { expectGlimpse } from './glimpse';
import { signInWithPass } from './rows';

/** Opens a channel as a new viewer with a pass, and waits until its chat is connected. */
export async function openChat(page, server, channel, nickname) {
  const viewer = await signInWithPass(server, { nickname });
  await openAs(page, viewer, `/channel/${channel.id}`);
  const field = page.getByRole('textbox', { name: 'Message' });
  const log = page.getByRole('log');
  await expect(field).toBeEnabled();

  /** The messages that are rendered, oldest first. The list is inverted, so the page holds them newest first. */
  async function lines() {
    const text = (await log.allInnerTexts()).join();
    return text.replaceAll('  ', ': ').split('\n').filter(Boolean).reverse();
  }
  return {
    page,
    viewer,
    field,
    log,
    lines,
    expectLines: (expected) => expect.poll(lines).toEqual(expected),
    async send(text) {
      await field.fill(text);
      await button(page, 'Send').click();
    },
    async report(sender, reason) {
      await button(page, `Report what ${sender} said`).first().click();
      await page.getByRole('radio', { name: reason }).click();
      await expectGlimpse(page, /An editor will look at it/, () => button(page, 'Report').click());
    },
  };
}
