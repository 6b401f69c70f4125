import { storeImage } from '@movietv/server/features/media/images';
import sharp from 'sharp';
import { button, expect, openAs, signInByCode, test } from '../support/browser-test';
import { disconnect, goOffline } from '../support/outage';
import { appIsKept } from '../support/service-worker';
import { insertTitle } from '../support/rows';
import { card, openTab } from '../support/tabs';

const likesOn = (server) => server.db.selectFrom('likes').select(['userId', 'titleId']).execute();

/** Home has a Like button too, and a click that has found it would go on waiting for it once it is covered. */
async function openCard(page, name) {
  await card(page, name).click();
  await expect(button(page, 'Share')).toBeVisible();
}

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('a like made offline is in Liked at once, and persists after reconnecting', async ({
    page,
    context,
    server,
  }) => {
    const picture = sharp({ create: { width: 200, height: 300, channels: 3, background: 'teal' } });
    const film = await insertTitle(server, {
      posterKey: await storeImage(server.services, await picture.png().toBuffer()),
    });
    const viewer = await server.signIn();
    await openAs(page, viewer);
    const poster = card(page, 'Harbor Lights').locator('img[src$=".webp"]');
    await expect(poster).toHaveJSProperty('naturalWidth', 160);
    await appIsKept(page);

    const reconnect = await goOffline(context, server);
    await expect(page.getByRole('alert')).toHaveText('You are offline');
    await openCard(page, 'Harbor Lights');
    await button(page, 'Like').click();
    await button(page, 'Back').click();
    await openTab(page, 'My');
    await expect(page.getByRole('tab', { name: 'Liked' })).toBeVisible();
    await expect(poster).toHaveJSProperty('naturalWidth', 160);

    await page.goto('/');
    await expect(page.getByRole('alert')).toHaveText('You are offline');
    await expect(button(page, 'Liked')).toBeVisible();
    await expect(poster).toHaveJSProperty('naturalWidth', 160);
    expect(await likesOn(server)).toEqual([]);

    await reconnect();
    await expect.poll(() => likesOn(server)).toEqual([{ userId: viewer.id, titleId: film.id }]);
    await page.reload();
    await expect(card(page, 'Harbor Lights')).toBeVisible();
  });
});

test('like, unlike, like, restart and reconnect gives one like, behind one for a deleted title', async ({
  page,
  server,
}) => {
  const deleted = await insertTitle(server, { name: 'Red Ridge', rating: 9 });
  const film = await insertTitle(server);
  const viewer = await server.signIn();
  await openAs(page, viewer);
  await expect(page.getByRole('heading', { name: 'Red Ridge' })).toBeVisible();

  await disconnect(page);
  await button(page, 'Like').click();
  await openCard(page, 'Harbor Lights');
  for (const name of ['Like', 'Liked', 'Like']) await button(page, name).click();
  await server.db.deleteFrom('titles').where('id', '=', deleted.id).execute();

  await page.goto('/');
  await expect(page.getByRole('alert')).toHaveText('You are offline');
  await expect(page.getByRole('heading', { name: 'New films' })).toBeVisible();
  await openTab(page, 'My');
  await expect(card(page, /Harbor Lights|Red Ridge/)).toHaveText([/Harbor Lights/, /Red Ridge/]);

  await page.unrouteAll();
  await expect(card(page, 'Red Ridge')).toBeHidden();
  await expect(card(page, 'Harbor Lights')).toBeVisible();
  await expect.poll(() => likesOn(server)).toEqual([{ userId: viewer.id, titleId: film.id }]);
});

test('another account that signs in on the device gets none of the waiting likes', async ({
  page,
  server,
}) => {
  await insertTitle(server);
  const first = await server.signIn();
  await openAs(page, first);
  await page.route('**/like', (route) => route.abort());
  await button(page, 'Like').click();
  await openTab(page, 'My');
  await button(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await expect(page.getByLabel('Mobile number')).toBeVisible();

  await page.unrouteAll();
  await server.signIn({ phone: '+821023456789' });
  await signInByCode(page, server, '010-2345-6789');
  await expect(button(page, 'Like')).toBeVisible();
  await openTab(page, 'My');
  await expect(page.getByText('Nothing liked yet')).toBeVisible();
  expect(await likesOn(server)).toEqual([]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(first.id);
});
