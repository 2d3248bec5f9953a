import { z } from 'zod';
import { agreementSchema } from '../agreement';
import type { EndpointTable } from '../api/endpoint';
import { fieldErrorSchema } from '../api/errors';
import { commissionStatusSchema } from '../balances/commissionTotals';
import {
  centsSchema,
  dateSchema,
  monthSchema,
  timestampSchema,
} from '../fields';
import { employmentRowSchema } from './employmentRow';
import {
  createRowsSchema,
  EMPLOYER_PATH,
  employerParamsSchema,
  externalIdSchema,
} from './fields';

const MAX_BATCH_ROWS = 10_000;
const DEFAULT_MAX_MONTHLY_PAY_CENTS = 5_000_000;

// Strict, because a misspelled timeZone would take the default.
const agreementRequestSchema = z.strictObject({
  ...agreementSchema.shape,
  timeZone: z
    .string()
    .regex(
      /^(UTC|[A-Za-z]+(\/[A-Za-z_-]+){1,2})$/,
      'must be an IANA time zone name'
    )
    .default('America/Sao_Paulo'),
  maxMonthlyPayCents: centsSchema
    .min(1)
    .default(DEFAULT_MAX_MONTHLY_PAY_CENTS)
    .describe(
      'A higher salary moves no money, and a higher commission is refused'
    ),
});
export type AgreementRequest = z.infer<typeof agreementRequestSchema>;

// Strict, because a misspelled prepaidCents would offer pay that was already received.
const workDayRowSchema = z.strictObject({
  employmentId: externalIdSchema,
  month: monthSchema,
  daysWorked: z
    .int()
    .min(0)
    .max(31)
    .describe('Calendar days employed so far, net of absences'),
  daysInMonth: z
    .int()
    .min(28)
    .max(31)
    .describe("The month's calendar length, or 30"),
  absences: z.int().min(0).max(31),
  prepaidCents: centsSchema
    .default(0)
    .describe('Mid-month "vale" or vacation pay'),
  updatedAt: timestampSchema,
});
export type WorkDayRow = z.infer<typeof workDayRowSchema>;

const commissionRowSchema = z.object({
  id: externalIdSchema,
  employmentId: externalIdSchema,
  saleDate: dateSchema,
  payrollMonth: monthSchema.describe('The payroll that pays the commission'),
  amountCents: centsSchema,
  status: commissionStatusSchema,
  updatedAt: timestampSchema,
});
export type CommissionRow = z.infer<typeof commissionRowSchema>;

const batchResultSchema = z.object({
  storedCount: z.int(),
  ignoredCount: z
    .int()
    .describe(
      'Rows older than the stored row, or than another row of the batch'
    ),
  warnings: z
    .array(fieldErrorSchema)
    .describe('Values that were left out or need correcting'),
});
export type BatchResult = z.infer<typeof batchResultSchema>;

const BATCH_ENDPOINT = {
  method: 'put',
  params: employerParamsSchema,
  bodyLimit: '10mb',
  status: 200,
  response: batchResultSchema,
} as const;

export const batchEndpoints = {
  putAgreement: {
    method: 'put',
    path: `${EMPLOYER_PATH}/agreement`,
    summary: 'Create the employer or replace its agreement.',
    params: employerParamsSchema,
    body: agreementRequestSchema,
    status: 204,
  },
  getAgreement: {
    method: 'get',
    path: `${EMPLOYER_PATH}/agreement`,
    summary: 'Read the stored agreement.',
    params: employerParamsSchema,
    status: 200,
    response: agreementRequestSchema,
  },
  putEmployments: {
    ...BATCH_ENDPOINT,
    path: `${EMPLOYER_PATH}/employments`,
    summary: 'Upsert employments.',
    body: z.object({
      employments: createRowsSchema(employmentRowSchema, MAX_BATCH_ROWS),
    }),
  },
  putWorkDays: {
    ...BATCH_ENDPOINT,
    path: `${EMPLOYER_PATH}/work-days`,
    summary: 'Upsert the days worked per employment and month.',
    body: z.object({
      workDays: createRowsSchema(workDayRowSchema, MAX_BATCH_ROWS),
    }),
  },
  putCommissions: {
    ...BATCH_ENDPOINT,
    path: `${EMPLOYER_PATH}/commissions`,
    summary: 'Upsert commissions.',
    body: z.object({
      commissions: createRowsSchema(commissionRowSchema, MAX_BATCH_ROWS),
    }),
  },
} as const satisfies EndpointTable;
