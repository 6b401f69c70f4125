import { gzipSync } from 'node:zlib';
import { drawArt } from '../../dev/demo/artwork';
import { button, expect, openAs, test } from '../support/browser-test';
import { chooseFiles, named } from '../support/editor-screens';
import { guideOf, LIVE_ENV, startFeed } from '../support/live';
import { expectFramesToAdvance } from '../support/video';

test.use({ env: LIVE_ENV, viewport: { width: 1280, height: 800 } });

test('an editor creates a channel, gives it a picture and a guide, previews it and deletes it', async ({
  page,
  server,
}) => {
  const { streamUrl } = await startFeed(server);
  await openAs(page, await server.signIn({ role: 'editor' }), '/editor/channels');
  await button(page, 'New channel').click();
  await page.getByLabel('Name').fill('Stage 24');
  await page.getByLabel('Feed address').fill(streamUrl.replace('127.0.0.1', 'localhost'));
  await button(page, 'Save').click();
  await expect(page.getByText('That address leads to a private network.')).toBeVisible();
  await page.getByLabel('Feed address').fill(streamUrl);
  // Both taps come before the next render, as on a slow phone.
  await button(page, 'Save').evaluate((save) => [save.click(), save.click()]);
  await expect(page.getByRole('status').filter({ hasText: 'Healthy' })).toContainText('90p · 180p');
  expect(await server.db.selectFrom('channels').select('name').execute()).toEqual([{ name: 'Stage 24' }]);

  const picture = await drawArt({ scene: 'stage', palette: 'neon', seed: 'test' }, 320, 180);
  await chooseFiles(button(page, 'Choose a picture'), await named('stage.jpg', picture));
  await expect(button(page, 'Choose a picture').locator('img[src*="/images/"]')).toBeVisible();

  const guide = guideOf(server, { 'Sports One': ['Cup final'], 'STAGE24 HD': ['Countdown', 'Encore'] });
  await chooseFiles(button(page, 'Or drop an XMLTV file here'), await named('epg.xml.gz', gzipSync(guide)));
  await expect(page.getByRole('dialog').getByRole('button')).toHaveText(['', 'STAGE24 HD', 'Sports One']);
  await button(page, 'STAGE24 HD').click();
  await expect(page.getByText('Encore')).toBeVisible();

  await button(page, 'Preview').click();
  await expectFramesToAdvance(page);

  await page.getByLabel('Name').fill('Stage 25');
  await server.db.updateTable('channels').set({ name: 'Stage One', isLive: false }).execute();
  await button(page, 'Save').click();
  await expect(page.getByText('Name, as the other editor saved it: Stage One')).toBeVisible();
  await expect(page.getByRole('switch')).not.toBeChecked();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Stage 25' })).toBeVisible();

  await page.getByLabel('Guide address').fill('https://');
  await page.getByRole('link', { name: 'Channels' }).click();
  await button(page, 'Discard').click();
  await page.getByLabel('Search channels').fill('news');
  await expect(page.getByText('Nothing matches “news”')).toBeVisible();
  await page.getByLabel('Search channels').fill('STAGE25');
  await page.getByRole('button', { name: 'Stage 25' }).click();

  await button(page, 'Remove the picture').click();
  await expect(button(page, 'Choose a picture').locator('img')).toHaveCount(0);
  await button(page, 'Delete channel').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No channels yet')).toBeVisible();
});
