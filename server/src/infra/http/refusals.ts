import { ApiError, errorStatuses } from '@movietv/domain/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { isMissingParent, isUnstorable } from '../database';

/** Every failure leaves as `{ code, details }`. What caused a server error stays in the log. */
export function refuse(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, details } = toApiError(error);
  const status = errorStatuses[code];
  if (status >= 500) request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  if (details.retryAfterSec) reply.header('retry-after', details.retryAfterSec);
  reply.code(status).header('cache-control', 'no-store').type('application/json').send({ code, details });
}

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  const { code, statusCode = 500, message, validationContext } = error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const fields: Record<string, string> = {};
    for (const { instancePath, message = '' } of error.validation) {
      fields[instancePath.slice(1).replaceAll('/', '.') || String(validationContext)] ??= message;
    }
    return new ApiError('invalid_input', { fields });
  }
  if (isUnstorable(error)) return new ApiError('invalid_input');
  if (isMissingParent(error) || statusCode === 404) return new ApiError('not_found');
  if (code === 'ENOSPC') return new ApiError('storage_full');
  if (statusCode === 413) return new ApiError('too_large');
  return statusCode < 500 ? new ApiError('invalid_input', { reason: message }) : new ApiError('server_error');
}
