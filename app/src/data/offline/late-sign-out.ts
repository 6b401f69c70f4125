import { authApi } from '@movietv/domain/auth/api';
import { stored } from '@/platform/device-storage';
import { useOnline } from '@/platform/network';
import { call } from '../call';

/** A sign-out that the server has not heard of. It names no account, and opens none. */
export const lateSignOut = stored('sign-out', authApi.signOutLate.body);

/** One that fails is sent again on reconnecting, and at the next start. */
export async function sendLateSignOut(): Promise<void> {
  const body = await lateSignOut.load();
  if (body) await Promise.allSettled([call(authApi.signOutLate, { body }).then(() => lateSignOut.remove())]);
}

useOnline.subscribe((online) => online && void sendLateSignOut());
