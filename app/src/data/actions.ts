import type { Request } from '@movietv/domain/client';
import type { Answer, Endpoint } from '@movietv/domain/endpoint';
import { isApiError } from '@movietv/domain/errors';
import type { UseMutationResult } from '@tanstack/react-query';
import { call } from './call';
import { queryClient } from './query-client';
import { useSingleMutation } from './use-single-mutation';

export type Action<E extends Endpoint> = UseMutationResult<Answer<E>, Error, Request<E>>;

/** Calls an endpoint that changes something. Whatever is on screen is then fetched again. */
export function useAction<E extends Endpoint>(
  endpoint: E,
  onDone?: (answer: Answer<E>) => unknown,
): Action<E> {
  return useSingleMutation({
    mutationFn: (request: Request<E>) => call<Endpoint>(endpoint, request) as Promise<Answer<E>>,
    async onSuccess(answer) {
      await onDone?.(answer);
      void queryClient.invalidateQueries();
    },
    onError(error) {
      if (isApiError(error, 'edit_conflict')) void queryClient.invalidateQueries();
    },
  });
}
