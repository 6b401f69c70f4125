import { authApi, type Me } from '@movietv/domain/auth/api';
import { useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { call } from './call';
import { keyOf } from './queries';
import { updateSessionUser } from './session';

/** The guards provide it, so a screen behind them always has an account, even while it is signing out. */
export const MeContext = createContext<Me | null>(null);

export function useMe(): Me {
  const me = use(MeContext);
  if (!me) throw new Error('useMe was called outside the guards');
  return me;
}

/** Picks up what changed elsewhere, such as a new role, on opening the app and on returning to it. */
export function useFreshAccount(): void {
  useQuery({
    queryKey: keyOf(authApi.me),
    // Here, and not from the cached answer, which may be older than a change made on this device.
    async queryFn({ signal }) {
      const user = await call(authApi.me, { signal });
      updateSessionUser(user);
      return user;
    },
  });
}
