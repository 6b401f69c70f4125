import { authApi } from '@movietv/domain/auth/api';
import { billingApi } from '@movietv/domain/billing/api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { keyOf } from '@/data/queries';
import { queryClient } from '@/data/query-client';
import { beginSession, forgetSession } from '@/data/session';
import { rememberedTracks } from '@/panels/playback/remembered-tracks';

async function signIn() {
  const account = await backend.server.signIn();
  await beginSession({ token: account.token, user: await account.call(authApi.me) });
}

afterEach(forgetSession);

test('the choice of subtitles goes with the account that made it', async () => {
  await signIn();
  rememberedTracks.setState({ subtitles: { language: 'ko', name: '한국어' } });
  expect(await AsyncStorage.getAllKeys()).toContainEqual(expect.stringMatching(/tracks$/));

  await forgetSession();

  expect(rememberedTracks.getState()).toEqual({ audio: null, subtitles: null });
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('an answer that comes after signing out does not reach the next account', async () => {
  await signIn();
  await forgetSession();
  queryClient.setQueryData(keyOf(billingApi.pass), { state: 'cancelled' });

  await signIn();

  expect(queryClient.getQueryData(keyOf(billingApi.pass))).toBeUndefined();
});
