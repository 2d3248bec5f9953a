import { z } from 'zod';
import type { EndpointTable } from '../api/endpoint';
import { employmentStatusSchema } from '../employmentSummary';
import {
  centsSchema,
  currencySchema,
  dateSchema,
  timestampSchema,
  uuidSchema,
} from '../fields';
import { ledgerEntryKindSchema, ledgerEntrySchema } from '../ledger';
import {
  decisionSchema,
  EMPLOYER_PATH,
  employerParamsSchema,
  externalIdSchema,
  pageQuerySchema,
} from './fields';

const ADJUSTMENT_PATH = `${EMPLOYER_PATH}/adjustments/:id`;
const adjustmentParamsSchema = employerParamsSchema.extend({
  id: externalIdSchema,
});

export const providerEntrySchema = ledgerEntrySchema.extend({
  id: z.int(),
  date: dateSchema.describe("Of createdAt, in the employer's time zone"),
  employmentId: externalIdSchema,
  withdrawalId: uuidSchema,
  runId: externalIdSchema.nullable(),
  adjustmentId: externalIdSchema.nullable(),
  reason: z.string().nullable(),
  operator: z.string().nullable(),
  feeCents: z
    .int()
    .optional()
    .describe('Of a payout, or negated for a reversal'),
  netCents: z
    .int()
    .optional()
    .describe('Of a payout, or negated for a reversal'),
  reference: z
    .string()
    .nullish()
    .describe("The bank's, for a payout or a reversal"),
});
export type ProviderEntry = z.infer<typeof providerEntrySchema>;

export const ledgerSummarySchema = z.object({
  openingCents: z.int(),
  closingCents: z.int(),
  totals: z.record(ledgerEntryKindSchema, z.int()),
  feeCents: z.int().describe('The fees of payouts, less those of reversals'),
});
export type LedgerSummary = z.infer<typeof ledgerSummarySchema>;

const ledgerPageSchema = ledgerSummarySchema.extend({
  currency: currencySchema,
  entries: z.array(providerEntrySchema),
  nextCursor: z.string().nullable(),
});
export type LedgerPage = z.infer<typeof ledgerPageSchema>;

// Strict, because a misspelled withdrawalId would adjust the oldest withdrawal.
const adjustmentRequestSchema = z.strictObject({
  employmentId: externalIdSchema,
  kind: ledgerEntryKindSchema.extract(['repayment', 'writeOff', 'refund']),
  amountCents: centsSchema.min(1),
  withdrawalId: uuidSchema.nullable().default(null),
  ...decisionSchema.shape,
});
export type AdjustmentRequest = z.infer<typeof adjustmentRequestSchema>;

const adjustmentSchema = z.object({
  id: externalIdSchema,
  ...adjustmentRequestSchema.shape,
  currency: currencySchema,
  createdAt: timestampSchema,
  voidedAt: timestampSchema.nullable(),
  entries: z.array(providerEntrySchema),
});
export type Adjustment = z.infer<typeof adjustmentSchema>;

const employmentAmountSchema = z.object({
  employmentId: externalIdSchema,
  amountCents: z.int(),
});

const outstandingReportSchema = z.object({
  currency: currencySchema,
  outstanding: z.array(
    employmentAmountSchema.extend({
      ageDays: z
        .int()
        .describe('Since the payout of the oldest outstanding withdrawal'),
      employmentStatus: employmentStatusSchema,
    })
  ),
  credits: z.array(employmentAmountSchema),
  processing: z.array(
    employmentAmountSchema.extend({
      id: uuidSchema,
      createdAt: timestampSchema,
    })
  ),
});
export type OutstandingReport = z.infer<typeof outstandingReportSchema>;

export const ledgerEndpoints = {
  putAdjustment: {
    method: 'put',
    path: ADJUSTMENT_PATH,
    summary: 'Record a repayment, a write-off or a refund. Safe to repeat.',
    params: adjustmentParamsSchema,
    body: adjustmentRequestSchema,
    status: 200,
    response: adjustmentSchema,
  },
  voidAdjustment: {
    method: 'post',
    path: `${ADJUSTMENT_PATH}/void`,
    summary: 'Append the entries that undo an adjustment. Safe to repeat.',
    params: adjustmentParamsSchema,
    body: decisionSchema,
    status: 200,
    response: adjustmentSchema,
  },
  getLedger: {
    method: 'get',
    path: `${EMPLOYER_PATH}/ledger`,
    summary:
      'Read the entries of a date range: a page with the totals of the range, or all of them with `Accept: text/csv`.',
    params: employerParamsSchema,
    query: pageQuerySchema
      .extend({ from: dateSchema, to: dateSchema.describe('Inclusive') })
      .refine(({ from, to }) => from <= to, {
        path: ['to'],
        message: 'must not be before from',
      }),
    status: 200,
    response: ledgerPageSchema,
  },
  getOutstanding: {
    method: 'get',
    path: `${EMPLOYER_PATH}/outstanding`,
    summary: 'List debts, credits and payments with an unknown outcome.',
    params: employerParamsSchema,
    status: 200,
    response: outstandingReportSchema,
  },
} as const satisfies EndpointTable;
