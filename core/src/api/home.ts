import { z } from 'zod';
import { commissionStatusSchema } from '../balances/commissionTotals';
import { balanceSchema } from '../eligibility';
import { employmentSummarySchema } from '../employmentSummary';
import {
  currencySchema,
  dateSchema,
  monthSchema,
  timestampSchema,
} from '../fields';
import { payrollReferenceSchema } from '../payroll/payrollReference';
import { monthlyLimitSchema, personalLimitSchema } from '../personalLimit';
import { upcomingBillSchema } from './bills';
import type { EndpointTable } from './endpoint';
import { guidanceCardSchema } from './guidance';

/** Home is an `EmploymentSummary`, so the app can pass it to every rule in this package. */
const homeSchema = employmentSummarySchema.extend({
  currency: currencySchema,
  updatedAt: timestampSchema,
  balances: z.array(balanceSchema),
  upcomingPayments: z
    .array(
      payrollReferenceSchema.extend({
        estimatedCents: z.int().describe('After deductions'),
      })
    )
    .describe('The paychecks and 13th instalments ahead, earliest first'),
  feesThisYear: z
    .object({ advanceCount: z.int(), amountCents: z.int() })
    .describe('Of paid advances'),
  severance: z
    .object({
      owedCents: z
        .int()
        .describe('What was outstanding at the termination run'),
      deductedCents: z.int(),
    })
    .nullable()
    .describe('Null until a termination run with a deduction closes'),
  nextBills: z.array(upcomingBillSchema),
  guidanceCard: guidanceCardSchema.nullable(),
});
export type Home = z.infer<typeof homeSchema>;

const commissionSchema = z.object({
  id: z.string(),
  saleDate: dateSchema,
  payrollMonth: monthSchema,
  amountCents: z.int(),
  status: commissionStatusSchema,
  isDue: z.boolean().describe('It counts toward the balance'),
});
export type Commission = z.infer<typeof commissionSchema>;

const commissionListSchema = z.object({
  currency: currencySchema,
  commissions: z.array(commissionSchema),
  reportedOn: dateSchema
    .nullable()
    .describe("Payroll's last report of any listed commission"),
});
export type CommissionList = z.infer<typeof commissionListSchema>;

export const homeEndpoints = {
  getHome: {
    method: 'get',
    path: '/home',
    summary:
      'Read the balances with their inputs, the next 3 bills and a guidance card.',
    status: 200,
    response: homeSchema,
  },
  getCommissions: {
    method: 'get',
    path: '/commissions',
    summary:
      'List the sales of unclosed payrolls and the pending ones, newest first.',
    status: 200,
    response: commissionListSchema,
  },
  setAdvanceLimit: {
    method: 'put',
    path: '/account/advance-limit',
    summary:
      "Set the employee's own monthly limit. An increase applies after 48 hours; sending the current limit withdraws it.",
    body: z.object({ monthlyLimitCents: monthlyLimitSchema }),
    status: 200,
    response: personalLimitSchema,
  },
} as const satisfies EndpointTable;
