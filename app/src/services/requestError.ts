import type { ErrorCode } from '@folego/core';

export type RequestErrorCode = ErrorCode | 'NETWORK_ERROR';

export class RequestError extends Error {
  override readonly name = 'RequestError';
  readonly code: RequestErrorCode;
  /** Null when no valid API response arrived. */
  readonly status: number | null;
  /** When a `SECURITY_HOLD` ends. Null for a hold with no end, and for every other code. */
  readonly holdUntil: string | null;

  constructor(
    code: RequestErrorCode,
    status: number | null,
    holdUntil: string | null = null
  ) {
    super(`Request failed with code ${code} and status ${status}.`);
    this.code = code;
    this.status = status;
    this.holdUntil = holdUntil;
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
