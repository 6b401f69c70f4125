import { createClient, type Call } from '@movietv/domain/client';
import type { Answer, Endpoint } from '@movietv/domain/endpoint';
import { isApiError } from '@movietv/domain/errors';
import { recheckNetwork } from '@/platform/network';
import { withDeadline } from '@/platform/request-deadline';
import { SERVER_ORIGIN } from '@/platform/server-address';
import { forgetSession, useSession } from './session';

/** Calls an endpoint as whoever is signed in. */
export const call: Call = async (endpoint, ...[request]) => {
  const token = useSession.getState()?.token;
  const client = createClient({ origin: SERVER_ORIGIN, token });
  const send = (signal?: AbortSignal): Promise<unknown> => client<Endpoint>(endpoint, { ...request, signal });
  try {
    // A file takes as long as the connection needs.
    const answer = await (endpoint.file ? send(request?.signal) : withDeadline(request?.signal, send));
    return answer as Answer<typeof endpoint>;
  } catch (error) {
    if (isApiError(error, 'unreachable') && !request?.signal?.aborted) recheckNetwork();
    // A late refusal of an earlier sign-in must not end the present one.
    if (isApiError(error, 'sign_in_required') && token && token === useSession.getState()?.token)
      await forgetSession();
    throw error;
  }
};
