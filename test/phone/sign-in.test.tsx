import { screen } from '@testing-library/react-native';
import { launchCameraAsync } from 'expo-image-picker';
import { getItemAsync } from 'expo-secure-store';
import { Linking } from 'react-native';
import { fill, openApp, tap } from './support/phone';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchCameraAsync: jest.fn(),
}));

const { server } = backend;

test('a new viewer signs in, denies the camera, and goes on with the default avatar', async () => {
  await openApp();
  await fill('Mobile number', '010 2345 6789');
  await tap('Send code');
  await screen.findByLabelText('Six-digit code');
  await fill('Six-digit code', server.standIns.sms.texts[0].text);

  await tap('Change photo');
  await tap('Take a photo');
  await screen.findByText(/The camera is off/);
  expect(launchCameraAsync).not.toHaveBeenCalled();
  await tap('Close');
  await fill('Nickname', '소라');
  await tap('Save');

  await screen.findByText('Nothing to watch yet');
  expect(await getItemAsync('token')).toMatch(/^mtv_/);
  expect(await server.db.selectFrom('users').select(['nickname', 'photoKey']).execute()).toEqual([
    { nickname: '소라', photoKey: null },
  ]);
});

test('the help line opens the dialer, and shows its number on a device that has none', async () => {
  const openURL = jest
    .spyOn(Linking, 'openURL')
    .mockResolvedValueOnce(true)
    .mockRejectedValueOnce(new Error('No dialer'));
  await openApp();
  await tap('Call help line');
  expect(openURL).toHaveBeenCalledWith('tel:0200000000');
  expect(screen.queryByText('02-0000-0000')).toBeNull();

  await tap('Call help line');
  expect(await screen.findByText('02-0000-0000')).toBeVisible();
});
