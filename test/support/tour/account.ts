import { disconnect } from '../outage';
import { PAYING } from './paying';
import { empty } from './states';

const PROFILE = {
  name: 'Profile',
  path: () => '/profile',
  sheets: ['Change photo', 'Change nickname', 'Language', 'Request data deletion'],
  fetches: false,
  long: true,
  states: {
    async discard({ open, control }) {
      await open({ as: 'editor' });
      await control('Change nickname').click();
      await control('Nickname', 'textbox').fill('새 이름');
      await control('Close').click();
    },
    async 'help line'({ open, control }) {
      await open();
      await control('Call help line').click();
      await control('Copy number').waitFor();
    },
    async 'sign-out'({ page, open, control, shown }) {
      await open({ path: () => '/' });
      await disconnect(page);
      await control('Liked').click();
      await shown('You are offline');
      await control('My', 'tab').click();
      await control('Profile').click();
      await control('Sign out').click();
    },
  },
};

export const ACCOUNT = [
  PROFILE,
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
  ...PAYING,
  {
    name: 'Membership',
    path: () => '/membership',
    fetches: false,
    states: {
      remove: ({ open, control }) => open().then(() => control('Remove number').click()),
      async saved({ world, open, control, shown }) {
        const viewer = await world.server.signIn();
        await open({ as: viewer, path: () => '/profile' });
        await control('Membership number').click();
        await control('Membership number', 'textbox').fill(viewer.phone.slice(-8));
        await control('Save').click();
        await shown('Membership saved');
      },
      async refused({ open, control, shown, snap }) {
        await open({ as: 'newcomer' });
        await snap('empty');
        await control('Membership number', 'textbox').fill('0000-0000');
        await control('Save').click();
        await shown('does not know this number');
      },
    },
  },
  { name: 'Payments', path: () => '/payments', states: { empty } },
];
