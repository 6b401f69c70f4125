import { authApi } from '@movietv/domain/auth/api';
import { createClient } from '@movietv/domain/client';

/** What the web app keeps in `localStorage` once it has signed in and been given `token`. */
export async function signedInStorage(
  origin: string,
  token: string,
): Promise<{ name: string; value: string }[]> {
  const kept = { token, 'account/user': await createClient({ origin, token })(authApi.me) };
  return Object.entries(kept).map(([name, value]) => ({ name, value: JSON.stringify(value) }));
}
