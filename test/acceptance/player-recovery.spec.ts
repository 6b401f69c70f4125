import { libraryApi } from '@movietv/domain/library/api';
import { button, expect, openAs, test } from '../support/browser-test';
import { publishFilm } from '../support/films';
import { insertTitle, signInWithPass } from '../support/rows';
import { expectFramesToAdvance, pressControl, recordFrames, seekToShare } from '../support/video';
import { expectPositionSaved, savedProgress, startWatching, watch } from '../support/watching';

test.describe('with a lease of a minute', () => {
  test.use({ env: { LEASE_SEC: '60' } });

  test('a longer film plays to its end without reloading', async ({ page, server }) => {
    const frames = await recordFrames(page);
    await page.clock.install();
    const refused = [];
    page.on('response', (response) => response.status() >= 400 && refused.push(response.url()));
    await startWatching(page, server, { seconds: 120 });
    for (let step = 0; step < 3; step++) {
      server.clock.advance(25);
      await Promise.all([page.waitForResponse('**/lease'), page.clock.fastForward(25_000)]);
    }

    await seekToShare(page, 0.98);
    await expect(button(page, 'Play again')).toBeVisible();
    expect(refused).toEqual([]);
    expect(new Set((await frames()).map(({ load }) => load)).size).toBe(1);
    await expect.poll(() => savedProgress(server)).toMatchObject([{ completed: true }]);
  });
});

test('a resume whose first segment fails saves nothing, and it and a lost connection both go on in place', async ({
  page,
  context,
  server,
}) => {
  const [episode] = (await publishFilm(server, { seconds: 120 })).episodes;
  const viewer = await signInWithPass(server);
  await viewer.call(libraryApi.saveProgress, {
    params: { episodeId: episode.id },
    body: { positionSec: 20, ageMs: 0 },
  });
  const frames = await recordFrames(page);
  await page.route('**/*.m4s', (route) => route.fulfill({ status: 403 }));
  await openAs(page, viewer, `/watch/${episode.id}`);
  await expect(page.getByText('This could not be played')).toBeVisible();
  await page.reload();
  await expect(page.getByText('This could not be played')).toBeVisible();
  expect(await savedProgress(server)).toEqual([{ positionSec: 20, completed: false }]);

  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expectFramesToAdvance(page);
  expect((await frames())[0].mediaTime).toBeCloseTo(20, 0);

  await context.setOffline(true);
  await seekToShare(page, 0.75);
  await expect(page.getByText('Connection lost, retrying')).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByText('Connection lost, retrying')).toBeHidden();
  expect(await expectFramesToAdvance(page)).toBeGreaterThan(89);
});

test('closing a player paused at 10:00 does not undo watching to 40:00 on another device', async ({
  page,
  server,
  newDevice,
}) => {
  const film = { seconds: 3000, size: '64x36', rate: 4, sound: false };
  const { title, viewer } = await startWatching(page, server, film);
  async function watchTo(device, minutes) {
    await seekToShare(device, minutes / 50);
    await expectFramesToAdvance(device);
    await pressControl(device, 'Pause');
    return expectPositionSaved(device, server);
  }
  expect(await watchTo(page, 10)).toBeCloseTo(600, -2);

  const other = await newDevice();
  await watch(other, await server.signIn({ phone: viewer.phone }), title.episodes[0]);
  const laterSec = await watchTo(other, 40);
  expect(laterSec).toBeCloseTo(2400, -2);

  await pressControl(page, 'Back');
  await expect(page.locator('video')).toHaveCount(0);
  expect(await watch(page, viewer, title.episodes[0])).toBeCloseTo(laterSec, -2);
});

test('a refusal leads to the Pass or Purchase screen, which is told the way back', async ({
  page,
  server,
}) => {
  const viewer = await server.signIn();
  const [regular, newRelease] = [
    await insertTitle(server),
    await insertTitle(server, { isNewRelease: true, price: 10_000 }),
  ];
  for (const [title, screen] of [
    [regular, '/pass'],
    [newRelease, `/buy/${newRelease.id}`],
  ]) {
    const path = `/watch/${title.episodes[0].id}`;
    await openAs(page, viewer, path);
    await expect(page).toHaveURL((url) => url.pathname === screen && url.searchParams.get('next') === path);
  }
});

test('an address that is refused halfway leads there too, without waiting for the buffer to run out', async ({
  page,
  server,
}) => {
  let refuse;
  const accessEnded = new Promise((resolve) => (refuse = resolve));
  await page.route('**/*-5.m4s', (route) => accessEnded.then(() => route.fulfill({ status: 403 })));
  await startWatching(page, server, { seconds: 120 });
  await page.keyboard.press('Space');
  await server.db.deleteFrom('entitlements').execute();
  refuse();
  await expect(page).toHaveURL(/\/pass\?/);
});
