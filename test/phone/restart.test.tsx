import { authApi } from '@movietv/domain/auth/api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { beginSession, useSession } from '@/data/session';
import { getItemAsync, keychain } from './stand-ins/keychain';
import { openApp } from './support/phone';

afterEach(() => void (keychain.phoneIsLocked = false));

test.each([
  ['on a locked phone', () => (keychain.phoneIsLocked = true), 'Nothing to watch yet'],
  ["after a reinstall, which iOS's keychain outlasts", () => AsyncStorage.clear(), 'Send code'],
  [
    "with a token that Android's keystore cannot decrypt",
    () => getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt')),
    'Send code',
  ],
])('the app starts %s', async (_, meanwhile, firstWords) => {
  const account = await backend.server.signIn();
  await beginSession({ token: account.token, user: await account.call(authApi.me) });
  useSession.setState(null, true);

  await meanwhile();
  await openApp();

  expect(await screen.findByText(firstWords)).toBeVisible();
});
