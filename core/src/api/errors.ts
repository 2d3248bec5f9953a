import { z } from 'zod';
import { timestampSchema } from '../fields';
import { sessionEndReasonSchema } from './auth';

const errorCodeSchema = z.enum([
  'VALIDATION_FAILED',
  'UNAUTHENTICATED',
  'INVALID_CREDENTIALS',
  'SMS_CODE_INVALID',
  'SMS_CODE_EXPIRED',
  'SMS_VERIFICATION_REQUIRED',
  'NOT_FOUND',
  'IDEMPOTENCY_CONFLICT',
  'PAYROLL_CONFLICT',
  'LEDGER_CONFLICT',
  'BILL_NOT_EDITABLE',
  'BILL_NOT_PAYABLE',
  'BILL_LIMIT_REACHED',
  'BOLETO_ALREADY_PAID',
  'BOLETO_REQUIRED',
  'AMOUNT_CHANGED',
  'PAYLOAD_TOO_LARGE',
  'EMPLOYMENT_NOT_LINKED',
  'BENEFIT_DISABLED',
  'BENEFITS_PAUSED',
  'SECURITY_HOLD',
  'PAYROLL_CUTOFF',
  'PAYROLL_DATA_STALE',
  'PAYROLL_DATA_INVALID',
  'LIMIT_REACHED',
  'AMOUNT_TOO_LOW',
  'INSUFFICIENT_BALANCE',
  'PERSONAL_LIMIT_REACHED',
  'DESTINATION_MISSING',
  'DESTINATION_CHANGED',
  'FEE_CHANGED',
  'APP_UPDATE_REQUIRED',
  'RATE_LIMITED',
  'INTERNAL_ERROR',
  'SERVICE_UNAVAILABLE',
  'SMS_UNAVAILABLE',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const fieldErrorSchema = z.object({
  index: z.int().optional().describe('Zero-based index of the row in a batch'),
  field: z.string(),
  reason: z.string(),
});
export type FieldError = z.infer<typeof fieldErrorSchema>;

export const errorResponseSchema = z.object({
  code: errorCodeSchema,
  message: z.string(),
  errors: z.array(fieldErrorSchema).optional(),
  sessionEndReason: sessionEndReasonSchema.optional(),
  holdUntil: timestampSchema
    .nullish()
    .describe(
      'With SECURITY_HOLD: when it ends, or null until the provider lifts it'
    ),
});
