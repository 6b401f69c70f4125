import { titlesApi } from '@movietv/domain/catalog/titles-api';
import { button, expect, openAs, test } from '../support/browser-test';
import { chooseFiles, field, named, videoRow } from '../support/editor-screens';
import { madeByFfmpeg, sampleVideo } from '../support/films';
import { insertPurchase, insertTitle } from '../support/rows';

test.use({ viewport: { width: 1280, height: 800 } });

const onlyTitle = ({ db }) => db.selectFrom('titles').selectAll().executeTakeFirst();

test('the lookup fills a form, which needs a price for a new release and asks before it is left', async ({
  page,
  server,
}) => {
  await openAs(page, await server.signIn({ role: 'editor' }), '/editor/titles/new');
  await button(page, 'Look up metadata').click();
  await page.getByLabel('Title or IMDb id').fill('no such film');
  await expect(page.getByText('No record matches')).toBeVisible();
  await page.getByLabel('Title or IMDb id').fill('HARBOR lights');
  await page.getByRole('button', { name: 'Harbor Lights · 2021' }).click();
  await expect(field(page, 'Year')).toHaveValue('2021');
  await field(page, 'Rating').fill('7,4');

  await page.getByRole('link', { name: 'Titles' }).click();
  await button(page.getByRole('dialog', { name: 'Discard your changes?' }), 'Cancel').click();

  await page.getByRole('switch', { name: 'New release' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('A new release needs a price')).toBeVisible();
  await field(page, 'Price in won').fill('10,000');
  await page.getByRole('switch', { name: 'Membership discount' }).click();
  await expect(page.getByText('Partner members pay ₩6,000')).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, 'Delete title')).toBeVisible();
  expect(await onlyTitle(server)).toMatchObject({
    externalId: 'tt0000001',
    posterKey: expect.any(String),
    rating: 7.4,
    price: 10_000,
    discountEligible: true,
  });

  await button(page, 'Look up metadata').click();
  await page.getByLabel('Title or IMDb id').fill('tt0000018');
  await page.getByRole('button', { name: 'A Field Guide to Leaving' }).click();
  await expect(field(page, 'Year')).toHaveValue('');

  await button(page, 'Look up metadata').click();
  await page.getByLabel('Title or IMDb id').fill('salt road');
  await page.getByRole('button', { name: 'The Salt Road · 2019 · Series' }).click();
  await expect(button(page, 'Kind: Series')).toBeVisible();
  await expect(field(page, 'Price in won')).toBeHidden();

  await button(page, 'Delete title').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No titles yet')).toBeVisible();
});

test("two editors lose none of each other's changes, and a bought title is only withdrawn", async ({
  page,
  server,
}) => {
  const title = await insertTitle(server);
  await insertPurchase(server, await server.signIn(), title);
  await openAs(page, await server.signIn({ role: 'editor' }), `/editor/titles/${title.id}`);
  await field(page, 'Name').fill('Harbour Lights');
  await field(page, 'Synopsis').fill('A hard winter.');

  const other = await server.signIn({ role: 'editor' });
  await other.call(titlesApi.save, {
    params: { id: title.id },
    body: { ...title, name: '항구의 불빛', year: 2022, was: title },
  });
  await button(page, 'Save').click();
  await expect(page.getByText('another editor changed this first')).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('Harbour Lights');
  await expect(field(page, 'Year')).toHaveValue('2022');
  await button(page, 'Use theirs').click();
  await button(page, 'Save').click();
  await expect
    .poll(() => onlyTitle(server))
    .toMatchObject({ name: '항구의 불빛', year: 2022, synopsis: 'A hard winter.' });

  await button(page, 'Delete title').click();
  await expect(page.getByText('A viewer has bought this title')).toBeVisible();
  await button(page, 'Withdraw').click();
  await expect(page.getByText('This title is withdrawn')).toBeVisible();

  await field(page, 'Name').fill('Half typed');
  await page.getByRole('link', { name: 'Titles' }).click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('button', { name: '항구의 불빛' })).toContainText('Withdrawn');
});

test('a title takes a trailer and stills, and names the file that is no picture', async ({
  page,
  server,
}) => {
  const { id } = await insertTitle(server);
  const path = await madeByFfmpeg('-f lavfi -i testsrc2=size=320x180 -frames:v 1', 'png');
  await openAs(page, await server.signIn({ role: 'editor' }), `/editor/titles/${id}`);

  await chooseFiles(button(page, 'Drop a trailer here'), await sampleVideo({ seconds: 2 }));
  await chooseFiles(button(page, 'Add stills'), [
    await named('list.jpg', 'Eggs'),
    await named('pier.png', { path }),
  ]);
  await expect(page.getByText('list.jpg · This file is damaged or is not an image')).toBeVisible();
  await button(page, 'Delete still 1').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Delete still 1')).toBeHidden();
  await expect(videoRow(page, 'Trailer')).toContainText('Ready', { timeout: 60_000 });
});

test('a form that is left during its save stays if that fails, and goes once it succeeds', async ({
  page,
  server,
}) => {
  const { id } = await insertTitle(server);
  await openAs(page, await server.signIn({ role: 'editor' }), `/editor/titles/${id}`);
  const saves = [];
  await page.route(`**/api/editor/titles/${id}`, (route, request) =>
    request.method() === 'GET' ? route.continue() : saves.push(route),
  );
  const question = page.getByRole('dialog', { name: 'Discard your changes?' });
  async function saveAndLeave() {
    await button(page, 'Save').click();
    await expect.poll(() => saves.length).toBe(1);
    await page.getByRole('link', { name: 'Titles' }).click();
    await expect(question).toBeVisible();
    return saves.pop();
  }
  await field(page, 'Name').fill('Night Ferry');

  await (await saveAndLeave()).abort();
  await button(question, 'Cancel').click();
  await expect(field(page, 'Name')).toHaveValue('Night Ferry');

  await (await saveAndLeave()).continue();
  await expect(page.getByRole('button', { name: 'Night Ferry' })).toBeVisible();
  await expect(page).toHaveURL('/editor');
});
