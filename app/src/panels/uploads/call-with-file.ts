import type { Answer, Endpoint, Input } from '@movietv/domain/endpoint';
import { ApiError } from '@movietv/domain/errors';
import { call } from '@/data/call';
import type { PickedFile } from '@/platform/picked-file';

type FileEndpoint = Endpoint & Required<Pick<Endpoint, 'file'>>;

/** Sends a picture or a text file in one request. One over the endpoint's limit is refused before it is read. */
export async function callWithFile<E extends FileEndpoint>(
  endpoint: E,
  request: Input<E> & { file: PickedFile },
): Promise<Answer<E>> {
  if (request.file.size > endpoint.file.maxBytes) throw new ApiError('too_large');
  const withBytes: object = { ...request, file: await request.file.read() };
  return call<Endpoint>(endpoint, withBytes) as Promise<Answer<E>>;
}
