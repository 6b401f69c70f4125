import { button, expect, openAs, signInByCode, test } from '../support/browser-test';
import { insertTitle } from '../support/rows';
import { card } from '../support/tabs';

test('likes made in two tabs without the server outlast both, and each tab shows the other’s', async ({
  page,
  context,
  server,
}) => {
  const [first, second] = [await insertTitle(server), await insertTitle(server, { name: 'Noon Train' })];
  await context.route('**/like', (route) => route.abort());
  await openAs(page, await server.signIn(), '/my');
  await expect(page.getByText('Nothing liked yet')).toBeVisible();
  const tabs = [await context.newPage(), await context.newPage()];
  for (const [index, title] of [first, second].entries()) {
    await tabs[index].goto(`/title/${title.id}`);
    await button(tabs[index], 'Like').waitFor();
  }

  for (const tab of tabs) await button(tab, 'Like').click();
  await expect(card(page, /Harbor|Noon/)).toHaveCount(2);
  for (const tab of [...tabs, page]) await tab.goto('about:blank');

  await context.unrouteAll();
  await page.goto('/my');
  await expect.poll(() => server.db.selectFrom('likes').selectAll().execute()).toHaveLength(2);
});

test('signing out in one tab ends the other, which then follows the next account', async ({
  page,
  context,
  server,
}) => {
  await openAs(page, await server.signIn({ nickname: '소라' }), '/my');
  await expect(page.getByText('소라')).toBeVisible();
  const other = await context.newPage();
  await other.goto('/profile');

  await button(other, 'Sign out').click();
  await expect(page.getByLabel('Mobile number')).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual(['service']);

  await signInByCode(other, server, (await server.signIn()).phone);
  await expect(page.getByText('Nothing to watch yet')).toBeVisible();
});

test('a search that is forgotten in one tab is gone from the other', async ({ page, context, server }) => {
  await openAs(page, await server.signIn(), '/search');
  await page.getByRole('searchbox').fill('ferry');
  await page.getByRole('searchbox').press('Enter');
  await page.getByRole('searchbox').clear();
  await expect(button(page, 'ferry')).toBeVisible();

  const other = await context.newPage();
  await other.goto('/search');
  await button(other, 'Clear all').click();
  await expect(button(page, 'ferry')).toBeHidden();
});
