import { episodesApi } from '@movietv/domain/catalog/episodes-api';
import { button, expect, openAs, test } from '../support/browser-test';
import { field } from '../support/editor-screens';
import { publishFilm } from '../support/films';
import { insertTitle } from '../support/rows';
import { expectFramesToAdvance } from '../support/video';

const SECONDS = 40;

async function openEpisode(page, server) {
  const { id, episodes } = await publishFilm(server, { seconds: SECONDS, published: false });
  const editor = await server.signIn({ role: 'editor' });
  await openAs(page, editor, `/editor/titles/${id}`);
  await page.getByRole('button', { name: '1 · Part 1' }).click();
  await button(page, 'Play').click();
  await expectFramesToAdvance(page);
  await button(page, 'Pause').click();
  return () => editor.call(episodesApi.get, { params: { id: episodes[0].id } });
}

async function seekTo(page, second) {
  const timeline = page.getByRole('slider', { name: 'Timeline' });
  const { width } = await timeline.boundingBox();
  await timeline.click({ position: { x: (width * second) / SECONDS, y: 20 } });
  await expect(timeline).toHaveAttribute('aria-valuenow', String(second));
}

async function press(page, keys) {
  for (const key of keys.split(' ')) await page.keyboard.press(key);
}

test('moments, intro and credits are marked from the keyboard, and an overlap is pointed out', async ({
  page,
  server,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  const saved = await openEpisode(page, server);

  await seekTo(page, 2);
  await press(page, 'i ArrowRight ArrowRight b');
  await press(page, 'i l o n');
  await page.keyboard.type('Han Seo-jin\n');
  await expect(button(page, 'Han Seo-jin')).toBeVisible();
  await expect(field(page, 'Artist')).not.toBeFocused();
  await press(page, 'ArrowLeft i l 1');
  await expect(page.getByText('Overlaps 0:04 – 0:14')).toBeVisible();
  await press(page, 'l c');

  await expect.poll(saved).toMatchObject({
    intro: { startSec: 2, endSec: 4 },
    moments: [
      { artistName: 'Han Seo-jin', startSec: 4, endSec: 14 },
      { artistName: 'Han Seo-jin', startSec: 13, endSec: 23 },
    ],
    creditsStartSec: 33,
  });

  await button(page, 'Zoom in').click();
  const timeline = page.getByRole('slider', { name: 'Timeline' });
  await timeline.click();
  await expect(timeline).toHaveAttribute('aria-valuenow', '35');
});

test('on a phone a moment is added with a completed name, changed and deleted', async ({ page, server }) => {
  const other = await insertTitle(server);
  await server.db
    .insertInto('artistMoments')
    .values({ titleId: other.id, artistName: '한서진', startSec: 0, endSec: 5 })
    .execute();
  const saved = await openEpisode(page, server);

  await seekTo(page, 10);
  await button(page, 'Mark start').click();
  await seekTo(page, 20);
  await button(page, 'Mark end').click();
  await field(page, 'Artist').fill('서');
  await button(page, '한서진').click();
  await button(page, 'Add moment').click();

  await button(page, 'Delete episode').scrollIntoViewIfNeeded();
  await button(page, '한서진 0:10 – 0:20').click();
  await expect(page.locator('video')).toBeInViewport({ ratio: 0.9 });
  await seekTo(page, 30);
  await button(page, 'End 0:20').click();
  await button(page, 'Save moment').click();
  await expect.poll(saved).toMatchObject({ moments: [{ artistName: '한서진', startSec: 10, endSec: 30 }] });

  await button(page, 'Delete 한서진 · 0:10 – 0:30').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No artist moments yet')).toBeVisible();
});

test('a half-marked moment is not lost without a question, and a new name keeps a new number', async ({
  page,
  server,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  const { id, episodes } = await publishFilm(server, { episodes: 2 });
  const editor = await server.signIn({ role: 'editor' });
  await openAs(page, editor, `/editor/titles/${id}/episodes/${episodes[0].id}`);
  await button(page, 'Mark start').click();

  for (const exit of [button(page, 'Back'), page.getByRole('link', { name: 'Ads' })]) {
    await exit.click();
    await button(page.getByRole('dialog'), 'Cancel').click();
  }
  await expect(button(page, 'Start 0:00')).toBeVisible();

  await button(page, 'Next episode').click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('heading', { name: 'Harbor Lights · 2 · Part 2' })).toBeVisible();
  await expect(button(page, 'Mark start')).toBeVisible();

  await button(page, 'Rename or renumber').click();
  await field(page, 'Name').fill('Fog');
  await server.db.updateTable('episodes').set({ number: 5 }).where('id', '=', episodes[1].id).execute();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: '5 · Fog' })).toBeVisible();
});
