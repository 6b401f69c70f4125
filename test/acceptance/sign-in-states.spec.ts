import { button, expect, requestCode, signInByCode, test } from '../support/browser-test';

const PHONE = '010-2345-6789';

test('a number that is not a mobile is refused before any code is sent', async ({ page, server }) => {
  await page.goto('/');
  await page.getByLabel('Mobile number').fill('02-123-4567');
  await button(page, 'Send code').click();
  await expect(page.getByText('Enter a mobile number, such as')).toBeVisible();
  expect(server.standIns.sms.texts).toEqual([]);
});

test('resending unlocks after 60 s', async ({ page, server }) => {
  await page.clock.install();
  await page.goto('/');
  await requestCode(page, server, PHONE);
  await expect(page.getByRole('button', { name: /^Resend code in \d:\d\d$/ })).toBeDisabled();

  server.clock.advance(60);
  await page.clock.fastForward(60_000);
  await button(page, 'Resend code').click();
  await expect.poll(() => server.standIns.sms.texts).toHaveLength(2);
});

test('five wrong codes lock sign-in, and the time left counts down', async ({ page, server }) => {
  await page.goto('/');
  const code = await requestCode(page, server, PHONE);
  const guess = (offset) =>
    page.getByLabel('Six-digit code').fill(String((+code + offset) % 1e6).padStart(6, '0'));

  for (const left of [4, 3, 2, 1]) {
    await guess(left);
    await expect(page.getByText(new RegExp(`^${left} tr(y|ies) left$`))).toBeVisible();
    await expect(page.getByText('Code incorrect', { exact: true })).toBeVisible();
  }
  await guess(5);
  await expect(page.getByText(/Too many wrong codes. Try again in 9:\d\d/)).toBeVisible();
  await expect(button(page, 'Sign in')).toBeDisabled();
});

test('a slow sign-in shows a spinner, and a retry after 15 s', async ({ page }) => {
  await page.clock.install();
  await page.goto('/');
  let requests = 0;
  await page.route('**/auth/code', (route) => ++requests > 1 && route.continue());
  await page.getByLabel('Mobile number').fill(PHONE);
  await button(page, 'Send code').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(button(page, 'Retry')).toBeHidden();
  await expect.poll(() => requests).toBe(1);

  await page.clock.fastForward(15_000);
  await button(page, 'Retry').click();
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
});

test('a server that cannot be reached brings up the offline banner', async ({ page, server }) => {
  await page.goto('/');
  await page.getByLabel('Mobile number').fill(PHONE);
  await server.stop();
  await button(page, 'Send code').click();
  await expect(page.getByText('You are offline')).toBeVisible();
});

test('a link is followed after signing in', async ({ page, server }) => {
  const { phone } = await server.signIn();
  await page.goto('/search');
  await signInByCode(page, server, phone);
  await expect(page).toHaveURL('/search');
});
