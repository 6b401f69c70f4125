export const ENTRANCE = [
  {
    name: 'Sign-in',
    path: () => '/sign-in',
    views: {
      async code({ control }) {
        await control('Mobile number', 'textbox').fill('010-2345-6789');
        await control('Send code').click();
        await control('Six-digit code', 'textbox').waitFor();
      },
    },
  },
  { name: 'Profile setup', as: 'unnamed', path: () => '/sign-in' },
  { name: 'Deletion pending', as: 'leaver', path: () => '/sign-in' },
  { name: 'Not found', path: () => '/nowhere' },
];
