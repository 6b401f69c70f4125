import { axeFindings, isAnimated, smallTargets, tabStops } from '../support/accessibility';
import { button, expect, openAs } from '../support/browser-test';
import { card, openTab } from '../support/tabs';
import { TOUR } from '../support/tour/screens';
import { test } from '../support/tour/tour-test';

async function audit({ page, loaded }, place, { inSheet = false } = {}) {
  await loaded();
  expect.soft(await axeFindings(page), `axe on ${place}`).toEqual([]);
  expect.soft(await smallTargets(page), `small targets on ${place}`).toEqual([]);
  const stops = await tabStops(page);
  const sound = (stop) =>
    stop.name && stop.hasRole && stop.marked && stop.inSight && stop.inOrder && stop.inSheet === inSheet;
  expect.soft(stops.length, `tab stops on ${place}`).toBeGreaterThan(0);
  expect
    .soft(
      stops.filter((stop) => !sound(stop)),
      `focus on ${place}`,
    )
    .toEqual([]);
}

async function auditSheet(guide, place, opener) {
  const { page, control } = guide;
  await control(opener).press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();
  await audit(guide, place, { inSheet: true });
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(control(opener), `focus after ${place}`).toBeFocused();
}

for (const [area, screens] of Object.entries(TOUR)) {
  test(`the ${area} screens and their sheets serve a screen reader, a keyboard and a thumb`, async ({
    page,
    guide,
  }) => {
    test.slow();
    for (const screen of screens) {
      await guide.open(screen);
      await expect(page, screen.name).toHaveTitle(/. · MovieTV$/);
      await audit(guide, screen.name);
      for (const opener of screen.sheets) await auditSheet(guide, `${screen.name}, ${opener}`, opener);
      for (const [view, reach] of Object.entries(screen.views)) {
        await reach(guide);
        await audit(guide, `${screen.name}, ${view}`);
      }
    }
  });
}

test('the focus goes in reading order, and never to a screen underneath', async ({ page, world }) => {
  const focusOrder = async () => (await tabStops(page)).map(({ name }) => name).join();
  await openAs(page, world.people.subscriber);
  await expect(page.getByText('Continue watching')).toBeVisible();
  expect(await focusOrder()).toMatch(/^Details,.*Live now.*New films.*Sports.*,Home,Live,Search,My$/);

  await openTab(page, 'My');
  await expect(page).toHaveTitle('My · MovieTV');
  expect(await focusOrder()).not.toContain('See all');

  await card(page, 'Noon Train').click();
  await expect(page).toHaveTitle('Noon Train · MovieTV');
  expect(await focusOrder()).not.toMatch(/Purchased|Search/);
  await page.goBack();
  await expect(page).toHaveTitle('My · MovieTV');
});

test('Space chooses an option, in a sheet that outlasts a turn of the phone', async ({ page, guide }) => {
  await guide.open(TOUR.watching[0]);
  await button(page, 'Speed: 1×').click();
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(button(page, 'Mute')).toBeAttached();
  await page.getByRole('radio', { name: '1.5×' }).press('Space');
  await expect(button(page, 'Speed: 1.5×')).toBeFocused();
});

test('the arrow keys go round tabs and options, and choose only where that opens nothing', async ({
  page,
  world,
}) => {
  const tab = (name) => page.getByRole('tab', { name, exact: true });
  await openAs(page, world.people.subscriber, '/my');
  await tab('Liked').press('ArrowLeft');
  await expect(tab('My Clips')).toBeFocused();
  await tab('My').press('Home');
  await expect(tab('Home')).toBeFocused();
  await expect(page.getByRole('tab', { selected: true })).toHaveText(['Liked', 'My']);

  const options = page.getByRole('radio');
  await page.goto('/browse/movie');
  await options.first().press('ArrowRight');
  await expect(options.nth(1)).toBeChecked();
  await expect(options.nth(1)).toBeFocused();

  await page.goto('/profile');
  await page.getByRole('button', { name: 'Language' }).click();
  await options.first().press('ArrowDown');
  await expect(options.nth(1)).toBeFocused();
  await expect(options.nth(1)).not.toBeChecked();
});

test('the top tabs and the side bar of a wide window pass too', async ({ page, guide }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  for (const [screen] of [TOUR.browsing, TOUR.editor]) {
    await guide.open(screen);
    await audit(guide, screen.name);
  }
});

for (const [reducedMotion, moves] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`a skeleton and a sheet ${moves ? 'move by default' : 'keep still under reduced motion'}`, async ({
    page,
    world,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await page.route('**/api/me/devices', () => undefined);
    await openAs(page, world.people.subscriber, '/profile');
    const openSheet = () => button(page, 'Change photo').click();
    expect(await isAnimated(page, '[aria-modal] *', openSheet)).toBe(moves);
    await button(page, 'Close').click();
    const load = () => button(page, 'Signed-in devices').click();
    expect(await isAnimated(page, '[role="progressbar"]', load)).toBe(moves);
  });
}
