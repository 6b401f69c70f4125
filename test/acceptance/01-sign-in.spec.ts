import { button, expect, signInByCode, test } from '../support/browser-test';

test('a new viewer signs in, sets a nickname, finds Home empty and stays signed in', async ({
  page,
  server,
}) => {
  await page.goto('/');
  await signInByCode(page, server, '010-2345-6789');

  await expect(page.getByRole('heading', { name: 'Profile setup' })).toBeVisible();
  await page.getByLabel('Nickname').fill('소');
  await button(page, 'Save').click();
  await expect(page.getByText('Use at least 2 characters')).toBeVisible();
  await page.getByLabel('Nickname').fill('소라');
  await button(page, 'Save').click();

  await expect(page.getByText('Nothing to watch yet')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Nothing to watch yet')).toBeVisible();
});
