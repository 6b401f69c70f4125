import { button, expect, openAs, test } from '../support/browser-test';
import { chooseFiles, named } from '../support/editor-screens';
import { sampleVideo } from '../support/films';
import { expectFramesToAdvance } from '../support/video';

const videoFile = async (name, seconds) =>
  named(name, { path: await sampleVideo({ seconds, rate: 2, sound: false }) });

test('an editor uploads ads, is told of one over 30 s, and switches, previews, renames and deletes them', async ({
  page,
  server,
}) => {
  const ad = (name) => page.getByRole('group', { name, exact: true });
  await openAs(page, await server.signIn({ role: 'editor' }), '/editor/ads');
  await expect(page.getByText('No ads yet')).toBeVisible();

  await chooseFiles(button(page, 'Choose videos of up to 30 s'), [
    await videoFile('봄 세일.mp4', 20),
    await videoFile('Long cut.mp4', 31),
  ]);
  await expect(ad('봄 세일')).toContainText('0 plays', { timeout: 60_000 });
  await expect(ad('Long cut')).toContainText('lasts 31 seconds, and the limit is 30');

  await server.db.updateTable('ads').set({ plays: 12_345 }).execute();
  await ad('봄 세일').getByRole('switch').click();
  await expect(ad('봄 세일').getByRole('switch')).not.toBeChecked();
  await expect(ad('봄 세일')).toContainText('12,345 plays');

  await ad('봄 세일').getByRole('button').click();
  await button(page, 'Preview').click();
  await expectFramesToAdvance(page);
  await button(page, 'Close').last().click();

  await ad('봄 세일').getByRole('button').click();
  await button(page, 'Rename').click();
  await page.getByLabel('Name', { exact: true }).fill('Spring sale');
  await button(page, 'Save').click();
  await expect(ad('Spring sale')).toBeVisible();

  await button(page, 'Options for Long cut').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('its play count will be deleted')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(ad('Long cut')).toBeHidden();
});
