import { authApi } from '@movietv/domain/auth/api';
import { button, expect, openAs, test } from '../support/browser-test';
import { chooseFiles } from '../support/editor-screens';
import { disconnect } from '../support/outage';
import { samplePhoto } from '../support/photos';
import { insertTitle } from '../support/rows';
import { openTab } from '../support/tabs';

test.use({ env: { HELP_LINE: '02-0000-0000' } });

test('a viewer changes their nickname, photo and language, and finds the help line', async ({
  page,
  server,
}) => {
  await openAs(page, await server.signIn(), '/profile');
  await page.getByRole('button', { name: 'Change nickname' }).click();
  await page.getByRole('textbox', { name: 'Nickname' }).fill('등대지기');
  await button(page, 'Close').click();
  await expect(page.getByText('What you typed has not been saved.')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Save').click();
  await expect(button(page, '등대지기, Change nickname')).toBeVisible();

  const buffer = await samplePhoto();
  await button(page, 'Change photo').click();
  await chooseFiles(button(page, 'Choose from gallery'), { name: 'me.jpg', mimeType: 'image/jpeg', buffer });
  const photo = button(page, 'Change photo').locator('img[src*="/images/"]');
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);

  await page.route('**/api/me', () => {});
  await button(page, 'Back').click();
  await openTab(page, 'My');
  await button(page, 'Profile').click();
  await expect(photo).toBeVisible();

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: '한국어' }).click();
  await expect(button(page, '로그아웃')).toBeVisible();
  await page.reload();
  await button(page, '고객센터 전화하기').click();
  await expect(page.getByText('02-0000-0000')).toBeVisible();
});

test('signing out another device ends its sign-in, and signing out here leaves nothing behind', async ({
  page,
  server,
}) => {
  await insertTitle(server);
  const viewer = await server.signIn();
  const tablet = await server.signIn({ phone: viewer.phone });
  await openAs(page, viewer, '/devices');
  const signOuts = page.getByRole('button', { name: 'Sign out' });
  await expect(signOuts).toHaveCount(2);
  await signOuts.last().click();
  await expect(signOuts).toHaveCount(1);
  await expect(tablet.call(authApi.me)).rejects.toThrow('sign_in_required');

  await page.goto('/');
  await button(page, 'Like').click();
  await openTab(page, 'My');
  await button(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await expect(page.getByLabel('Mobile number')).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual(['service']);
  await expect.poll(() => viewer.call(authApi.me).catch((error) => error.code)).toBe('sign_in_required');
});

test('signing out offline asks before losing a like, keeps no token, and reaches the server later', async ({
  page,
  server,
}) => {
  await insertTitle(server);
  const viewer = await server.signIn();
  const tablet = await server.signIn({ phone: viewer.phone });
  await openAs(page, viewer);
  await expect(button(page, 'Like')).toBeVisible();
  await disconnect(page);
  await button(page, 'Like').click();
  await expect(page.getByRole('alert')).toHaveText('You are offline');
  await openTab(page, 'My');
  await button(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await button(page, 'Sign out anyway').click();

  const keysKept = () => page.evaluate(() => Object.keys(localStorage).sort());
  await expect.poll(keysKept).toEqual(['service', 'sign-out']);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(viewer.token);

  await page.unrouteAll();
  await expect.poll(keysKept).toEqual(['service']);
  await expect(viewer.call(authApi.me)).rejects.toThrow('sign_in_required');
  expect(await tablet.call(authApi.me)).toMatchObject({ id: viewer.id });
});
