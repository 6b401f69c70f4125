import { me, type Me } from '@movietv/domain/auth/api';
import { create } from 'zustand';
import { removeStored, stored } from '@/platform/device-storage';
import { clearImageCache } from '@/platform/image-cache/images';
import { tokenStore } from '@/platform/token-store';
import { queryClient } from './query-client';

export interface Session {
  token: string;
  user: Me;
}

/** Whatever is stored under this goes at sign-out. */
export const ACCOUNT_KEYS = 'account/';
const storedUser = stored(`${ACCOUNT_KEYS}user`, me);

export const useSession = create<Session | null>(() => null);

export const isSignedIn = (userId: string): boolean => useSession.getState()?.user.id === userId;

/** For whatever holds an account's data in memory. */
export function onAccountChange(listener: () => void): void {
  useSession.subscribe((session, before) => session?.user.id !== before?.user.id && listener());
}

/** Opens signed in without the network. A token alone is not enough: iOS keeps it after an uninstall. */
export async function restoreSession(): Promise<void> {
  const [token, user] = await Promise.all([tokenStore.load(), storedUser.load()]);
  useSession.setState(token && user ? { token, user } : null, true);
}

export async function beginSession(session: Session): Promise<void> {
  await Promise.all([tokenStore.save(session.token), storedUser.save(session.user)]);
  // An answer for the account before may have arrived after it signed out.
  queryClient.clear();
  useSession.setState(session, true);
}

export function updateSessionUser(user: Me): void {
  if (!isSignedIn(user.id)) return;
  useSession.setState({ user });
  void storedUser.save(user);
}

/** Leaves nothing of the account on this device. */
export async function forgetSession(): Promise<void> {
  useSession.setState(null, true);
  queryClient.clear();
  await Promise.all([tokenStore.remove(), removeStored(ACCOUNT_KEYS)]);
  clearImageCache();
}

// The tabs of a browser share one sign-in, whose user is saved and removed after its token.
storedUser.watch(() => void followOtherTab());

async function followOtherTab(): Promise<void> {
  const userId = useSession.getState()?.user.id;
  await restoreSession();
  if (useSession.getState()?.user.id === userId) return;
  queryClient.clear();
  // This tab may have saved something before it heard.
  if (userId) await removeStored(ACCOUNT_KEYS + userId);
}

/** Set up, and not waiting to be deleted. */
export const isSettled = (user: Me): boolean => user.nickname !== null && user.deletionRequestedAt === null;
