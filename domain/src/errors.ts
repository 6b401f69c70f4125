import { z } from 'zod';
import { authErrors } from './auth/errors';
import { billingErrors } from './billing/errors';
import { catalogErrors } from './catalog/errors';
import { chatErrors } from './chat/errors';
import { clipsErrors } from './clips/errors';
import { liveErrors } from './live/errors';
import { mediaErrors } from './media/errors';
import { playbackErrors } from './playback/errors';

export const commonErrors = {
  invalid_input: 400,
  sign_in_required: 401,
  forbidden: 403,
  not_found: 404,
  edit_conflict: 409,
  too_large: 413,
  too_many_requests: 429,
  server_error: 500,
  unreachable: 503,
  storage_full: 507,
} as const;

/** Every error code, with its HTTP status. The app turns codes into words. */
export const errorStatuses = {
  ...commonErrors,
  ...authErrors,
  ...mediaErrors,
  ...catalogErrors,
  ...billingErrors,
  ...clipsErrors,
  ...liveErrors,
  ...chatErrors,
  ...playbackErrors,
} as const;

export type ErrorCode = keyof typeof errorStatuses;

const errorDetails = z.looseObject({
  retryAfterSec: z.number().optional(),
  fields: z.record(z.string(), z.string()).optional().describe('What is wrong with each refused field'),
});

/** Facts that go with a code. The app puts them into the code's sentence. */
export type ErrorDetails = z.output<typeof errorDetails>;

export const errorBody = z.object({
  // An app that is older than the server may meet a code that it does not know.
  code: z.enum(Object.keys(errorStatuses) as ErrorCode[]).catch('server_error'),
  details: errorDetails,
});

export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, details: ErrorDetails = {}, options?: ErrorOptions) {
    super(code, options);
    this.code = code;
    this.details = details;
  }
}

export const isApiError = (error: unknown, ...codes: ErrorCode[]): error is ApiError =>
  error instanceof ApiError && codes.includes(error.code);

/** Of a request for something by its id. An id from a link that was cut short names nothing either. */
export const isMissing = (error: unknown): boolean => isApiError(error, 'not_found', 'invalid_input');

/** For `executeTakeFirstOrThrow(notFound)`. A row that the caller may not see is not found either. */
export const notFound = (): ApiError => new ApiError('not_found');
