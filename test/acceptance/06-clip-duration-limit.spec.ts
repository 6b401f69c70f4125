import { clipsApi } from '@movietv/domain/clips/api';
import { button, expect, openAs, test } from '../support/browser-test';
import { publishFilm } from '../support/films';
import { expectGlimpse } from '../support/glimpse';
import { insertTitle, signInWithPass } from '../support/rows';
import { expectFramesToAdvance, pressControl, seekToShare, videoOf, videoState } from '../support/video';

const handle = (page, mark) => page.getByRole('slider', { name: `${mark} of the clip` });
const secondOf = async (page, mark) => Number(await handle(page, mark).getAttribute('aria-valuenow'));

/** Gives the second of the start mark. */
async function openClipMode(page, server) {
  const film = await publishFilm(server, { seconds: 60, rate: 6, sound: false });
  await openAs(page, await signInWithPass(server), `/watch/${film.episodes[0].id}`);
  await expectFramesToAdvance(page);
  await pressControl(page, 'Clip');
  // The handles touch until the strip has been measured.
  await expect(async () => {
    const [start, end] = [await handle(page, 'Start').boundingBox(), await handle(page, 'End').boundingBox()];
    expect(end.x).toBeGreaterThan(start.x + start.width + 1);
  }).toPass();
  return secondOf(page, 'Start');
}

async function dragEndTo(page, second) {
  const [start, end] = [await handle(page, 'Start').boundingBox(), await handle(page, 'End').boundingBox()];
  const endSec = await secondOf(page, 'End');
  const pointsASecond = (end.x - start.x - start.width) / (endSec - (await secondOf(page, 'Start')));
  const [x, y] = [end.x + end.width / 2, end.y + end.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + (second - endSec) * pointsASecond, y, { steps: 3 });
  await page.mouse.up();
  await expect(handle(page, 'End')).toHaveAttribute('aria-valuenow', String(second));
}

test('marks 2 s apart are refused, and a clip of 20 s is saved, played, renamed and deleted', async ({
  page,
  server,
}) => {
  const startSec = await openClipMode(page, server);
  await page.getByLabel('Clip name').fill('앵콜 무대');

  await dragEndTo(page, startSec + 2);
  await button(page, 'Save').click();
  await expect(page.getByText('A clip must be at least 3 seconds long.')).toBeVisible();

  await dragEndTo(page, startSec + 20);
  await expectGlimpse(page, /Saved to My Clips/, () => button(page, 'Save').click());
  await expectFramesToAdvance(page);

  await page.goto('/my');
  await page.getByRole('tab', { name: 'My Clips' }).click();
  await expect(page.getByText('1 of 200')).toBeVisible();
  await page.getByText('0:20 · Harbor Lights').click();
  expect(await expectFramesToAdvance(page)).toBeGreaterThanOrEqual(startSec);
  await seekToShare(page, 0.95);
  await expect(button(page, 'Play again')).toBeVisible();
  expect(Math.abs((await videoState(page)).currentTime - (startSec + 20))).toBeLessThan(1);
  await button(page, 'Watch in full').click();
  await expect(page).toHaveURL(/\/watch\//);
  await page.goBack();

  await button(page, 'Options for 앵콜 무대').click();
  await button(page, 'Rename').click();
  await page.getByLabel('Name', { exact: true }).fill('Encore');
  await button(page, 'Save').click();
  await button(page, 'Options for Encore').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('This clip will be deleted for good.')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(page.getByText('No clips yet')).toBeVisible();
});

test('marks are set by button, a preview plays only them, and closing asks about a typed name', async ({
  page,
  server,
}) => {
  const startSec = (await openClipMode(page, server)) + 10;
  await page.getByRole('button', { name: /Forward/ }).click();
  await button(page, 'Set start').click();
  await expect(handle(page, 'Start')).toHaveAttribute('aria-valuenow', String(startSec));
  await page.getByRole('button', { name: /Forward/ }).click();
  await button(page, 'Set end').click();
  await expect(handle(page, 'End')).toHaveAttribute('aria-valuenow', String(startSec + 10));

  await dragEndTo(page, startSec + 3);
  const preview = await videoOf(page).evaluateHandle((video) => ({
    stopped: new Promise((resolve) => video.addEventListener('pause', () => resolve())),
  }));
  await button(page, 'Preview').click();
  await preview.evaluate(({ stopped }) => stopped);
  await expect(button(page, 'Play')).toBeVisible();
  expect(Math.abs((await videoState(page)).currentTime - (startSec + 3))).toBeLessThan(1);

  await page.getByLabel('Clip name').fill('Encore');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  expect(await expectFramesToAdvance(page)).toBeLessThan(startSec);
});

test('a clip that needs the pass says so, and leads to it', async ({ page, server }) => {
  const [viewer, { episodes }] = [await signInWithPass(server), await insertTitle(server)];
  await viewer.call(clipsApi.create, {
    body: { episodeId: episodes[0].id, name: 'Encore', startSec: 0, endSec: 9 },
  });
  await server.db.deleteFrom('entitlements').execute();

  await openAs(page, viewer, '/my?tab=clips');
  await page.getByText('Needs the pass to play').click();

  await expect(page).toHaveURL(/\/pass\?next=/);
});
