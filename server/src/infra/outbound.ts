import { ApiError } from '@movietv/domain/errors';
import got, { HTTPError, RequestError } from 'got';
import {
  RequestFilteringHttpAgent,
  RequestFilteringHttpsAgent,
  type RequestFilteringAgentOptions,
} from 'request-filtering-agent';
import type { Settings } from '../settings';

const MAX_REDIRECTS = 5;

interface Limits {
  /** After any decompression. */
  maxBytes: number;
  /** For the whole download, redirects included. */
  timeoutSec: number;
  headers?: Record<string, string>;
}

interface Download {
  body: Buffer;
  status: number;
  /** Where the redirects ended. */
  url: string;
}

/** Fails with `address_private`, `address_unreachable`, `address_failed` or `too_large`. */
export type Outbound = (url: string, limits: Limits) => Promise<Download>;

/** The one way to fetch an address that an editor gave. Each connection is checked after its DNS lookup. */
export function createOutbound({ PRIVATE_HOSTS }: Pick<Settings, 'PRIVATE_HOSTS'>): Outbound {
  const listed = new Set(PRIVATE_HOSTS.map((host) => host.toLowerCase()));
  const filter: RequestFilteringAgentOptions['filter'] = (address, { host = address, range }) => {
    if (range === 'unicast' || listed.has(host)) return true;
    throw new ApiError('address_private');
  };
  const options = { keepAlive: true, allowPrivateIPAddress: true, allowMetaIPAddress: true, filter };
  const client = got.extend({
    agent: { http: new RequestFilteringHttpAgent(options), https: new RequestFilteringHttpsAgent(options) },
    headers: { 'user-agent': 'MovieTV' },
    maxRedirects: MAX_REDIRECTS,
  });

  return async (url, { maxBytes, timeoutSec, headers }) => {
    try {
      const stream = client.stream(url, { headers, signal: AbortSignal.timeout(timeoutSec * 1000) });
      // Left open, a finished stream would still throw at the deadline, with nobody to catch it.
      const body = await readUpTo(stream, maxBytes).finally(() => stream.destroy());
      return { body, status: stream.response?.statusCode ?? 0, url: stream.response?.url ?? url };
    } catch (error) {
      throw explain(error);
    }
  };
}

async function readUpTo(stream: AsyncIterable<Buffer>, maxBytes: number): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of stream) {
    size += chunk.length;
    if (size > maxBytes) throw new ApiError('too_large');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks, size);
}

/** The client's own errors stay behind: they hold the address, which may be a credential. */
function explain(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof HTTPError)
    return new ApiError('address_failed', { status: error.response.statusCode });
  if (error instanceof RequestError && error.cause instanceof ApiError) return error.cause;
  return new ApiError('address_unreachable');
}
