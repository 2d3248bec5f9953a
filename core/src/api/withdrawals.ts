import { z } from 'zod';
import {
  advanceTypeSchema,
  payScheduleSchema,
  withdrawalTypeSchema,
} from '../agreement';
import {
  debtSchema,
  destinationKindSchema,
  maskedDestinationSchema,
} from '../employmentSummary';
import {
  centsSchema,
  createTextSchema,
  currencySchema,
  idParamsSchema,
  timestampSchema,
  uuidSchema,
} from '../fields';
import { ledgerEntrySchema } from '../ledger';
import { deductionSchema } from '../payroll/payrollReference';
import { withdrawalStatusSchema } from '../withdrawalStatus';
import type { EndpointTable } from './endpoint';

/**
 * For this long after a confirmation, the app resends the request and polls for its outcome.
 * A later outcome also goes by SMS, because no push can wake a closed app.
 */
export const REQUEST_WINDOW_MS = 120_000;

const failureCodeSchema = z.enum(['PROVIDER_REJECTED', 'PAYOUT_RETURNED']);
export type FailureCode = z.infer<typeof failureCodeSchema>;

export const authorizationVersionSchema = z
  .union([createTextSchema(40), z.int()])
  .optional()
  .describe(
    'Identifies the deduction authorisation that the employee confirmed. Stored as text'
  );

/** An advance or a bill payment. */
export const withdrawalSchema = z.object({
  id: uuidSchema,
  type: withdrawalTypeSchema,
  status: withdrawalStatusSchema.describe(
    'A bill payment is never requested or repaid'
  ),
  currency: currencySchema,
  amountCents: z.int(),
  feeCents: z.int().describe('Not charged if the status is failed'),
  netCents: z.int(),
  authCode: z.string().nullable(),
  failureCode: failureCodeSchema.nullable(),
  createdAt: timestampSchema,
  processingAt: timestampSchema.nullable(),
  settledAt: timestampSchema
    .nullable()
    .describe('When it was paid or rejected'),
  employeeName: z.string(),
  employerName: z.string(),
  paySchedule: payScheduleSchema,
  destination: maskedDestinationSchema
    .nullable()
    .describe('Null for a bill payment'),
  billId: uuidSchema.nullable(),
  payee: z.string().nullable(),
  boletoLine: z.string().nullable(),
  ...debtSchema.shape,
  entries: z.array(ledgerEntrySchema).describe('Oldest first'),
  deductions: z
    .array(deductionSchema)
    .describe('What closed payrolls deducted, oldest first'),
  upcomingDeductions: z
    .array(deductionSchema)
    .describe('What open and future runs are expected to deduct, in order'),
  nextDeduction: deductionSchema
    .nullable()
    .describe('The first of upcomingDeductions'),
  laterDeduction: deductionSchema
    .optional()
    .describe('The second of upcomingDeductions'),
});
export type Withdrawal = z.infer<typeof withdrawalSchema>;

const advanceRequestSchema = z.object({
  employmentId: uuidSchema,
  type: advanceTypeSchema,
  amountCents: centsSchema,
  expectedFeeCents: centsSchema,
  destination: destinationKindSchema,
  expectedDestination: maskedDestinationSchema
    .optional()
    .describe('The destination that was on screen, as Home gave it'),
  authorizationVersion: authorizationVersionSchema,
});
export type AdvanceRequest = z.infer<typeof advanceRequestSchema>;

const upcomingDeductionSchema = deductionSchema.extend({
  employmentId: uuidSchema,
  employerName: z.string(),
});
export type UpcomingDeduction = z.infer<typeof upcomingDeductionSchema>;

const employmentDebtSchema = debtSchema.extend({
  employmentId: uuidSchema,
  employerName: z.string(),
  paySchedule: payScheduleSchema,
});

const activityPageSchema = z.object({
  currency: currencySchema,
  items: z.array(withdrawalSchema),
  nextCursor: z.string().nullable(),
  upcomingDeductions: z
    .array(upcomingDeductionSchema)
    .describe(
      'The total owed to each payroll, earliest first, whatever the filter and cursor'
    ),
  debts: z
    .array(employmentDebtSchema)
    .describe('One for each employment that the account can use'),
});
export type ActivityPage = z.infer<typeof activityPageSchema>;

export const withdrawalEndpoints = {
  createAdvance: {
    method: 'post',
    path: '/advances',
    summary: 'Request an advance. The idempotency key becomes its id.',
    requiresIdempotencyKey: true,
    body: advanceRequestSchema,
    status: 201,
    response: withdrawalSchema,
  },
  getAdvance: {
    method: 'get',
    path: '/advances/:id',
    summary: 'Read an advance.',
    params: idParamsSchema,
    status: 200,
    response: withdrawalSchema,
  },
  getBillPayment: {
    method: 'get',
    path: '/bill-payments/:id',
    summary: 'Read a bill payment.',
    params: idParamsSchema,
    status: 200,
    response: withdrawalSchema,
  },
  getActivity: {
    method: 'get',
    path: '/activity',
    summary: 'List advances and bill payments, newest first.',
    query: z.object({
      status: withdrawalStatusSchema
        .optional()
        .describe('processing includes requested'),
      cursor: uuidSchema.optional().describe('nextCursor of the previous page'),
    }),
    status: 200,
    response: activityPageSchema,
  },
} as const satisfies EndpointTable;
