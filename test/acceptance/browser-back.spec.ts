import { button, expect, openAs, test } from '../support/browser-test';
import { field } from '../support/editor-screens';
import { publishFilm } from '../support/films';
import { insertTitle, signInWithPass } from '../support/rows';
import { expectFramesToAdvance, pressControl } from '../support/video';

/** `page.goBack` waits for a navigation, and here there may be none. */
async function pressArrow(page, step) {
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex + step].id });
}

const pressBack = (page) => pressArrow(page, -1);
const pressForward = (page) => pressArrow(page, 1);

test('Back closes a sheet, asks about what was typed in one, and only then leaves', async ({
  page,
  server,
}) => {
  await openAs(page, await server.signIn(), '/my');
  await button(page, 'Profile').click();
  await page.getByRole('button', { name: 'Language' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await pressBack(page);
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.getByRole('button', { name: 'Change nickname' }).click();
  await field(page, 'Nickname').fill('등대지기');
  await pressBack(page);
  await button(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL('/profile');

  await pressBack(page);
  await expect(page).toHaveTitle('My · MovieTV');
});

test('Back asks before it leaves an unsaved form', async ({ page, server }) => {
  await openAs(page, await server.signIn({ role: 'editor' }), '/editor');
  await button(page, 'New title').click();
  await field(page, 'Name').fill('Night Ferry');
  const question = page.getByRole('dialog', { name: 'Discard your changes?' });
  async function answer(name) {
    await pressBack(page);
    await expect(question).toBeVisible();
    await expect(page).toHaveURL('/editor/titles/new');
    await button(question, name).click();
    await expect(question).toBeHidden();
  }

  await answer('Cancel');
  await expect(field(page, 'Name')).toHaveValue('Night Ferry');
  await answer('Discard');
  await expect(page).toHaveURL('/editor');
});

test('Back does not leave a player whose screen is locked', async ({ page, server }) => {
  const film = await publishFilm(server, { seconds: 120 });
  await openAs(page, await signInWithPass(server), `/title/${film.id}`);
  await button(page, 'Play').click();
  await expectFramesToAdvance(page);
  await pressControl(page, 'Lock screen');
  await expect(button(page, 'Unlock screen')).toHaveCSS('opacity', '0');

  await Promise.all([expect(button(page, 'Unlock screen')).toHaveCSS('opacity', '1'), pressBack(page)]);
  await expectFramesToAdvance(page);
  await expect(page).toHaveURL(/\/watch\//);
});

test('Forward returns to a search result, where Back would clear the search', async ({ page, server }) => {
  const { id, name } = await insertTitle(server);
  async function expectScreen(path, title) {
    await expect(page).toHaveURL(path);
    await expect(page).toHaveTitle(`${title} · MovieTV`);
  }
  await openAs(page, await server.signIn(), '/search');
  await page.getByRole('searchbox').fill('harbor');
  await page.getByRole('button', { name: 'In the pass' }).click();
  await expectScreen(`/title/${id}`, name);
  await pressBack(page);
  await expectScreen('/search', 'Search');

  await pressForward(page);
  await expectScreen(`/title/${id}`, name);
  await pressBack(page);
  await expect(page.getByRole('searchbox')).toHaveValue('harbor');
});
