import { test as base, expect } from '@playwright/test';
import { signedInStorage } from '../../dev/signed-in-storage';
import { WEB_DIR } from '../../dev/web-build';
import { startTestServer } from './test-server';

export { expect };

/** Each test has a real server and worker of its own, which serves the web build. An uncaught error fails it. */
export const test = base.extend({
  /** `test.use({ env: { … } })` overrides the server's settings. */
  env: [{}, { option: true }],
  async server({ env }, use) {
    const server = await startTestServer({ worker: true, env: { WEB_DIR, ...env } });
    await use(server);
    await server.close();
  },
  baseURL: ({ server }, use) => use(server.origin),
  async page({ page }, use) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    await use(page);
    expect(errors).toEqual([]);
  },
  /** Opens a page on another device. */
  async newDevice({ browser }, use) {
    const contexts = [];
    await use(async (options) => {
      contexts.push(await browser.newContext(options));
      return contexts.at(-1).newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** Opens the app on a device where `account`, from `server.signIn()`, is already signed in. */
export async function openAs(page, account, path = '/') {
  await page.goto('/health');
  const kept = await signedInStorage(new URL(page.url()).origin, account.token);
  await page.evaluate((items) => items.forEach(({ name, value }) => localStorage.setItem(name, value)), kept);
  await page.goto(path);
}

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

/** From the Sign-in screen to the code field. Gives the code that was texted. */
export async function requestCode(page, server, phone) {
  await page.getByLabel('Mobile number').fill(phone);
  await button(page, 'Send code').click();
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
  return /\d{6}/.exec(server.standIns.sms.texts[0].text)[0];
}

export async function signInByCode(page, server, phone) {
  await page.getByLabel('Six-digit code').fill(await requestCode(page, server, phone));
}
