import { createClient, type Call } from '@movietv/domain/client';
import { isApiError } from '@movietv/domain/errors';
import { recheckNetwork } from '@/platform/network';
import { SERVER_ORIGIN } from '@/platform/server-address';
import { forgetSession, useSession } from './session';

/** Calls an endpoint as whoever is signed in. */
export const call: Call = async (endpoint, ...request) => {
  const token = useSession.getState()?.token;
  try {
    return await createClient({ origin: SERVER_ORIGIN, token })(endpoint, ...request);
  } catch (error) {
    if (isApiError(error, 'unreachable') && !request[0]?.signal?.aborted) recheckNetwork();
    // A late refusal of an earlier sign-in must not end the present one.
    if (isApiError(error, 'sign_in_required') && token && token === useSession.getState()?.token)
      await forgetSession();
    throw error;
  }
};
