import { disconnect } from '../outage';
import { hold, refuse } from './states';

async function sendCode({ control }, phone = '010-2345-6789') {
  await control('Mobile number', 'textbox').fill(phone);
  await control('Send code').click();
}

export const ENTRANCE = [
  {
    name: 'Sign-in',
    path: () => '/sign-in',
    views: {
      async code(guide) {
        await sendCode(guide);
        await guide.control('Six-digit code', 'textbox').waitFor();
      },
    },
    states: {
      async locked(guide) {
        const { page, open, control, shown, snap } = guide;
        await open();
        await sendCode(guide, '02-123-4567');
        await snap('bad number');
        await sendCode(guide);
        await refuse(page, '**/auth/verify', 'code_incorrect', { triesLeft: 4 });
        await control('Six-digit code', 'textbox').fill('480913');
        await shown('Code incorrect');
        await snap('wrong code');
        await refuse(page, '**/auth/verify', 'sign_in_locked', { retryAfterSec: 600 });
        await control('Six-digit code', 'textbox').fill('480914');
        await shown('Too many wrong codes');
      },
      async slow(guide) {
        await guide.page.clock.install();
        await guide.open();
        await hold(guide.page, '**/auth/code');
        await sendCode(guide);
        await guide.page.clock.fastForward(15_000);
        await guide.shown('longer than usual');
      },
      async offline(guide) {
        await guide.open();
        await disconnect(guide.page);
        await sendCode(guide);
        await guide.shown('You are offline');
      },
    },
  },
  {
    name: 'Profile setup',
    as: 'unnamed',
    path: () => '/sign-in',
    states: {
      async refused({ open, control }) {
        await open();
        await control('Save').click();
      },
    },
  },
  { name: 'Deletion pending', as: 'leaver', path: () => '/sign-in' },
  { name: 'Not found', path: () => '/nowhere' },
];
