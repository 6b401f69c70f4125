import { screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { getItemAsync } from 'expo-secure-store';
import { Linking } from 'react-native';
import { fill, openApp, openSheets, tap } from './support/phone';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const { server, node } = backend;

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

test('a photo from the gallery is saved, and its copy is taken off the phone', async () => {
  const copy = new File(Paths.cache, 'picked.png');
  await copy.write(new Uint8Array(await node.readFile(`${__dirname}/../../app/assets/splash.png`)));
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: copy.uri }] });
  await openApp(await server.signIn(), '/profile');
  await tap('Change photo');
  await tap(/^Choose/);

  await waitFor(() => expect(openSheets()).toHaveLength(0));
  expect(copy.exists).toBe(false);
  await tap('Change photo');
  await screen.findByText('Use the default avatar');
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
