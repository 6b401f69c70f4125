import type { Answer, Endpoint, Input } from './endpoint';
import { ApiError, errorBody } from './errors';

export interface Connection {
  origin: string;
  token?: string;
}

type FileBody = NonNullable<RequestInit['body']>;

/** `keepalive` lets a request outlive the web page that sent it. */
interface FetchOptions {
  signal?: AbortSignal;
  keepalive?: boolean;
}

export type Request<E extends Endpoint> = Input<E> &
  (E extends { file: object } ? { file: FileBody } : unknown) &
  FetchOptions;

export type Call = <E extends Endpoint>(
  endpoint: E,
  ...request: object extends Request<E> ? [Request<E>?] : [Request<E>]
) => Promise<Answer<E>>;

type Values = Record<string, string | number | boolean | undefined>;

interface AnyRequest extends FetchOptions {
  params?: Values;
  query?: Values;
  body?: unknown;
  file?: FileBody;
}

/** A typed caller for declared endpoints. Every failure is an `ApiError`, a dead network included. */
export function createClient({ origin, token }: Connection): Call {
  return (async (endpoint: Endpoint, request: AnyRequest = {}): Promise<unknown> => {
    const headers: Record<string, string> = {};
    if (token) headers.authorization = `Bearer ${token}`;
    if (endpoint.body) headers['content-type'] = 'application/json';
    if (endpoint.file) headers['content-type'] = 'application/octet-stream';
    const body = request.file ?? JSON.stringify(request.body);

    let refusal;
    try {
      const init = {
        method: endpoint.method,
        headers,
        body,
        signal: request.signal,
        keepalive: request.keepalive,
      };
      const response = await fetch(origin + addressOf(endpoint, request), init);
      if (response.status === 204) return undefined;
      if (response.ok) return await response.json();
      refusal = errorBody.parse(await response.json());
    } catch (cause) {
      // An answer that is not ours, such as a proxy's error page, also means that we were not reached.
      throw new ApiError('unreachable', {}, { cause });
    }
    throw new ApiError(refusal.code, refusal.details);
  }) as Call;
}

function addressOf({ path }: Endpoint, { params = {}, query = {} }: AnyRequest): string {
  const filled = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return pairs.length > 0 ? `${filled}?${pairs.join('&')}` : filled;
}
