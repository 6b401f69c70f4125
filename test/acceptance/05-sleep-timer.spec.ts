import { button, expect, openAs, test } from '../support/browser-test';
import { publishFilm } from '../support/films';
import { signInWithPass } from '../support/rows';
import {
  chooseOption,
  expectFramesToAdvance,
  pressControl,
  recordFrames,
  seekToShare,
  videoOf,
  videoState,
} from '../support/video';
import { expectPositionSaved } from '../support/watching';

test('a 15-minute sleep timer fades, pauses and saves, and reopening the title resumes there', async ({
  page,
  server,
}) => {
  const title = await publishFilm(server, { seconds: 120 });
  const frames = await recordFrames(page);
  await page.clock.install();
  await openAs(page, await signInWithPass(server), `/title/${title.id}`);
  await button(page, 'Play').click();
  await expectFramesToAdvance(page);
  await seekToShare(page, 0.25);
  await chooseOption(page, 'Sleep timer', '15 min');
  await expect(page.getByRole('timer')).toHaveText(/15:00|14:\d\d/);

  await page.clock.fastForward('14:00');
  await expect(page.getByRole('timer')).toHaveText(/^(1:00|0:\d\d)/);
  await expectFramesToAdvance(page);
  const volumes = await videoOf(page).evaluateHandle((video) => {
    const heard = [];
    video.addEventListener('volumechange', () => video.paused || heard.push(video.volume));
    return heard;
  });
  const [minutes, seconds] = (await page.getByRole('timer').innerText()).split(':').map(Number);
  await page.clock.fastForward((minutes * 60 + seconds) * 1000);

  const savedSec = await expectPositionSaved(page, server);
  expect(savedSec).toBeGreaterThanOrEqual(30);
  await expect(page.getByText('The sleep timer stopped playback')).toBeVisible();
  const heard = await volumes.jsonValue();
  expect(heard).toEqual(heard.toSorted((a, b) => b - a));
  expect(heard.at(-1)).toBeLessThan(0.5);
  expect(await videoState(page)).toMatchObject({ paused: true, volume: 1 });

  await pressControl(page, 'Back');
  await expect(button(page, 'Resume')).toBeVisible();
  const before = (await frames()).length;
  await button(page, 'Resume').click();
  await expectFramesToAdvance(page);
  expect(Math.abs((await frames())[before].mediaTime - savedSec)).toBeLessThan(1.5);
  await expect(page.getByRole('timer')).toBeHidden();
});
