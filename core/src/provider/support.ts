import { z } from 'zod';
import type { EndpointTable } from '../api/endpoint';
import { balanceSchema } from '../eligibility';
import {
  employmentStatusSchema,
  employmentSummarySchema,
} from '../employmentSummary';
import {
  currencySchema,
  dateSchema,
  monthSchema,
  timestampSchema,
} from '../fields';
import { bankAccountSchema } from './bankAccount';
import { payrollCpfSchema } from './employmentRow';
import {
  createPageSchema,
  EMPLOYMENT_PATH,
  employmentParamsSchema,
  externalIdSchema,
  pageQuerySchema,
} from './fields';

const employerOverviewSchema = z.object({
  id: externalIdSchema,
  employerName: z.string(),
  lastReportAt: timestampSchema
    .nullable()
    .describe('When the server last accepted a batch'),
  oldestUnclosedMonth: monthSchema,
  outstandingCents: z.int(),
});
export type EmployerOverview = z.infer<typeof employerOverviewSchema>;

const employmentDetailsSchema = z.object({
  id: externalIdSchema,
  cpf: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  pixKey: z.string().nullable(),
  bankAccount: bankAccountSchema.nullable(),
  grossMonthlySalaryCents: z.int(),
  netMonthlySalaryCents: z.int(),
  thirteenthBaseCents: z.int().nullable(),
  admissionDate: dateSchema,
  status: employmentStatusSchema,
  updatedAt: timestampSchema,
  currency: currencySchema,
  hasAccount: z.boolean().describe('An account has its CPF and phone'),
  block: z.object({ reason: z.string(), operator: z.string() }).nullable(),
  balances: z.array(balanceSchema).describe('As Home gives them'),
  summary: employmentSummarySchema.describe('The inputs of the balances'),
});
export type EmploymentDetails = z.infer<typeof employmentDetailsSchema>;

export const supportEndpoints = {
  listEmployers: {
    method: 'get',
    path: '/provider/employers',
    summary: 'List the employers, by id.',
    query: pageQuerySchema,
    status: 200,
    response: createPageSchema(employerOverviewSchema),
  },
  searchEmployments: {
    method: 'post',
    path: '/provider/employments/search',
    summary:
      "List a CPF's employments. The body keeps the CPF out of access logs.",
    body: z.object({ cpf: payrollCpfSchema }),
    status: 200,
    response: z.object({
      employments: z.array(
        z.object({ employerId: externalIdSchema, id: externalIdSchema })
      ),
    }),
  },
  getEmployment: {
    method: 'get',
    path: EMPLOYMENT_PATH,
    summary: 'Read the stored employment and its balances, with their reasons.',
    params: employmentParamsSchema,
    status: 200,
    response: employmentDetailsSchema,
  },
} as const satisfies EndpointTable;
