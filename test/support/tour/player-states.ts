import { videoOf } from '../video';
import { hold, refuse, rewrite } from './states';

export const PLAYBACK = '**/*playback';

/** Changes what the server says to play. No position is saved, which leaves the world as it was. */
export async function restage(page, changes) {
  await page.route('**/progress', (route) => route.fulfill({ status: 204 }));
  await rewrite(page, PLAYBACK, (playback) => ({ ...playback, ...changes(playback) }));
}

const playing =
  (changes) =>
  async ({ page, world, open }) => {
    await restage(page, (playback) => changes(playback, world));
    await open();
  };

/** Whatever would go by itself after a moment stays for its picture. */
const stopTimers = (page) =>
  page.evaluate(() => {
    const start = setTimeout;
    globalThis.setTimeout = (act, ms) => (ms > 500 ? 0 : start(act, ms));
  });

export const playToEnd = (page) =>
  videoOf(page).evaluate((video) => {
    video.currentTime = video.duration - 1;
    video.play().catch(() => undefined);
  });

export async function ended({ page, open, control }) {
  await open();
  await playToEnd(page);
  await control('Play again').waitFor();
}

const INTRO = { startSec: 0, endSec: 60 };

export const PLAYER_STATES = {
  ad: playing(({ sources: [{ url }] }) => ({ ad: { url, durationSec: 30 } })),
  'next episode': playing(() => ({ resumeSec: 60, creditsStartSec: 60 })),
  'episode chat': playing((_, { channel }) => ({
    chatRoom: channel.chatRoom,
    resumeSec: 60,
    creditsStartSec: 60,
  })),
  async credits(guide) {
    await playing(() => ({ next: null, creditsStartSec: 0 }))(guide);
    await guide.control('More like this').click();
  },
  async locked(guide) {
    const { page, control, shown, snap } = guide;
    await playing(() => ({ intro: INTRO, resumeSec: 20 }))(guide);
    await control('Audio & subtitles').click();
    await control('한국어', 'radio').click();
    await control('Close').click();
    await control('Sleep timer').click();
    await page.getByRole('radio', { name: '90' }).click();
    await snap('subtitles, sleep timer and skip intro');
    await control('Position', 'slider').hover();
    await page.mouse.down();
    await snap('scrubbing');
    await page.mouse.up();
    await page.clock.setSystemTime(Date.now() + 91 * 60_000);
    await shown('The sleep timer stopped playback');
    await snap('asleep');
    await stopTimers(page);
    await page.mouse.dblclick(350, 200);
    await snap('double tap');
    await control('Lock screen').press('Enter');
  },
  async 'playback error'({ page, visit, control, snap }) {
    await hold(page, '**/*.m4s');
    await visit();
    await control('Loading', 'progressbar').waitFor();
    await snap('buffering');
    await refuse(page, '**/*.m4s');
    await visit();
    await control('Retry').waitFor();
  },
  async refused({ page, visit, shown }) {
    await refuse(page, PLAYBACK, 'not_found');
    await visit();
    await shown('This could not be played');
  },
  async 'clip discard'({ page, open, control, shown, snap }) {
    await restage(page, () => ({ resumeSec: 20 }));
    await refuse(page, '**/api/clips', 'too_many_clips');
    await open();
    await control('Clip').click();
    await control('Clip name', 'textbox').fill('마지막 배가 안개 속에서 뱃머리를 돌리는 장면');
    await control('Save').click();
    await page.getByRole('alert').waitFor();
    await control('Preview').click();
    await snap('clip preview and too many');
    await control('End of the clip', 'slider').dragTo(control('Start of the clip', 'slider'), {
      force: true,
    });
    await control('Clip name', 'textbox').fill('가'.repeat(61));
    await control('Save').click();
    await shown('A clip must be at least');
    await snap('clip too short');
    await control('Close').click();
  },
};
