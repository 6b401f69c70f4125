import { button, expect, openAs, signInByCode, test } from '../support/browser-test';
import { insertTitle, signInWithPass } from '../support/rows';
import { openTab } from '../support/tabs';

async function requestDeletion(page) {
  await button(page, 'Request data deletion').click();
  await expect(page.getByText('Your purchases will be lost')).toBeVisible();
  await button(page, 'Delete my data').click();
  await expect(page.getByLabel('Mobile number')).toBeVisible();
}

test('after an editor completes a deletion, the same number starts an empty profile', async ({
  page,
  server,
  newDevice,
}) => {
  const title = await insertTitle(server);
  const viewer = await signInWithPass(server, { nickname: '소라' });
  await server.db
    .insertInto('likes')
    .values({ userId: viewer.id, titleId: title.id, createdAt: new Date() })
    .execute();
  await openAs(page, viewer, '/my');
  await expect(page.getByText(title.name).filter({ visible: true })).toBeVisible();
  await button(page, 'Profile').click();
  await requestDeletion(page);

  const desk = await newDevice();
  await openAs(desk, await server.signIn({ role: 'editor' }), '/profile');
  await button(desk, 'Editor area').click();
  await desk.getByRole('link', { name: 'Deletions 1' }).click();
  await expect(desk.getByText('30 days left')).toBeVisible();
  await button(desk, 'Complete').click();
  await button(desk, 'Delete account').click();
  await expect(desk.getByText('No requests here')).toBeVisible();

  await signInByCode(page, server, viewer.phone);
  await expect(page.getByLabel('Nickname')).toHaveValue('');
  await page.getByLabel('Nickname').fill('새 출발');
  await button(page, 'Save').click();
  await openTab(page, 'My');
  await expect(page.getByText('Nothing liked yet')).toBeVisible();
});

test('signing in while a deletion is pending offers only to withdraw it or to sign out', async ({
  page,
  server,
}) => {
  const viewer = await server.signIn();
  await openAs(page, viewer, '/profile');
  await requestDeletion(page);

  await signInByCode(page, server, viewer.phone);
  await expect(page.getByText(/It will be gone by \d+\s\w+/)).toBeVisible();
  await expect(page.getByRole('button')).toHaveText(['Withdraw the request', 'Sign out']);
  await button(page, 'Withdraw the request').click();
  await expect(page.getByText('Nothing to watch yet')).toBeVisible();
});
