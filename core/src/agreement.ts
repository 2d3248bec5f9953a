import { z } from 'zod';
import { centsSchema, createTextSchema, monthSchema } from './api/fields';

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
  firstPayrollMonth: monthSchema,
});
export type Agreement = z.infer<typeof agreementSchema>;
