import { z } from 'zod';
import { centsSchema, createTextSchema, monthSchema } from './fields';

export const advanceTypeSchema = z.enum(['salary', 'thirteenth', 'commission']);
export type AdvanceType = z.infer<typeof advanceTypeSchema>;

export const withdrawalTypeSchema = z.enum([
  ...advanceTypeSchema.options,
  'billPayment',
]);
export type WithdrawalType = z.infer<typeof withdrawalTypeSchema>;

export const benefitSchema = z.enum([...advanceTypeSchema.options, 'billPay']);
export type Benefit = z.infer<typeof benefitSchema>;

export const agreementSchema = z.object({
  employerName: createTextSchema(200),
  benefits: z.array(benefitSchema),
  advanceCapPct: z.int().min(10).max(50),
  feePerAdvanceCents: centsSchema,
  monthlyAdvanceLimit: z.int32().min(0),
  payrollCutoffDay: z.int().min(1).max(28),
  payDayOfMonth: z
    .int()
    .min(1)
    .max(31)
    .nullable()
    .default(null)
    .describe(
      "In the payroll's month if it is on or after payrollCutoffDay, else in the next"
    ),
  firstPayrollMonth: monthSchema,
});
export type Agreement = z.infer<typeof agreementSchema>;

export const payScheduleSchema = agreementSchema.pick({
  payrollCutoffDay: true,
  payDayOfMonth: true,
});
export type PaySchedule = z.infer<typeof payScheduleSchema>;

/** `billPay` alone enables the salary balance, from which bills are paid. */
export function hasBalance(
  { benefits }: Agreement,
  type: AdvanceType
): boolean {
  return (
    benefits.includes(type) ||
    (type === 'salary' && benefits.includes('billPay'))
  );
}
