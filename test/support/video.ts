import { expect } from '@playwright/test';

/** A screen that lies under another keeps its video in the page. */
export const videoOf = (page) => page.locator('video:visible');

export const videoState = (page) =>
  videoOf(page).evaluate(({ currentTime, duration, paused, volume, playbackRate, videoHeight }) => ({
    currentTime,
    duration,
    paused,
    volume,
    playbackRate,
    videoHeight,
  }));

/** Waits until Chromium presents frames whose media time rises. Gives the time of the last. */
export async function expectFramesToAdvance(page) {
  let times = [];
  await expect(async () => {
    times = await videoOf(page).evaluate(async (video) => {
      const next = () =>
        new Promise((resolve) => {
          video.requestVideoFrameCallback((_, frame) => resolve(frame.mediaTime));
          // This element may be the one that is being replaced, and then the next attempt finds the new one.
          video.addEventListener('emptied', () => resolve(NaN), { once: true });
        });
      return [await next(), await next(), await next()];
    });
    expect(times[1]).toBeGreaterThan(times[0]);
    expect(times[2]).toBeGreaterThan(times[1]);
  }).toPass({ timeout: 30_000 });
  return times[2];
}

/** Call it before opening the app. Gives a function that lists each frame shown since the page loaded. */
export async function recordFrames(page) {
  await page.addInitScript(() => {
    const frames = (globalThis.presentedFrames = []);
    const followed = new WeakSet();
    // A browser may decode the opening frame on its way to the start, while the player still covers it.
    const isCovered = (video) => {
      const { x, y, width, height } = video.getBoundingClientRect();
      const layers = document.elementsFromPoint(x + width / 2, y + height / 2);
      const above = layers.slice(0, layers.indexOf(video));
      return above.some((layer) => getComputedStyle(layer).backgroundColor === 'rgb(0, 0, 0)');
    };
    const follow = (video) =>
      video.requestVideoFrameCallback((_, { mediaTime }) => {
        // A stream's last frame may be reported after it was unloaded, when the element no longer describes it.
        if (video.readyState > video.HAVE_NOTHING && !isCovered(video))
          frames.push({ mediaTime, duration: video.duration, load: video.currentSrc });
        follow(video);
      });
    new MutationObserver(() => {
      for (const video of document.querySelectorAll('video')) {
        if (!followed.has(video)) follow(video);
        followed.add(video);
      }
    }).observe(document, { childList: true, subtree: true });
  });
  return () => page.evaluate(() => globalThis.presentedFrames);
}

/** The controls fade while a video plays. Whenever they have, a move of the mouse brings them back for the click. */
async function clickControl(control, options) {
  const page = control.page();
  const faded = page.locator('#faded-controls:visible');
  async function moveMouse() {
    const { x, y, width, height } = await videoOf(page).boundingBox();
    await page.mouse.move(x + width / 2, y + height / 3);
    await page.mouse.move(x + width / 2 + 1, y + height / 3);
  }
  await page.addLocatorHandler(faded, moveMouse, { noWaitAfter: true });
  await control.click(options);
  await page.removeLocatorHandler(faded);
}

/** Presses a button of the player. */
export const pressControl = (page, name) => clickControl(page.getByRole('button', { name, exact: true }));

/** Opens one of the player's sheets and picks from it. */
export async function chooseOption(page, control, option) {
  await pressControl(page, control);
  await page.getByRole('radio', { name: option }).click();
}

/** Taps the timeline at a share of its length, from 0 to 1. */
export async function seekToShare(page, share) {
  const timeline = page.getByRole('slider', { name: 'Position' });
  // It takes no tap until it has been measured, which is when its track appears.
  await timeline.locator('div').first().waitFor();
  const { width, height } = await timeline.boundingBox();
  await clickControl(timeline, { position: { x: width * share, y: height / 2 } });
}
