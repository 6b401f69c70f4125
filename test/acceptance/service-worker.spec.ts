import { accountApi } from '@movietv/domain/account/api';
import { authApi } from '@movietv/domain/auth/api';
import { sizedImageUrl } from '@movietv/domain/media/image-address';
import { button, expect, openAs, test } from '../support/browser-test';
import { publishFilm } from '../support/films';
import { samplePhoto } from '../support/photos';
import { signInWithPass } from '../support/rows';
import { appIsKept, keptPaths } from '../support/service-worker';
import { expectFramesToAdvance } from '../support/video';

test.use({ serviceWorkers: 'allow' });

const keptBesideScripts = async (page) => (await keptPaths(page)).filter((path) => !path.endsWith('.js'));

test('the worker keeps the app and artwork but no answer or video, and a sign-out takes the photo', async ({
  page,
  context,
  server,
}) => {
  const { episodes } = await publishFilm(server, { seconds: 60 });
  const viewer = await signInWithPass(server);
  const { photoUrl } = await viewer.call(accountApi.setPhoto, { file: await samplePhoto() });
  const photo = sizedImageUrl(photoUrl, 160);
  await openAs(page, viewer);
  await appIsKept(page);
  await page.goto(`/watch/${episodes[0].id}`);
  await expectFramesToAdvance(page);
  await page.goto('/profile');
  await expect.poll(() => keptBesideScripts(page)).toEqual(['/index.html', photo]);
  expect((await keptPaths(page)).join()).not.toContain('sentry');

  const told = page.waitForResponse(authApi.signOut.path);
  await button(page, 'Sign out').click();
  await told;
  await expect.poll(() => keptBesideScripts(page)).toEqual(['/index.html']);
  await context.setOffline(true);
  await expect(page.evaluate((url) => fetch(url), photo)).rejects.toThrow('Failed to fetch');
});

test("a load gets the server's own page, and the kept one only if the server fails or is silent", async ({
  page,
  context,
  server,
}) => {
  await openAs(page, await server.signIn(), '/profile');
  await appIsKept(page);
  async function reloadWith(answer) {
    await context.route('/profile', answer);
    await page.reload();
  }

  await reloadWith((route) => route.fulfill({ contentType: 'text/html', body: 'The next version' }));
  await expect(page.getByText('The next version')).toBeVisible();
  for (const failure of [(route) => route.fulfill({ status: 502 }), () => {}]) {
    await reloadWith(failure);
    await expect(button(page, 'Sign out')).toBeVisible();
  }

  expect((await page.goto('/openapi.json')).fromServiceWorker()).toBe(false);
  const worker = await page.request.get('/service-worker.js');
  expect(worker.headers()['cache-control']).toBe('no-cache');
});
