import { button, expect, openAs, test } from '../support/browser-test';
import { publishFilm } from '../support/films';
import { signInWithPass } from '../support/rows';
import { expectFramesToAdvance, videoOf, videoState } from '../support/video';
import { openTitle } from '../support/viewing';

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
