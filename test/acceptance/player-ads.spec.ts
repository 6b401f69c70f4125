import { button, expect, openAs, test } from '../support/browser-test';
import { publishFilm } from '../support/films';
import { insertPass } from '../support/rows';
import { expectFramesToAdvance, pressControl, recordFrames, seekToShare } from '../support/video';
import { savedProgress } from '../support/watching';

const AD_SEC = 4;
const TRAILER_SEC = 30;

test('a trailer leads to its film, and follows an ad unless that is broken or the viewer holds a pass', async ({
  page,
  server,
}) => {
  const { db, clock } = server;
  const title = await publishFilm(server, { seconds: TRAILER_SEC });
  await db.updateTable('titles').set({ trailerKey: title.episodes[0].videoKey }).execute();
  const [{ videoKey }] = (await publishFilm(server, { seconds: AD_SEC, published: false })).episodes;
  await db.insertInto('ads').values({ name: 'Ad', videoKey, createdAt: clock.now() }).execute();
  const viewer = await server.signIn();
  const frames = await recordFrames(page);
  await openAs(page, viewer, `/title/${title.id}`);

  /** The lengths of the videos that were shown, up to the trailer. */
  async function openTrailer(duringAd = async () => {}) {
    const before = (await frames()).length;
    await button(page, 'Trailer').click();
    await duringAd();
    await expect(page.getByRole('slider')).toBeVisible();
    await expectFramesToAdvance(page);
    await pressControl(page, 'Back');
    await expect(page.locator('video')).toHaveCount(0);
    return [...new Set((await frames()).slice(before).map(({ duration }) => Math.round(duration)))];
  }

  const withoutPass = await openTrailer(async () => {
    const withoutTimeline = page.locator('body', { hasNot: page.getByRole('slider') });
    await withoutTimeline
      .getByRole('timer')
      .filter({ hasText: /^Ad · 0:0\d$/ })
      .waitFor();
  });
  expect(withoutPass).toEqual([AD_SEC, TRAILER_SEC]);
  await expect(page.locator('link[rel="preload"]')).toHaveCount(0);

  await page.route(`**/${videoKey}/*.m4s`, (route) => route.fulfill({ status: 404 }));
  expect(await openTrailer()).toEqual([TRAILER_SEC]);
  await page.unrouteAll();

  await insertPass(server, viewer);
  expect(await openTrailer()).toEqual([TRAILER_SEC]);
  expect(Number((await db.selectFrom('ads').select('plays').executeTakeFirst()).plays)).toBe(1);
  expect(await savedProgress(server)).toEqual([]);

  await button(page, 'Trailer').click();
  await expectFramesToAdvance(page);
  await seekToShare(page, 0.97);
  await expect(button(page, 'Play again')).toBeVisible();
  await button(page, 'Play').click();
  await expect(page).toHaveURL(`/watch/${title.episodes[0].id}`);
  await expect(button(page, 'Play again')).toBeHidden();
  await expectFramesToAdvance(page);
  await pressControl(page, 'Back');
  await expect(page).toHaveURL(`/title/${title.id}`);
});
