export const ACCOUNT = [
  {
    name: 'Profile',
    path: () => '/profile',
    sheets: ['Change photo', 'Change nickname', 'Language', 'Request data deletion'],
  },
  {
    name: 'Devices',
    path: () => '/devices',
    views: {
      async crashed({ page, control }) {
        await page.route('**/api/me/devices', (route) => route.fulfill({ json: [null] }));
        await page.reload();
        await control('Go to Home').waitFor();
      },
    },
  },
  { name: 'Pass offer', as: 'newcomer', path: () => '/pass' },
  { name: 'Pass', path: () => '/pass', sheets: ['Cancel pass'] },
  { name: 'Purchase', path: ({ film }) => `/buy/${film.id}` },
  { name: 'Membership', path: () => '/membership' },
  { name: 'Payments', path: () => '/payments' },
];
