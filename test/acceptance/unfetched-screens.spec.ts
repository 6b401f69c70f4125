import { button, expect, openAs, test } from '../support/browser-test';
import { field } from '../support/editor-screens';
import { publishFilm } from '../support/films';
import { insertTitle, signInWithPass } from '../support/rows';
import { openTab } from '../support/tabs';
import { expectFramesToAdvance } from '../support/video';

const DEVICES_CODE = /\/devices-\w+\.js/;
const EPISODE_CODE = /\/\[episodeId\]-\w+\.js/;
const ENGINE_CODE = /\/hls-stream-\w+\.js/;
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

for (const [what, link, title] of [
  ['screen', 'Signed-in devices', 'Signed-in devices'],
  ['layout', 'Editor area', 'Titles'],
]) {
  test(`a ${what} whose code is out of reach says so, and opens by itself on reconnecting`, async ({
    page,
    context,
    server,
  }) => {
    await openAs(page, await server.signIn({ role: 'editor' }), '/profile');
    await button(page, link).waitFor();
    await context.setOffline(true);
    await button(page, link).click();
    await expect(heading(page, 'No connection')).toBeVisible();
    await button(page, 'Back').click();
    await button(page, link).click();
    await expect(heading(page, 'No connection')).toBeVisible();

    await context.setOffline(false);
    await expect(heading(page, title)).toBeVisible();
  });
}

for (const [what, code] of [
  ['screen', EPISODE_CODE],
  ['engine', ENGINE_CODE],
]) {
  test(`a film plays although a deploy took away the code of its ${what}`, async ({ page, server }) => {
    const { episodes } = await publishFilm(server, { seconds: 60 });
    const path = `/watch/${episodes[0].id}`;
    let loads = 0;
    page.on('request', (request) => request.url().endsWith(path) && loads++);
    await page.route(code, (route) => (loads === 1 ? route.fulfill({ status: 404 }) : route.continue()));
    await openAs(page, await signInWithPass(server), path);
    await expectFramesToAdvance(page);
    expect(loads).toBe(2);
  });
}

test('code that is still missing after a reload ends in Retry, not in a loop', async ({ page, server }) => {
  await page.route(DEVICES_CODE, (route) => route.fulfill({ status: 404 }));
  await openAs(page, await server.signIn(), '/profile');
  let reloads = 0;
  page.on('request', (request) => request.isNavigationRequest() && reloads++);
  await button(page, 'Signed-in devices').click();
  await expect(heading(page, 'This could not be loaded')).toBeVisible();
  expect(reloads).toBe(1);

  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(heading(page, 'Signed-in devices')).toBeVisible();
});

test('missing code reloads no page that holds an unsaved form', async ({ page, server }) => {
  const { id } = await insertTitle(server);
  await page.route(EPISODE_CODE, (route) => route.fulfill({ status: 404 }));
  await openAs(page, await server.signIn({ role: 'editor' }), `/editor/titles/${id}`);
  await field(page, 'Synopsis').fill('A hard winter.');

  await page.getByRole('button', { name: '1 · Part 1' }).click();
  await expect(heading(page, 'This could not be loaded')).toBeVisible();
  await button(page, 'Back').click();
  await expect(field(page, 'Synopsis')).toHaveValue('A hard winter.');
});

test('a player that was left reloads nothing when its code fails to arrive', async ({ page, server }) => {
  const { episodes } = await publishFilm(server);
  const held = new Promise((resolve) => page.route(ENGINE_CODE, resolve));
  await openAs(page, await signInWithPass(server));
  const answered = page.waitForRequest(new RegExp(episodes[0].videoKey));
  await button(page, 'Play').click();
  await answered;
  await button(page, 'Back').click();
  await openTab(page, 'Search');
  await page.getByRole('searchbox').fill('nowhere');

  await (await held).abort();
  await expect(page.locator('script[src*="hls-stream"]')).toHaveCount(0);
  await page.getByRole('searchbox').pressSequentially(' at all');
  await expect(page.getByText('No results for “nowhere at all”')).toBeVisible();
  expect(await page.evaluate(() => performance.getEntriesByType('navigation')[0].type)).toBe('navigate');
});
