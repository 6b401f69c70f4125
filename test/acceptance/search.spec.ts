import { button, expect, openAs, test } from '../support/browser-test';
import { insertTitle } from '../support/rows';

test('search narrows by kind, remembers, and never shows a slow earlier answer', async ({ page, server }) => {
  await insertTitle(server, { name: '겨울 등대' });
  await insertTitle(server, { name: '등대지기의 여름', kind: 'series' });
  await insertTitle(server, { name: 'Noon Train' });
  await openAs(page, await server.signIn(), '/search');
  const field = page.getByRole('searchbox');
  const results = page.getByRole('button', { name: 'In the pass' });
  await expect(button(page, 'Search by voice')).toBeVisible();

  const held = new Promise((resolve) => page.route('**/api/search?q=noon', resolve));
  await field.fill('noon');
  const slow = await held;
  await field.fill('ㄷㄷ');
  await expect(results).toHaveCount(2);
  await slow.continue();
  await page.getByRole('radio', { name: 'Series' }).click();
  await expect(results).toHaveText([/등대지기의 여름/]);

  await page.getByRole('radio', { name: 'Sports' }).click();
  await expect(page.getByText('No results for “ㄷㄷ”')).toBeVisible();
  await field.press('Enter');
  await page.reload();
  await button(page, 'ㄷㄷ').click();
  await expect(results).toHaveCount(2);
});

test('a result opens on its card before the server answers, even on a device with no room left', async ({
  page,
  server,
}) => {
  const film = await insertTitle(server);
  await openAs(page, await server.signIn(), '/search');
  await page.getByRole('searchbox').fill('harbor');
  await page.route(`**/api/**/${film.id}`, () => {});
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });

  await page.getByRole('button', { name: film.name }).click();

  await expect(page.getByRole('heading', { name: film.name })).toBeVisible();
});
