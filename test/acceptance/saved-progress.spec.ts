import { button, expect, openAs, test } from '../support/browser-test';
import { publishFilm } from '../support/films';
import { signInWithPass } from '../support/rows';
import { expectFramesToAdvance, videoOf, videoState } from '../support/video';
import { openTitle, watch } from '../support/viewing';
import { expectPositionSaved } from '../support/watching';

async function playPast(page, seconds) {
  await expectFramesToAdvance(page);
  await expect.poll(async () => (await videoState(page)).currentTime).toBeGreaterThan(seconds + 1);
}

test('the position at which a page closes is saved, at once or when the app is next online', async ({
  page,
  context,
  server,
}) => {
  const film = await publishFilm(server, { seconds: 60 });
  const viewer = await signInWithPass(server);
  const saved = async () => (await openTitle(viewer, film)).upNext.positionSec;
  await openAs(page, viewer);
  await button(page, 'Play').click();
  await playPast(page, 1);
  await page.close({ runBeforeUnload: true });
  await expect.poll(saved).toBeGreaterThanOrEqual(1);

  const first = await saved();
  const second = await context.newPage();
  await second.goto('/');
  await button(second, 'Resume').click();
  await expectFramesToAdvance(second);
  const bufferedSec = () => videoOf(second).evaluate(({ buffered }) => buffered.end(0));
  await expect.poll(bufferedSec).toBeGreaterThan(first + 20);
  await context.setOffline(true);
  await playPast(second, first + 1);
  await second.goto('about:blank');

  await context.setOffline(false);
  await second.goto('/');
  await expect.poll(saved).toBeGreaterThan(first);
});

test('a film resumes where no frame is reported, as in a hidden tab or an older browser', async ({
  page,
  server,
}) => {
  const [episode] = (await publishFilm(server, { seconds: 60 })).episodes;
  const viewer = await signInWithPass(server);
  await watch(viewer, episode, 20);
  await page.addInitScript(() => delete HTMLVideoElement.prototype.requestVideoFrameCallback);
  await openAs(page, viewer, `/watch/${episode.id}`);

  await expect.poll(async () => (await videoState(page)).currentTime).toBeGreaterThan(22);
  await page.keyboard.press('Space');
  expect(await expectPositionSaved(page, server)).toBeGreaterThan(20);
});
