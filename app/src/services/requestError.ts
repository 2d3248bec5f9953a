import type { ErrorCode } from '@folego/core';

export type RequestErrorCode = ErrorCode | 'NETWORK_ERROR';

export class RequestError extends Error {
  override readonly name = 'RequestError';
  readonly code: RequestErrorCode;
  /** Null when no valid API response arrived. */
  readonly status: number | null;

  constructor(code: RequestErrorCode, status: number | null) {
    super(`Request failed with code ${code} and status ${status}.`);
    this.code = code;
    this.status = status;
  }
}

export function hasErrorCode(error: unknown, code: RequestErrorCode): boolean {
  return error instanceof RequestError && error.code === code;
}

/** Whether the API answered 4xx. After any other error the request may have taken effect. */
export function isRefusal(error: unknown): boolean {
  return (
    error instanceof RequestError && error.status !== null && error.status < 500
  );
}
