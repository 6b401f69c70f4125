import { billingApi } from '@movietv/domain/billing/api';
import { renewPasses } from '@movietv/server/features/billing/pass/renew';
import { checkout } from '../support/billing';
import { button, expect, openAs, test } from '../support/browser-test';
import { expectGlimpse } from '../support/glimpse';

test('a pass is cancelled, kept, fails to renew, and is taken again', async ({ page, server }) => {
  server.clock.set('2031-01-07T20:00+09:00');
  const viewer = await server.signIn();
  await checkout(viewer);
  const shown = (text) => expect(page.getByText(text).filter({ visible: true })).toBeVisible();

  await openAs(page, viewer, '/pass');
  await button(page, 'Cancel pass').click();
  await button(page.getByRole('dialog'), 'Cancel pass').click();
  await shown('Pass ends on 7 February');
  await button(page, 'Undo cancellation').click();
  await shown('Pass renews on 7 February');

  server.standIns.payments.next = 'decline';
  server.clock.set('2031-02-07T19:00+09:00');
  await server.runJob(renewPasses);
  await expect.poll(() => viewer.call(billingApi.pass)).toMatchObject({ state: 'renewal_failed' });
  await page.goto('/');
  await shown('Your pass could not be renewed');
  await button(page, 'See my pass').click();
  await shown('Renewal failed. Pass ends on 7 February');

  server.clock.set('2031-02-10T09:00+09:00');
  await page.reload();
  await button(page, 'Subscribe again for ₩9,900 a month').click();
  await shown('Pass renews on 10 March');
});

test('an editor sets the name and price of the pass', async ({ page, server }) => {
  await openAs(page, await server.signIn({ role: 'editor' }), '/editor/pass');
  await page.getByLabel('Plan name').fill('Premium');
  await page.getByLabel('Price a month').fill('0');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter 100 or more')).toBeVisible();

  await page.getByLabel('Price a month').fill('12,900');
  await expectGlimpse(page, /Saved/, () => button(page, 'Save').click());
  await page.goto('/pass');
  await expect(page.getByRole('heading', { name: 'Premium' })).toBeVisible();
  await expect(button(page, 'Subscribe for ₩12,900 a month')).toBeVisible();
});
