import { button, expect, openAs, test } from '../support/browser-test';
import { publishFilm } from '../support/films';
import { insertPurchase, signInWithPass } from '../support/rows';
import { pressControl, recordFrames } from '../support/video';
import { savedProgress } from '../support/watching';

/** A busy machine skips frames. In slow motion, a quarter of a second of video outlasts its hiccups. */
function playSlowly() {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    this.playbackRate = globalThis.pace ?? 0.2;
    return play.call(this);
  };
}

/** Now and then Chromium presents the opening frame where the one at the start is due. With this it always does. */
function presentOpeningLate() {
  const { requestVideoFrameCallback } = HTMLVideoElement.prototype;
  const starts = {};
  HTMLVideoElement.prototype.requestVideoFrameCallback = function (callback) {
    return requestVideoFrameCallback.call(this, (now, frame) => {
      if (frame.mediaTime > 0.5) starts[this.currentSrc] ??= frame.mediaTime;
      callback(now, frame.mediaTime === starts[this.currentSrc] ? { ...frame, mediaTime: 0 } : frame);
    });
  };
}

/** Plays 윤하's moments from Title detail to their end, and gives the unbroken runs of frames that were shown. */
async function playMoments(page, server, title, moments) {
  const rows = moments.map((moment) => ({ titleId: title.id, artistName: '윤하', ...moment }));
  await server.db.insertInto('artistMoments').values(rows).execute();
  const frames = await recordFrames(page);
  await page.addInitScript(playSlowly);
  await openAs(page, await signInWithPass(server), `/title/${title.id}`);
  await page.getByRole('button', { name: '윤하' }).click();
  await expect(button(page, 'Play again')).toBeVisible({ timeout: 60_000 });

  const runs = [];
  for (const { mediaTime, load } of await frames()) {
    const run = runs.at(-1);
    if (run?.load === load && Math.abs(mediaTime - run.endSec) < 1) run.endSec = mediaTime;
    else runs.push({ load, startSec: mediaTime, endSec: mediaTime });
  }
  return runs;
}

function expectRuns(runs, moments) {
  expect(runs).toHaveLength(moments.length);
  for (const [index, moment] of moments.entries()) {
    for (const edge of ['startSec', 'endSec'])
      expect(Math.abs(runs[index][edge] - moment[edge]), JSON.stringify(runs)).toBeLessThanOrEqual(0.25);
  }
}

test("artist play shows exactly the artist's two ranges, in order, and leaves progress alone", async ({
  page,
  server,
}) => {
  const title = await publishFilm(server, { seconds: 30, rate: 24 });
  const first = { startSec: 5, endSec: 6 };
  const second = { startSec: 21, endSec: 22 };
  const others = { artistName: 'Someone Else', startSec: 10, endSec: 14 };
  expectRuns(await playMoments(page, server, title, [second, others, first]), [first, second]);
  await expect(page.getByText('2 of 2')).toBeVisible();
  expect(await savedProgress(server)).toEqual([]);
});

test('it goes across episodes with no frame between, and steps back and forth', async ({ page, server }) => {
  const title = await publishFilm(server, { kind: 'series', episodes: 2, seconds: 12, rate: 24 });
  const moments = [
    { episodeId: title.episodes[0].id, startSec: 7, endSec: 8 },
    { episodeId: title.episodes[1].id, startSec: 1, endSec: 2 },
  ];
  await page.addInitScript(presentOpeningLate);
  expectRuns(await playMoments(page, server, title, moments), moments);

  await page.evaluate(() => (globalThis.pace = 1 / 16));
  await button(page, 'Previous moment').click();
  await expect(page.getByText('1 of 2')).toBeVisible();
  await pressControl(page, 'Next moment');
  await expect(page.getByText('윤하 · E2 · Part 2')).toBeVisible();
});

test("the ad that a film's owner sees is not counted as a moment", async ({ page, server }) => {
  const film = await publishFilm(server, { seconds: 60, isNewRelease: true, price: 10_000 });
  const [{ videoKey }] = (await publishFilm(server, { seconds: 2, published: false })).episodes;
  await server.db.insertInto('ads').values({ name: 'Ad', videoKey, createdAt: server.clock.now() }).execute();
  const moment = { titleId: film.id, artistName: '윤하', startSec: 5, endSec: 7 };
  await server.db.insertInto('artistMoments').values(moment).execute();
  const owner = await server.signIn();
  await insertPurchase(server, owner, film);

  await openAs(page, owner, `/artist/${film.id}?name=윤하`);

  await expect(button(page, 'Watch in full')).toBeVisible();
  await expect(page.getByText('1 of 1')).toBeVisible();
  const adPlays = async () =>
    Number((await server.db.selectFrom('ads').selectAll().executeTakeFirst()).plays);
  await expect.poll(adPlays).toBe(1);
});
