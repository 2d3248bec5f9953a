import type { ErrorCode, FieldError } from '@folego/core';
import type { z } from 'zod';
import { ApiError } from './errors';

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

/** Parses one part of a request. `partName` names the field when the whole part is invalid. */
export function parseRequestPart<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
  partName: string
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw createFieldError(
    result.error.issues.map((issue) => convertIssue(issue, partName))
  );
}

function convertIssue(
  { path, message }: z.core.$ZodIssue,
  partName: string
): FieldError {
  const [arrayName, index, ...rowPath] = path;
  return typeof index === 'number'
    ? { index, field: rowPath.join('.') || String(arrayName), reason: message }
    : { field: path.join('.') || partName, reason: message };
}
