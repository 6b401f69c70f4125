import { storeImage } from '@movietv/server/features/media/images';
import { expect, openAs, test } from '../support/browser-test';
import { samplePhoto } from '../support/photos';
import { insertTitle } from '../support/rows';

test('a poster that cannot be fetched stays blurred, and arrives on reconnecting', async ({
  page,
  context,
  server,
}) => {
  await insertTitle(server, { posterKey: await storeImage(server.services, await samplePhoto()) });
  await page.route('**/images/**', (route) => route.abort());
  await openAs(page, await server.signIn());
  const poster = page.getByRole('region').locator('img');
  await expect(poster).toHaveAttribute('src', /^data:image\/png/);

  await context.setOffline(true);
  await expect(page.getByRole('alert')).toHaveText('You are offline');
  await page.unrouteAll();
  await context.setOffline(false);
  await expect(poster).toHaveJSProperty('naturalWidth', 160);
});
