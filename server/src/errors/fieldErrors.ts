import type { ErrorCode, FieldError } from '@folego/core';
import { ApiError } from './apiError';

const MAX_ERRORS_IN_MESSAGE = 10;

/** Throws an error that lists `errors`, unless the list is empty. */
export function assertNoFieldErrors(
  errors: FieldError[],
  code?: ErrorCode
): void {
  if (errors.length > 0) throw createFieldError(errors, code);
}

export function createFieldError(
  errors: FieldError[],
  code: ErrorCode = 'VALIDATION_FAILED'
): ApiError {
  const descriptions = errors
    .slice(0, MAX_ERRORS_IN_MESSAGE)
    .map(
      ({ index, field, reason }) =>
        `${index === undefined ? '' : `row ${index}, `}${field}: ${reason}`
    );
  const omittedCount = errors.length - descriptions.length;
  if (omittedCount > 0) descriptions.push(`${omittedCount} more in "errors"`);
  return new ApiError(code, descriptions.join('; '), { errors });
}
