import { adsApi } from '@movietv/domain/ads/api';
import { NEW_RELEASE } from '../support/billing';
import { button, expect, openAs, test } from '../support/browser-test';
import { publishFilm, sampleVideo, uploadFile } from '../support/films';
import { expectFramesToAdvance, pressControl, recordFrames } from '../support/video';

const AD_SEC = 3;
const FILM_SEC = 30;

test.beforeEach(async ({ server }) => {
  const editor = await server.signIn({ role: 'editor' });
  const uploadId = await uploadFile(server, editor, await sampleVideo({ seconds: AD_SEC }));
  await editor.call(adsApi.create, { body: { name: 'Barley tea', uploadId } });
  await expect
    .poll(() => editor.call(adsApi.list, { query: {} }))
    .toMatchObject({ items: [{ video: { status: 'ready' } }] });
});

/** Opens a title, and gives a function that lists the lengths of the videos that have shown frames, in order. */
async function openTitle(page, server, fields = {}) {
  const title = await publishFilm(server, { seconds: FILM_SEC, ...fields });
  const frames = await recordFrames(page);
  await openAs(page, await server.signIn(), `/title/${title.id}`);
  return async () => [...new Set((await frames()).map(({ duration }) => Math.round(duration)))];
}

test('Play leads to the pass, and checkout on to the film with no ad', async ({ page, server }) => {
  const shown = await openTitle(page, server);
  await button(page, 'Play').click();
  await expect(page.getByRole('heading', { name: 'MovieTV Pass' })).toBeVisible();
  expect(await shown()).toEqual([]);

  await button(page, 'Subscribe for ₩9,900 a month').click();
  await expectFramesToAdvance(page);
  expect(await shown()).toEqual([FILM_SEC]);

  await pressControl(page, 'Back');
  await expect(page).toHaveURL(/\/title\//);
});

test('a buyer without a pass sees the ad, and then the film', async ({ page, server }) => {
  const shown = await openTitle(page, server, NEW_RELEASE);
  await button(page, 'Buy for ₩10,000').click();
  await button(page, 'Pay ₩10,000').click();

  await expectFramesToAdvance(page);
  await expect.poll(shown).toEqual([AD_SEC, FILM_SEC]);
});
