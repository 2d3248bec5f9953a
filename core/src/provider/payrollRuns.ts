import { z } from 'zod';
import { withdrawalTypeSchema } from '../agreement';
import type { EndpointTable } from '../api/endpoint';
import {
  centsSchema,
  currencySchema,
  monthSchema,
  timestampSchema,
  uuidSchema,
} from '../fields';
import { payrollKindSchema } from '../payroll/payrollReference';
import {
  createPageSchema,
  createRowsSchema,
  EMPLOYER_PATH,
  employerParamsSchema,
  externalIdSchema,
  pageQuerySchema,
} from './fields';

const MAX_RUN_EMPLOYMENTS = 100_000;
const RUN_PATH = `${EMPLOYER_PATH}/payroll-runs/:runId`;
const runParamsSchema = employerParamsSchema.extend({
  runId: externalIdSchema,
});

// Strict, because a misspelled employmentIds would make a run cover all employments.
const openRunRequestSchema = z
  .strictObject({
    kind: payrollKindSchema,
    month: monthSchema.describe(
      'For a 13th run, a month of the year that it pays'
    ),
    employmentIds: createRowsSchema(externalIdSchema, MAX_RUN_EMPLOYMENTS)
      .refine((ids) => ids.length > 0, 'must not be empty')
      .optional(),
  })
  .refine(
    ({ kind, employmentIds }) => employmentIds || kind !== 'termination',
    {
      path: ['employmentIds'],
      message: 'is required for a termination run',
    }
  )
  .refine(
    ({ kind, employmentIds }) =>
      !employmentIds || kind === 'termination' || kind === 'thirteenthFirst',
    {
      path: ['employmentIds'],
      message: 'is allowed only for thirteenthFirst and termination runs',
    }
  );
export type OpenRunRequest = z.infer<typeof openRunRequestSchema>;

const runResultSchema = z.object({
  employmentId: externalIdSchema,
  deductedCents: centsSchema,
  thirteenthPaidCents: centsSchema
    .optional()
    .describe('The gross instalment; required in 13th runs, and only there'),
});
export type RunResult = z.infer<typeof runResultSchema>;

const runDeductionSchema = z.object({
  employmentId: externalIdSchema,
  cpf: z.string(),
  name: z.string(),
  amountCents: z.int().describe('The frozen total to deduct'),
  deductedCents: z.int().nullable().describe('Null until the run is closed'),
  withdrawals: z.array(
    z.object({
      id: uuidSchema,
      type: withdrawalTypeSchema,
      amountCents: z.int(),
      deductedCents: z.int().nullable(),
    })
  ),
});
export type RunDeduction = z.infer<typeof runDeductionSchema>;

const runHeaderSchema = z.object({
  id: externalIdSchema,
  kind: payrollKindSchema,
  month: monthSchema,
  status: z.enum(['open', 'closed']),
  currency: currencySchema,
});
export type RunHeader = z.infer<typeof runHeaderSchema>;

const payrollRunSchema = runHeaderSchema.extend({
  deductions: z.array(runDeductionSchema),
});

const closedRunSchema = runHeaderSchema.extend({
  deductedCents: z.int(),
  remainderCents: z.int().describe('Frozen and not deducted'),
});
export type ClosedRun = z.infer<typeof closedRunSchema>;

const listedRunSchema = runHeaderSchema.extend({
  openedAt: timestampSchema,
  closedAt: timestampSchema.nullable().describe('Of the first close'),
});

export const payrollRunEndpoints = {
  openPayrollRun: {
    method: 'put',
    path: RUN_PATH,
    summary: 'Open a run and freeze its deductions. Safe to repeat.',
    params: runParamsSchema,
    bodyLimit: '10mb',
    body: openRunRequestSchema,
    status: 200,
    response: payrollRunSchema,
  },
  getPayrollRun: {
    method: 'get',
    path: RUN_PATH,
    summary: 'Read a run as JSON, or as CSV with `Accept: text/csv`.',
    params: runParamsSchema,
    status: 200,
    response: payrollRunSchema,
  },
  cancelPayrollRun: {
    method: 'delete',
    path: RUN_PATH,
    summary: 'Cancel an open run, or a closed one whose results are all zero.',
    params: runParamsSchema,
    status: 204,
  },
  closePayrollRun: {
    method: 'post',
    path: `${RUN_PATH}/close`,
    summary:
      'Record what payroll withheld. Closing again records the difference.',
    params: runParamsSchema,
    bodyLimit: '20mb',
    body: z.object({
      results: createRowsSchema(runResultSchema, MAX_RUN_EMPLOYMENTS),
    }),
    status: 200,
    response: closedRunSchema,
  },
  listPayrollRuns: {
    method: 'get',
    path: `${EMPLOYER_PATH}/payroll-runs`,
    summary: 'List the runs, the last opened first.',
    params: employerParamsSchema,
    query: pageQuerySchema,
    status: 200,
    response: createPageSchema(listedRunSchema),
  },
} as const satisfies EndpointTable;
