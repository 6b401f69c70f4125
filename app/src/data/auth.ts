import { authApi, type Me } from '@movietv/domain/auth/api';
import { createContext, use, useEffect } from 'react';
import { call } from './call';
import { useEndpoint } from './queries';
import { forgetSession, updateSessionUser } from './session';

/** The guards provide it, so a screen behind them always has an account, even while it is signing out. */
export const MeContext = createContext<Me | null>(null);

export function useMe(): Me {
  const me = use(MeContext);
  if (!me) throw new Error('useMe was called outside the guards');
  return me;
}

/** Picks up what changed elsewhere, such as a new role, on opening the app and on returning to it. */
export function useFreshAccount(): void {
  const { data } = useEndpoint(authApi.me, {});
  useEffect(() => {
    if (data) updateSessionUser(data);
  }, [data]);
}

/** The device forgets the account at once, whether or not the server can be told. */
export async function signOut(): Promise<void> {
  await Promise.allSettled([call(authApi.signOut), forgetSession()]);
}
