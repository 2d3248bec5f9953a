import type { ErrorCode, errorResponseSchema } from '@folego/core';
import type { z } from 'zod';

export type RequestErrorCode = ErrorCode | 'NETWORK_ERROR' | 'INVALID_RESPONSE';

type ErrorDetails = Omit<
  z.infer<typeof errorResponseSchema>,
  'code' | 'message'
>;

export class RequestError extends Error {
  override readonly name = 'RequestError';
  readonly code: RequestErrorCode;
  /** Null when no valid API response arrived. */
  readonly status: number | null;
  /** The error body's other fields, such as `holdUntil`. */
  readonly details: ErrorDetails;

  constructor(
    code: RequestErrorCode,
    status: number | null,
    details: ErrorDetails = {}
  ) {
    super(`Request failed with code ${code} and status ${status}.`);
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, code: RequestErrorCode): boolean {
  return error instanceof RequestError && error.code === code;
}

/**
 * Whether the API answered 4xx to the request itself. After any other error the request may have
 * taken effect, or can be sent again: `APP_UPDATE_REQUIRED` refuses only the app's version.
 */
export function isRefusal(error: unknown): boolean {
  return (
    error instanceof RequestError &&
    error.status !== null &&
    error.status < 500 &&
    error.code !== 'APP_UPDATE_REQUIRED'
  );
}
