import type { ErrorCode } from '@folego/core';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import {
  isDatabaseUnavailable,
  isDeletedAccountReference,
} from '../database/errors';
import { ApiError } from '../errors/apiError';
import { describeRequest } from './requestLog';

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  VALIDATION_FAILED: 400,
  UNAUTHENTICATED: 401,
  INVALID_CREDENTIALS: 401,
  SMS_CODE_INVALID: 401,
  SMS_CODE_EXPIRED: 401,
  SMS_VERIFICATION_REQUIRED: 403,
  NOT_FOUND: 404,
  IDEMPOTENCY_CONFLICT: 409,
  PAYROLL_CONFLICT: 409,
  LEDGER_CONFLICT: 409,
  BILL_NOT_EDITABLE: 409,
  BILL_NOT_PAYABLE: 409,
  BOLETO_ALREADY_PAID: 409,
  PAYLOAD_TOO_LARGE: 413,
  BILL_LIMIT_REACHED: 422,
  BOLETO_REQUIRED: 422,
  AMOUNT_CHANGED: 422,
  EMPLOYMENT_NOT_LINKED: 422,
  BENEFIT_DISABLED: 422,
  BENEFITS_PAUSED: 422,
  SECURITY_HOLD: 422,
  PAYROLL_CUTOFF: 422,
  PAYROLL_DATA_STALE: 422,
  PAYROLL_DATA_INVALID: 422,
  LIMIT_REACHED: 422,
  AMOUNT_TOO_LOW: 422,
  INSUFFICIENT_BALANCE: 422,
  PERSONAL_LIMIT_REACHED: 422,
  DESTINATION_MISSING: 422,
  DESTINATION_CHANGED: 422,
  FEE_CHANGED: 422,
  APP_UPDATE_REQUIRED: 426,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  SERVICE_UNAVAILABLE: 503,
  SMS_UNAVAILABLE: 503,
};

/** Express and its body parser set `status` on the errors that the request caused. */
function convertToApiError(
  error: Error & { status?: number; limit?: number }
): ApiError {
  if (error instanceof ApiError) return error;
  if (error.status === 413) {
    return new ApiError(
      'PAYLOAD_TOO_LARGE',
      `The request body exceeds ${error.limit} bytes`
    );
  }
  if (error.status === 400 || error.status === 415) {
    return new ApiError(
      'VALIDATION_FAILED',
      `The request is malformed: ${error.message}`
    );
  }
  if (isDeletedAccountReference(error))
    return new ApiError('UNAUTHENTICATED', 'The account has been deleted');
  if (isDatabaseUnavailable(error)) {
    return new ApiError(
      'SERVICE_UNAVAILABLE',
      'The database is unavailable; repeat the request'
    );
  }
  return new ApiError('INTERNAL_ERROR', 'The request failed unexpectedly');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const { code, message, details } = convertToApiError(error);
    const status = STATUS_BY_CODE[code];
    if (status >= 500) {
      logger.error({ error, ...describeRequest(request) }, 'Request failed');
    }
    // A download that fails has already been aborted.
    if (response.destroyed) return;

    const { retryAfterSeconds, ...fields } = details;
    if (retryAfterSeconds !== undefined) {
      response.set('Retry-After', String(retryAfterSeconds));
    }
    response.status(status).json({ code, message, ...fields });
  };
}
