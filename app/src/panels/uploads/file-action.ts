import type { Answer, Endpoint, Input } from '@movietv/domain/endpoint';
import { ApiError } from '@movietv/domain/errors';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { call } from '@/data/call';
import { queryClient } from '@/data/query-client';
import type { PickedFile } from '@/platform/picked-file';

type FileEndpoint = Endpoint & Required<Pick<Endpoint, 'file'>>;
type FileRequest<E extends FileEndpoint> = Input<E> & { file: PickedFile };

/** Sends a picture or a text file in one request. One over the endpoint's limit is refused before it is read. */
export async function callWithFile<E extends FileEndpoint>(
  endpoint: E,
  request: FileRequest<E>,
): Promise<Answer<E>> {
  if (request.file.size > endpoint.file.maxBytes) throw new ApiError('too_large');
  const withBytes: object = { ...request, file: await request.file.read() };
  return call<Endpoint>(endpoint, withBytes) as Promise<Answer<E>>;
}

/** `useAction` for an endpoint that takes a file. */
export function useFileAction<E extends FileEndpoint>(
  endpoint: E,
  onDone?: (answer: Answer<E>) => void,
): UseMutationResult<Answer<E>, Error, FileRequest<E>> {
  return useMutation({
    mutationFn: (request: FileRequest<E>) => callWithFile(endpoint, request),
    onSuccess: (answer) => onDone?.(answer),
    onSettled: () => queryClient.invalidateQueries(),
  });
}
