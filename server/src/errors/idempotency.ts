import { ApiError } from './apiError';

/** Throws unless every field of a repeated `request` equals the `stored` one. */
export function assertSameBody<Body extends object>(
  stored: Body,
  request: Body,
  subject: string
): void {
  const fields = Object.keys(request) as (keyof Body & string)[];
  const changedFields = fields.filter(
    (field) => stored[field] !== request[field]
  );
  if (changedFields.length === 0) return;
  throw new ApiError(
    'IDEMPOTENCY_CONFLICT',
    `${subject} was recorded with a different ${changedFields.join(', ')}`
  );
}
