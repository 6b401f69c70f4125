import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import { useId } from 'react';
import { queryClient } from './query-client';

/**
 * Ignores a repeat of what it is still doing. A busy button is not enough: a second tap can come before the render
 * that disables it, and Enter goes around it.
 */
export function useSingleMutation<Data, Variables = void>(
  options: UseMutationOptions<Data, Error, Variables>,
): UseMutationResult<Data, Error, Variables> {
  const mutationKey = [useId()];
  const mutation = useMutation({ ...options, mutationKey });
  return {
    ...mutation,
    mutate(...given) {
      const repeats = queryClient.isMutating({
        mutationKey,
        predicate: ({ state }) => JSON.stringify(state.variables) === JSON.stringify(given[0]),
      });
      if (!repeats) mutation.mutate(...given);
    },
  };
}
