import { isBodyRequired, type FieldError } from '@folego/core';
import type { z } from 'zod';
import { ApiError } from '../errors/apiError';
import { createFieldError } from '../errors/fieldErrors';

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

export function parseRequestBody(schema: z.ZodType, json: unknown): unknown {
  if (json === undefined && isBodyRequired(schema)) {
    throw new ApiError(
      'VALIDATION_FAILED',
      'body: is required, with Content-Type application/json'
    );
  }
  return parseRequestPart(schema, json, 'body');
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
