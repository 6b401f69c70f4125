import { libraryApi } from '@movietv/domain/library/api';
import { PAGE_SIZE } from '@movietv/domain/values';
import { button, expect, openAs, signInByCode, test } from '../support/browser-test';
import { dragFinger } from '../support/drag-finger';
import { expectGlimpse } from '../support/glimpse';
import { insertPurchase, insertTitle, signInWithPass } from '../support/rows';
import { card, openTab } from '../support/tabs';
import { watch } from '../support/viewing';

async function pullDown(page) {
  const lift = await dragFinger(
    page,
    [120, 160, 220, 300].map((y) => ({ x: 200, y })),
  );
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await lift();
}

test('Home refreshes on a pull and lets a card be removed, which My still lists', async ({
  page,
  server,
}) => {
  const series = await insertTitle(server, { kind: 'series', episodes: 3 });
  const viewer = await signInWithPass(server);
  await watch(viewer, series.episodes[2], 1200);
  await openAs(page, viewer);
  const row = page.getByRole('region', { name: 'Continue watching' });
  await expect(card(row, 'Harbor Lights')).toContainText('E3 · 30 min left');

  await insertPurchase(server, viewer, await insertTitle(server, { name: 'Noon Train' }));
  await pullDown(page);
  await expect(card(page, 'Noon Train')).toContainText('Owned');

  await button(row, 'Options for Harbor Lights').click();
  await card(page, 'Remove from Continue watching').click();
  await expect(row).toBeHidden();

  await openTab(page, 'My');
  await openTab(page, 'Purchased');
  await expect(card(page, 'Noon Train')).toContainText('Bought on');
  await openTab(page, 'Watched');
  await expect(card(page, 'Harbor Lights').getByRole('progressbar')).toHaveAttribute('aria-valuenow', '40');
  await card(page, 'Harbor Lights').click();
  await expect(button(page, 'Resume E3')).toBeVisible();
});

test('See all sorts, filters, and loads more as it is scrolled', async ({ page, server }) => {
  await Promise.all(
    Array.from({ length: 40 }, (_, index) => insertTitle(server, { name: `Film ${index + 10}` })),
  );
  await insertTitle(server, { name: 'A new release', isNewRelease: true, price: 10_000 });
  await openAs(page, await server.signIn());
  await button(page, 'See all: New films').click();
  await page.getByRole('radio', { name: 'A to Z' }).click();
  await expect(card(page, 'A new release')).toContainText('₩10,000');

  await page.getByRole('switch', { name: 'In your pass' }).click();
  await expect(card(page, 'Film 10')).toBeInViewport();
  await expect(card(page, 'A new release')).toBeHidden();
  await card(page, 'Film 10').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(card(page, 'Film 49')).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('a shared link opens a series of 1,000 episodes after sign-in, at the place reached', async ({
  page,
  context,
  server,
}) => {
  const series = await insertTitle(server, { kind: 'series' });
  const rest = Array.from({ length: 999 }, (_, index) => index + 2).map((number) => ({
    ...series.episodes[0],
    id: undefined,
    number,
    name: `Part ${number}`,
  }));
  const episodes = await server.db.insertInto('episodes').values(rest).returningAll().execute();
  const viewer = await server.signIn({ phone: '+821023456789' });
  await watch(
    viewer,
    episodes.find(({ number }) => number === 612),
    60,
  );

  await page.goto(`/title/${series.id}`);
  await signInByCode(page, server, '010-2345-6789');
  await expect(button(page, 'Resume E612')).toBeVisible();
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(() => delete Navigator.prototype.share);
  await expectGlimpse(page, /Link copied/, () => button(page, 'Share').click());
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${server.origin}/title/${series.id}`,
  );

  await button(page, 'E601–625').click();
  await page.getByRole('radio', { name: 'E976–1000' }).click();
  await card(page, 'Part 1000').click();
  await page.waitForURL(
    (url) => url.pathname === '/pass' && url.searchParams.get('next') === `/watch/${episodes.at(-1).id}`,
  );
});

test('a kept list whose end is in sight is brought up to date before it grows', async ({ page, server }) => {
  const viewer = await server.signIn();
  async function like(name) {
    const { id: titleId } = await insertTitle(server, { name });
    await viewer.call(libraryApi.setLike, { params: { titleId }, body: { liked: true } });
  }
  await like('Oldest');
  for (let number = 0; number < PAGE_SIZE; number++) await like(`Film ${number}`);
  await page.setViewportSize({ width: 1600, height: 1600 });
  await openAs(page, viewer, '/my');
  await expect(card(page, 'Oldest')).toBeVisible();

  await like('Liked elsewhere');
  await page.route(/liked\??$/, async (firstPage) => {
    await card(page, 'Film 0').waitFor();
    await firstPage.continue();
  });
  await page.reload();

  await expect(card(page, 'Liked elsewhere')).toBeVisible();
  await expect(card(page, 'Oldest')).toBeVisible();
});

test('a double tap opens a title once', async ({ page, server }) => {
  await insertTitle(server);
  await insertTitle(server, { name: 'Noon Train' });
  await openAs(page, await server.signIn());
  const tapTwice = (control) => control.evaluate((element) => [element.click(), element.click()]);
  await tapTwice(card(page, 'Harbor Lights'));
  await expect(button(page, 'Share')).toBeVisible();
  await tapTwice(card(page, 'Noon Train'));
  await expect(page.getByRole('heading', { name: 'Noon Train' })).toBeVisible();

  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Harbor Lights' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'New films' })).toBeVisible();
});
