import type { ErrorCode, FieldError, SessionEndReason } from '@folego/core';

interface ErrorDetails {
  errors?: FieldError[];
  holdUntil?: string | null;
  sessionEndReason?: SessionEndReason;
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {}
  ) {
    super(message);
  }
}
