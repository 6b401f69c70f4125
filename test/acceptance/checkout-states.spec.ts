import { insertNewRelease, ordersOf } from '../support/billing';
import { button, expect, openAs, test } from '../support/browser-test';
import { expectGlimpse } from '../support/glimpse';

test('a declined payment says so, and a changed price is shown before it is paid', async ({
  page,
  server,
}) => {
  const [viewer, film] = [await server.signIn(), await insertNewRelease(server)];
  server.standIns.payments.next = 'decline';
  await openAs(page, viewer, `/buy/${film.id}`);
  await button(page, 'Pay ₩10,000').click();
  await expect(page.getByText('Payment not completed')).toBeVisible();

  await server.db.updateTable('titles').set({ price: 11_000 }).execute();
  await button(page, 'Pay ₩10,000').click();
  await expect(page.getByText('The price has changed')).toBeVisible();
  await button(page, 'Pay ₩11,000').click();
  await expect(page.getByText('You own this film')).toBeVisible();

  await page.goto('/payments');
  await expect(page.getByText(/^(₩[\d,]+|Paid|Not completed)$/)).toHaveText([
    '₩11,000',
    'Paid',
    '₩10,000',
    'Not completed',
  ]);
});

test('a slow payment is pending after 30 s, and unlocks after the viewer has left', async ({
  page,
  server,
}) => {
  const viewer = await server.signIn();
  server.standIns.payments.next = 'wait';
  await page.clock.install();
  await openAs(page, viewer, '/pass');
  await button(page, 'Subscribe for ₩9,900 a month').click();
  await expect(page.getByText('Confirming your payment…')).toBeVisible();
  await page.clock.fastForward(30_000);
  await expect(page.getByText('Payment pending')).toBeVisible();

  await button(page, 'Back').click();
  await expect(page.getByText('Nothing to watch yet')).toBeVisible();
  await expectGlimpse(page, /Payment received for MovieTV Pass/, async () => {
    await server.standIns.payments.approveWaiting();
    await page.clock.fastForward(10_000);
  });
  expect(await ordersOf(viewer)).toMatchObject([{ status: 'paid' }]);
});
