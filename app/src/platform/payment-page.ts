import { APP_SCHEME } from '@movietv/domain/billing/api';
import { openAuthSessionAsync } from 'expo-web-browser';

/** The address by which a page outside the app leads to one of its screens. */
export const appAddress = (path: string): string => `${APP_SCHEME}/${path}`;

/** Shows the provider's page in the system's browser sheet, until it leads back or the viewer closes it. */
export async function openPaymentPage(url: string): Promise<'returned' | 'closed'> {
  // Without an ephemeral session, iOS first asks whether the app may use the site "to sign in".
  const { type } = await openAuthSessionAsync(url, appAddress('/'), { preferEphemeralSession: true });
  return type === 'success' ? 'returned' : 'closed';
}
