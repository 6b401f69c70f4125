import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { Role } from '@movietv/domain/endpoint';
import { ApiError } from '@movietv/domain/errors';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Settings } from '../../settings';
import { bearerToken, requireRole } from './viewer';

/** A file is held in memory and decoded, which costs as much as thousands of other requests. */
export const FILES_A_MINUTE = 10;

/** Sets `request.viewer`, and refuses a caller who lacks the role or asks too often. */
export type Admit = (request: FastifyRequest, role: Role, counted?: 'requests' | 'files') => Promise<void>;

/** An IPv6 client has a whole /64 to choose from, so that is its address. */
export const clientAddress = (request: FastifyRequest): string => normalizeIP(request.ip, 64);

/** A signed-in caller is counted by account, because a carrier puts thousands of phones behind one address. */
export async function createAdmission(http: FastifyInstance, settings: Settings): Promise<Admit> {
  await http.register(rateLimit, {
    global: false,
    timeWindow: '1 minute',
    cache: 100_000,
    keyGenerator: (request) => request.viewer?.id ?? clientAddress(request),
    max: (request) => (request.viewer ? settings.REQUESTS_PER_ACCOUNT : settings.REQUESTS_PER_ADDRESS),
    // Dropping a season on a series sends a few requests for each file at once.
    allowList: (request) => request.viewer?.role === 'editor',
  });
  const count = { requests: http.createRateLimit(), files: http.createRateLimit({ max: FILES_A_MINUTE }) };

  return async (request, role, counted = 'requests') => {
    if (role !== 'anyone')
      request.viewer = (await http.findViewer(bearerToken(request.headers.authorization))) ?? null;
    const limit = await count[counted](request);
    if (!limit.isAllowed && limit.isExceeded)
      throw new ApiError('too_many_requests', { retryAfterSec: limit.ttlInSeconds });
    if (role !== 'anyone') requireRole(request.viewer, role);
  };
}
