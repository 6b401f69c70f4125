import { button, expect, openAs, test } from '../support/browser-test';
import { chooseFiles, field, videoRow } from '../support/editor-screens';
import { madeByFfmpeg, sampleVideo } from '../support/films';

test('an editor publishes a movie with one episode, and a viewer finds it in its Home row', async ({
  page,
  server,
  newDevice,
}) => {
  const poster = await madeByFfmpeg('-f lavfi -i testsrc2=size=200x300 -frames:v 1', 'jpg');
  await openAs(page, await server.signIn({ role: 'editor' }), '/editor');
  await expect(page.getByText('No titles yet')).toBeVisible();

  await button(page, 'New title').click();
  await field(page, 'Name').fill('Night Ferry');
  await button(page, 'Save').click();
  await expect(page.getByText('Fill this in')).toBeVisible();
  await field(page, 'Year').fill('2026');
  await chooseFiles(button(page, 'Choose a poster'), poster);
  await expect(button(page, 'Choose a poster').locator('img').first()).toBeVisible();
  await page.getByRole('switch', { name: 'Publish' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('because it has no video')).toBeVisible();

  await chooseFiles(button(page, 'Choose videos and subtitles'), await sampleVideo());
  await expect(videoRow(page, '1 · Night Ferry')).toContainText('Ready', { timeout: 60_000 });
  await expect(page.getByText('Published').filter({ visible: true })).toBeVisible();

  const viewer = await newDevice();
  await openAs(viewer, await server.signIn());
  await expect(
    viewer.getByRole('region', { name: 'New films' }).getByRole('button', { name: 'Night Ferry' }),
  ).toBeVisible();
});
