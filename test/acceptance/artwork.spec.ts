import { titlesApi } from '@movietv/domain/catalog/titles-api';
import { storeImage } from '@movietv/server/features/media/images';
import { button, expect, openAs, test } from '../support/browser-test';
import { dragFinger } from '../support/drag-finger';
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

test('stills turn with a swipe and with the arrows', async ({ page, server }) => {
  const [params, editor] = [await insertTitle(server), await server.signIn({ role: 'editor' })];
  for (const file of Array(3).fill(await samplePhoto()))
    await editor.call(titlesApi.addStill, { params, file });
  await openAs(page, editor, `/title/${params.id}`);
  await button(page, 'Still 2 of 3').click();
  const viewer = page.getByRole('dialog');
  await expect(viewer.locator('img')).toHaveCount(3);
  await expect(viewer.locator('img').nth(1)).toBeInViewport({ ratio: 1 });

  const lift = await dragFinger(
    page,
    [370, 300, 200, 100, 20].map((x) => ({ x, y: 400 })),
  );
  await lift();
  await expect(viewer).toHaveText('Still 3 of 3');
  await expect(viewer.locator('img').last()).toBeInViewport({ ratio: 1 });
  await button(viewer, 'Next').click();
  await expect(viewer).toHaveText('Still 1 of 3');
});
