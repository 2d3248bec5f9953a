import { z } from 'zod';
import { agreementSchema, withdrawalTypeSchema } from './agreement';
import { dateSchema, monthSchema, uuidSchema } from './fields';
import { deductionSchema } from './payroll/payrollReference';
import { personalLimitSchema } from './personalLimit';
import { securityHoldSchema } from './securityHold';

/** Payroll data is stale after this long without a batch: a dismissal would not have arrived either. */
export const MAX_REPORT_AGE_DAYS = 7;

/** From the least to the most restrictive. */
export const employmentStatusSchema = z.enum([
  'active',
  'suspended',
  'terminated',
]);
export type EmploymentStatus = z.infer<typeof employmentStatusSchema>;

export const destinationKindSchema = z.enum(['pix', 'bankAccount']);
export type DestinationKind = z.infer<typeof destinationKindSchema>;

const fingerprintSchema = z
  .string()
  .optional()
  .describe('Tells apart two destinations with the same mask');

export const maskedDestinationSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('pix'),
    keyType: z.enum(['cpf', 'cnpj', 'email', 'phone', 'evp']),
    maskedKey: z.string(),
    fingerprint: fingerprintSchema,
  }),
  z.object({
    kind: z.literal('bankAccount'),
    bank: z.string(),
    branch: z.string(),
    maskedNumber: z.string(),
    fingerprint: fingerprintSchema,
  }),
]);
export type MaskedDestination = z.infer<typeof maskedDestinationSchema>;

const payrollStateSchema = z.object({
  oldestUnclosedMonth: monthSchema,
  isMonthlyRunOpen: z
    .boolean()
    .describe('The run of oldestUnclosedMonth is open'),
  isThirteenthRunOpen: z
    .boolean()
    .describe('An open 13th run of any year covers the employment'),
  hasThirteenthFirstRun: z
    .boolean()
    .describe("A run of this year's first instalment covers the employment"),
  isThirteenthFirstOpen: z.boolean().describe('That run is open'),
  hasThirteenthFinalRun: z
    .boolean()
    .describe("This year's final run is open or closed"),
  isThirteenthFinalClosed: z
    .boolean()
    .describe("This year's final run is closed"),
  thirteenthPaidCents: z
    .int()
    .describe("Gross instalments in this year's closed runs"),
  hasTerminationRun: z
    .boolean()
    .describe('An open or closed termination run lists the employment'),
});
export type PayrollState = z.infer<typeof payrollStateSchema>;

const workDaysSchema = z.object({
  daysWorked: z.int(),
  daysInMonth: z.int(),
  absences: z.int(),
  prepaidCents: z.int(),
  reportedOn: dateSchema
    .nullable()
    .describe('Null until payroll reports this month'),
});
export type WorkDays = z.infer<typeof workDaysSchema>;

const centsByMonthSchema = z.record(monthSchema, z.int());

const commissionTotalsSchema = z.object({
  dueCents: z
    .int()
    .describe(
      'Confirmed, and paid by the payroll that would deduct an advance'
    ),
  laterCents: z.int().describe('Confirmed, and paid by a later payroll'),
  pendingCents: z.int(),
  confirmedCentsByMonth: centsByMonthSchema.describe(
    'By payroll month, up to three months ahead'
  ),
});
export type CommissionTotals = z.infer<typeof commissionTotalsSchema>;

const itemizedDeductionSchema = deductionSchema.extend({
  source: z.enum([...withdrawalTypeSchema.options, 'carriedOver']),
});
export type ItemizedDeduction = z.infer<typeof itemizedDeductionSchema>;

const withdrawalTotalsSchema = z.object({
  advanceCount: z.int().describe('Advances of all types this month'),
  advancedCents: z.int().describe('Advances of all types this month'),
  salaryAdvancedCents: z.int().describe('This month'),
  billsPaidCents: z.int().describe('This month'),
  carriedOverCents: z.int(),
  thirteenthAdvancedCents: z.int().describe('This year'),
  thirteenthOutstandingCents: z.int().describe('This year'),
  commissionOutstandingCents: z.int(),
  commissionAdvancedCentsByMonth: centsByMonthSchema.describe(
    'By the payroll month that each part is scheduled for'
  ),
  paycheckDeductionCents: z
    .int()
    .describe(
      "Owed to the monthly payroll that would deduct today's withdrawal"
    ),
  upcomingDeductions: z
    .array(itemizedDeductionSchema)
    .describe('What open and future runs are expected to deduct'),
  recentDeductions: z
    .array(itemizedDeductionSchema)
    .describe(
      'What the closed monthly runs of this month and the previous one deducted'
    ),
});
export type WithdrawalTotals = z.infer<typeof withdrawalTotalsSchema>;

export const debtSchema = z.object({
  outstandingCents: z.int().describe('Paid out and not recovered'),
  unscheduledCents: z
    .int()
    .describe('The part of outstandingCents that no payroll will deduct'),
  creditCents: z.int().describe('Owed to the employee'),
  pendingCreditCents: z
    .int()
    .describe(
      'Frozen in an open run but no longer owed; a credit if payroll withholds it'
    ),
});
export type Debt = z.infer<typeof debtSchema>;

/** Every input of the balance, eligibility and estimate rules, as of `today`. */
export const employmentSummarySchema = z.object({
  today: dateSchema.describe("In the employer's time zone"),
  employment: z.object({
    id: uuidSchema,
    employeeName: z.string(),
    status: employmentStatusSchema,
    admissionDate: dateSchema,
    grossMonthlySalaryCents: z.int(),
    netMonthlySalaryCents: z.int(),
    thirteenthBaseCents: z
      .int()
      .describe("Gross, plus payroll's average of variable pay"),
  }),
  agreement: agreementSchema,
  destinations: z.array(maskedDestinationSchema),
  securityHold: securityHoldSchema.nullable(),
  personalLimit: personalLimitSchema,
  isPayrollDataStale: z.boolean(),
  isPayrollDataInvalid: z.boolean(),
  payroll: payrollStateSchema,
  workDays: workDaysSchema.describe('This month'),
  otherWorkDaysByMonth: z
    .record(monthSchema, workDaysSchema)
    .describe('The reports of other months whose paycheck may be unpaid'),
  daysWorkedByMonth: z
    .array(z.int().nullable())
    .describe(
      'From January to the month before this one; null where not reported'
    ),
  lastReportedOn: dateSchema
    .nullable()
    .describe("Payroll's last work-day report of this year"),
  commissions: commissionTotalsSchema,
  withdrawals: withdrawalTotalsSchema,
  debt: debtSchema,
});
export type EmploymentSummary = z.infer<typeof employmentSummarySchema>;
