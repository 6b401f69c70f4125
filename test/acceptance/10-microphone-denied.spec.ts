import { button, expect, openAs, test } from '../support/browser-test';
import { insertTitle } from '../support/rows';

test('with the microphone denied, its button is hidden and text search still works', async ({
  page,
  context,
  server,
}) => {
  await insertTitle(server, { name: '겨울 등대' });
  // Granting a list of permissions denies all the others.
  await context.grantPermissions([]);
  await openAs(page, await server.signIn(), '/search');

  await expect(page.getByText('allow the microphone')).toBeVisible();
  await expect(button(page, 'Search by voice')).toBeHidden();
  await page.getByRole('searchbox').fill('ㄱㅇㄷㄷ');
  await page.getByRole('button', { name: '겨울 등대' }).click();
  await expect(page).toHaveURL(/\/title\//);
});
