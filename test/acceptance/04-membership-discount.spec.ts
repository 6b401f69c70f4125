import { NEW_RELEASE } from '../support/billing';
import { button, expect, openAs, test } from '../support/browser-test';
import { publishFilm } from '../support/films';
import { signInWithPass } from '../support/rows';
import { expectFramesToAdvance } from '../support/video';

test('a film at ₩10,000 costs ₩6,000 once a membership number is saved', async ({ page, server }) => {
  const film = await publishFilm(server, { seconds: 30, ...NEW_RELEASE });
  await openAs(page, await signInWithPass(server), `/title/${film.id}`);
  await button(page, 'Buy for ₩10,000').click();
  await expect(button(page, 'Pay ₩10,000')).toBeVisible();

  await page.getByRole('button', { name: 'Have a partner membership?' }).click();
  await page.getByLabel('Membership number').fill('0000 0000');
  await button(page, 'Save').click();
  await expect(page.getByText('The partner does not know this number')).toBeVisible();
  await page.getByLabel('Membership number').fill('1234-5678');
  await button(page, 'Save').click();
  await expect(button(page, 'Pay ₩6,000')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Buy for ₩6,000 ₩10,000').click();
  await button(page, 'Pay ₩6,000').click();
  await expectFramesToAdvance(page);
  expect(server.standIns.payments.ledger.list()).toMatchObject([{ amount: 6000, status: 'paid' }]);

  await page.goto('/membership');
  await button(page, 'Remove number').click();
  await button(page, 'Remove').click();
  await expect(page.getByLabel('Membership number')).toBeEmpty();
});

test('Back during a slow check of the number waits for it, and goes back only one screen', async ({
  page,
  server,
}) => {
  await openAs(page, await server.signIn(), '/my');
  await button(page, 'Profile').click();
  await page.getByRole('button', { name: 'Membership number' }).click();
  const held = new Promise((resolve) => page.route('**/api/**/membership', resolve));
  await page.getByRole('textbox').fill('1234-5678');
  await button(page, 'Save').click();
  const check = await held;

  await button(page, 'Back').click();
  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
  await check.continue();
  await expect(page.getByRole('button', { name: 'Membership number' })).toContainText('12345678');
});
