import { ApiError, errorStatuses, type ErrorCode, type ErrorDetails } from '@movietv/domain/errors';
import { t } from 'i18next';
import type { z } from 'zod';
import { formatDuration } from './format';

/** A code's sentence may use any of its details, and `{{wait}}` for `retryAfterSec` in words. */
export function describeCode(code: ErrorCode, details: ErrorDetails = {}): string {
  return t(`error.${code}`, { replace: { wait: formatDuration(details.retryAfterSec ?? 0), ...details } });
}

export function describeError(error: unknown): string {
  return error instanceof ApiError ? describeCode(error.code, error.details) : describeCode('server_error');
}

/** Words for a value that a schema refused. A refinement names its own with `params: { code }`. */
export function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'custom' && String(issue.params?.code) in errorStatuses) {
    return describeCode(issue.params?.code as ErrorCode, issue.params);
  }
  if ((issue.input ?? '') === '') return t('field.required');
  switch (issue.code) {
    case 'too_small':
      return t(issue.origin === 'string' ? 'field.tooShort' : 'field.tooSmall', {
        limit: String(issue.minimum),
      });
    case 'too_big':
      return t(issue.origin === 'string' ? 'field.tooLong' : 'field.tooBig', {
        limit: String(issue.maximum),
      });
    case 'invalid_type':
      if (issue.expected === 'int') return t('field.wholeNumber');
      return t(issue.expected === 'number' ? 'field.number' : 'field.invalid');
    default:
      return t('field.invalid');
  }
}
