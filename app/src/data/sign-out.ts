import { authApi } from '@movietv/domain/auth/api';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { call } from './call';
import { lateSignOut } from './offline/late-sign-out';
import { forgetSession, useSession } from './session';

/** The device forgets the account at once. A server that cannot be told now is told later. */
export async function signOut(): Promise<void> {
  const session = useSession.getState();
  if (session) await Promise.allSettled([tellServer(session.token), forgetSession()]);
}

async function tellServer(token: string): Promise<void> {
  try {
    await call(authApi.signOut);
  } catch {
    await lateSignOut.save({ tokenHash: await digestStringAsync(CryptoDigestAlgorithm.SHA256, token) });
  }
}
