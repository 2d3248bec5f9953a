import type { ErrorCode, FieldError } from '@folego/core';
import { ApiError } from './apiError';

const MAX_ERRORS_IN_MESSAGE = 10;
const MAX_LISTED_ERRORS = 1000;
/** A reason can quote input, such as the names of unknown fields. */
const MAX_REASON_LENGTH = 500;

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
  const listedErrors = errors.slice(0, MAX_LISTED_ERRORS).map((error) => ({
    ...error,
    reason: error.reason.slice(0, MAX_REASON_LENGTH),
  }));
  const descriptions = listedErrors
    .slice(0, MAX_ERRORS_IN_MESSAGE)
    .map(
      ({ index, field, reason }) =>
        `${index === undefined ? '' : `row ${index}, `}${field}: ${reason}`
    );
  const omittedCount = errors.length - descriptions.length;
  if (omittedCount > 0)
    descriptions.push(
      `${omittedCount} more; "errors" lists the first ${listedErrors.length}`
    );
  return new ApiError(code, descriptions.join('; '), { errors: listedErrors });
}
