import type { ErrorCode, FieldError } from '@folego/core';

export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: { errors?: FieldError[]; retryAfterSeconds?: number } = {}
  ) {
    super(message);
  }
}
