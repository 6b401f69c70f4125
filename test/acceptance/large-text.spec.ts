import { billingApi } from '@movietv/domain/billing/api';
import { fit } from '../screens/fit-window';
import { inspectPage } from '../screens/layout-faults';
import { insertNewRelease } from '../support/billing';
import { expect, openAs, test } from '../support/browser-test';
import { openTab } from '../support/tabs';

test('a small phone with a notch and text at 200% has nothing cut off', async ({ page, context, server }) => {
  const viewer = await server.signIn();
  await viewer.call(billingApi.saveMembership, { body: { membershipNo: '12345678' } });
  await insertNewRelease(server);
  await openAs(page, viewer, '/my?tab=clips');
  const chosenTab = page.getByText('My Clips', { exact: true });
  await expect(chosenTab).toHaveCSS('font-size', '15px');

  await fit(page, await context.newCDPSession(page), {
    width: 320,
    height: 568,
    insets: { top: 47 },
    text: 200,
  });
  await expect(chosenTab).toHaveCSS('font-size', '30px');
  await expect(chosenTab).toBeInViewport({ ratio: 0.99 });

  await openTab(page, 'Home');
  await expect(page.getByText('₩10,000')).toBeVisible();
  await expect.poll(async () => (await page.evaluate(inspectPage)).faults).toEqual([]);
  await expect
    .poll(async () => (await page.getByText('MovieTV', { exact: true }).boundingBox()).y)
    .toBeGreaterThan(47);
});
