import { z } from 'zod';
import type { EndpointTable } from '../api/endpoint';
import { withdrawalSchema } from '../api/withdrawals';
import { balanceAmountSchema } from '../balances/breakdown';
import {
  centsSchema,
  createTextSchema,
  timestampSchema,
  uuidSchema,
} from '../fields';
import {
  createPageSchema,
  decisionSchema,
  EMPLOYER_PATH,
  employerParamsSchema,
  EMPLOYMENT_PATH,
  employmentParamsSchema,
  externalIdSchema,
  pageQuerySchema,
} from './fields';
import { providerEntrySchema } from './ledger';

const WITHDRAWAL_PATH = `${EMPLOYER_PATH}/withdrawals/:id`;
const withdrawalParamsSchema = employerParamsSchema.extend({ id: uuidSchema });

export const bankReferenceSchema = z.union([
  createTextSchema(500),
  z.int().transform(String),
]);

const paymentDecisionSchema = decisionSchema.extend({
  outcome: z.enum(['paid', 'failed', 'returned']),
  reference: z.string().nullable(),
});
export type PaymentDecision = z.infer<typeof paymentDecisionSchema>;

const providerWithdrawalSchema = withdrawalSchema.extend({
  reference: z.string().nullable().describe("The bank's"),
  authorizationVersion: z.string().nullable(),
  approvedBalance: balanceAmountSchema
    .nullable()
    .describe(
      'The balance that approved it; null if it was accepted by version 1.0'
    ),
  entries: z.array(providerEntrySchema),
  decisions: z
    .array(paymentDecisionSchema.extend({ createdAt: timestampSchema }))
    .describe('Its reversals and resolutions, oldest first'),
});
export type ProviderWithdrawal = z.infer<typeof providerWithdrawalSchema>;

const processingWithdrawalSchema = withdrawalSchema
  .pick({
    id: true,
    type: true,
    status: true,
    amountCents: true,
    netCents: true,
    createdAt: true,
  })
  .extend({
    employerId: externalIdSchema,
    employmentId: externalIdSchema,
    expiresAt: timestampSchema.describe(
      'From then on it can be resolved as failed'
    ),
    attemptCount: z.int(),
  });
export type ProcessingWithdrawal = z.infer<typeof processingWithdrawalSchema>;

export const providerWithdrawalEndpoints = {
  listEmploymentWithdrawals: {
    method: 'get',
    path: `${EMPLOYMENT_PATH}/withdrawals`,
    summary:
      "List an employment's withdrawals with their entries, newest first.",
    params: employmentParamsSchema,
    query: pageQuerySchema,
    status: 200,
    response: createPageSchema(providerWithdrawalSchema),
  },
  reverseWithdrawal: {
    method: 'post',
    path: `${WITHDRAWAL_PATH}/reverse`,
    summary: 'Record that the bank returned the whole payment. Safe to repeat.',
    params: withdrawalParamsSchema,
    body: decisionSchema.extend({
      netCents: centsSchema.describe('Must equal what was paid out'),
    }),
    status: 200,
    response: providerWithdrawalSchema,
  },
  resolveWithdrawal: {
    method: 'post',
    path: `${WITHDRAWAL_PATH}/resolve`,
    summary:
      'Record an outcome that the gateway did not give, or correct a failure to paid. Safe to repeat.',
    params: withdrawalParamsSchema,
    body: decisionSchema.extend({
      status: z.enum(['paid', 'failed']),
      reference: bankReferenceSchema.nullable().default(null),
    }),
    status: 200,
    response: providerWithdrawalSchema,
  },
  listProcessingWithdrawals: {
    method: 'get',
    path: '/provider/processing-withdrawals',
    summary: "List every employer's unsettled withdrawals, oldest first.",
    query: pageQuerySchema,
    status: 200,
    response: createPageSchema(processingWithdrawalSchema),
  },
} as const satisfies EndpointTable;
