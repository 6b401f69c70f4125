import { test as base, button, expect, openAs, requestCode } from '../support/browser-test';
import { publishFilm } from '../support/films';
import { signInWithPass } from '../support/rows';
import { startSentryMock } from '../support/sentry-mock';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async sentry({}, use) {
    const sentry = await startSentryMock();
    await use(sentry);
    sentry.close();
  },
  env: ({ sentry }, use) => use({ APP_SENTRY_DSN: sentry.dsn }),
});

test('a player error reaches Sentry with the version, and without number, code, token or signature', async ({
  page,
  server,
  sentry,
}) => {
  const { episodes } = await publishFilm(server);
  const { phone } = await signInWithPass(server);
  const signatures = new Set();
  await page.route('**/play/**', (route) => {
    signatures.add(new URL(route.request().url()).pathname.split('/')[2]);
    return route.fulfill({ status: 403 });
  });

  await page.goto(`/watch/${episodes[0].id}`);
  const code = await requestCode(page, server, phone);
  await page.getByLabel('Six-digit code').fill(code === '000000' ? '000001' : '000000');
  await expect(page.getByText('Code incorrect')).toBeVisible();
  await page.getByLabel('Six-digit code').fill(code);

  await expect.poll(() => sentry.received.join()).toContain('"part":"player"');
  const told = sentry.received.join();
  expect(told).toMatch(/"appVersion":"\d+\.\d+\.\d+"/);
  expect(told).not.toMatch(new RegExp(`(?<![\\w:.])${code}\\b`));
  for (const secret of [phone.slice(-8), 'mtv_', ...signatures]) expect(told).not.toContain(secret);
});

test('a screen that crashes is reported, and offers the way Home', async ({ page, server, sentry }) => {
  await page.route('**/api/me/devices', (route) => route.fulfill({ json: [null] }));
  await openAs(page, await server.signIn(), '/profile');
  await button(page, 'Signed-in devices').click();

  await expect(page.getByText('This screen stopped working')).toBeVisible();
  await expect.poll(() => sentry.received.join()).toContain('"part":"screen"');
  await button(page, 'Go to Home').click();
  await expect(page.getByText('Nothing to watch yet')).toBeVisible();
});
