import { screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { redirectSystemPath } from '@/app/+native-intent';
import { expo } from '../../app/app.json';
import { openApp, tap } from './support/phone';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const { server } = backend;

test('closing the payment sheet completes nothing, and paying in it leads back into the app and on', async () => {
  await openApp(await server.signIn(), '/pass?next=/payments');
  jest.spyOn(server.standIns.payments, 'startCheckout').mockResolvedValueOnce({ url: server.origin });
  openAuthSessionAsync.mockResolvedValueOnce({ type: 'cancel' });
  await tap('Subscribe for ₩9,900 a month');
  await screen.findByText('Payment not completed');

  let link;
  openAuthSessionAsync.mockImplementationOnce(async (url) => {
    link = (await backend.node.fetch(url, { redirect: 'manual' })).headers.get('location');
    return { type: 'success', url: link };
  });
  await tap('Subscribe for ₩9,900 a month');
  await screen.findByText('Paid');

  expect(link).toMatch(`${expo.scheme}://pass?next=%2Fpayments&order=`);
  expect(link).toMatch(openAuthSessionAsync.mock.lastCall[1]);
  expect(redirectSystemPath({ path: link, initial: false })).toBeNull();
  expect(redirectSystemPath({ path: link, initial: true })).toBe(link);
});
