import { refuse, rewrite } from './states';

const passIs =
  (state, changes = {}) =>
  async ({ page, open }) => {
    await rewrite(page, '**/api/pass', (pass) => ({ ...pass, state }));
    await open(changes);
  };

async function comeBackFromPaying({ page, visit }, status) {
  const order = { id: 'a', kind: 'pass', titleId: null, name: '', amount: 0, status, createdAt: new Date() };
  await page.route('**/api/orders/a', (route) => route.fulfill({ json: order }));
  await visit({ path: () => '/pass?order=a' });
}

export const PAYING = [
  {
    name: 'Pass offer',
    as: 'newcomer',
    path: () => '/pass',
    states: {
      async 'from Home'({ page, open, control, shown }) {
        await open({ path: () => '/' });
        await page.getByRole('button', { name: 'Noon Train' }).click();
        await control('Play').click();
        await shown('Live TV with chat');
      },
      async pending(guide) {
        await guide.page.clock.install();
        await comeBackFromPaying(guide, 'pending');
        await guide.shown('Confirming your payment');
        await guide.snap('confirming');
        await guide.page.clock.fastForward(30_000);
        await guide.shown('Payment pending');
      },
      async declined(guide) {
        await comeBackFromPaying(guide, 'declined');
        await guide.shown('Payment not completed');
      },
    },
  },
  {
    name: 'Pass',
    path: () => '/pass',
    sheets: ['Cancel pass'],
    fetches: false,
    states: {
      cancelled: passIs('cancelled'),
      lapsed: passIs('lapsed'),
      'renewal failed': passIs('renewal_failed'),
      'renewal notice': passIs('renewal_failed', { path: () => '/' }),
    },
  },
  {
    name: 'Purchase',
    path: ({ film }) => `/buy/${film.id}`,
    states: {
      owned: ({ open }) => open({ path: ({ others }) => `/buy/${others.at(-1).id}` }),
      async 'price changed'({ page, open, control, shown }) {
        await refuse(page, '**/api/checkout', 'price_changed');
        await open({ as: 'newcomer' });
        await control('Pay ₩10,000').click();
        await shown('The price has changed');
      },
    },
  },
];
