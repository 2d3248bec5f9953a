import { z } from 'zod';
import { sumAmounts } from '../money';

export const zeroReasonSchema = z.enum([
  'BEFORE_FIRST_PAYROLL',
  'PAYCHECK_FIXED',
  'THIRTEENTH_YEAR_ENDED',
  'DAYS_NOT_REPORTED',
  'NO_SALARY_ACCRUED',
  'SALARY_PREPAID',
  'NO_MONTH_COUNTED',
  'INSTALMENT_PAID',
  'NO_COMMISSION_DUE',
  'FULLY_DRAWN',
]);
export type ZeroReason = z.infer<typeof zeroReasonSchema>;

const basisLineSchema = z.object({
  kind: z.enum([
    'netSalary',
    'prepaid',
    'accruedSalary',
    'grossSalary',
    'accruedThirteenth',
    'instalmentsPaid',
    'commissionsDue',
  ]),
  amountCents: z.int(),
});
export type BasisLine = z.infer<typeof basisLineSchema>;

const balanceLineSchema = z.object({
  kind: z
    .enum([
      'limit',
      'advanced',
      'outstanding',
      'billsPaid',
      'carriedOver',
      'overdrawn',
      'unavailable',
    ])
    .describe(
      'overdrawn raises a negative total to 0; unavailable lowers it to 0 for zeroReason'
    ),
  amountCents: z.int(),
});
export type BalanceLine = z.infer<typeof balanceLineSchema>;

export const balanceAmountSchema = z.object({
  availableCents: z.int(),
  zeroReason: zeroReasonSchema
    .nullable()
    .describe('Null when availableCents is above 0'),
  breakdown: z.object({
    basis: z
      .array(basisLineSchema)
      .describe('The steps that lead to the limit line'),
    lines: z
      .array(balanceLineSchema)
      .describe('Signed amounts that add up to availableCents'),
  }),
});
export type BalanceAmount = z.infer<typeof balanceAmountSchema>;

/** The result of one balance formula, before the minimum of 0 is applied. */
export interface FormulaResult {
  basis: BasisLine[];
  lines: BalanceLine[];
  /** Set when nothing can be drawn, whatever `lines` add up to. */
  unavailableReason: ZeroReason | null;
  /** The explanation to give if `lines` add up to 0 or less. */
  exhaustedReason: ZeroReason;
}

/** Returns a subtraction line, or no line when `amountCents` is 0. */
export function createOptionalSubtraction<Kind extends string>(
  kind: Kind,
  amountCents: number
) {
  return amountCents > 0 ? [createSubtraction(kind, amountCents)] : [];
}

export function createSubtraction<Kind extends string>(
  kind: Kind,
  amountCents: number
) {
  // `0 - x` instead of `-x`, which gives -0 for 0.
  return { kind, amountCents: 0 - amountCents };
}

export function totalFormulaResult(result: FormulaResult): BalanceAmount {
  const { basis, unavailableReason, exhaustedReason } = result;
  const lines = [...result.lines];
  const subtotalCents = sumAmounts(lines);
  if (subtotalCents < 0) {
    lines.push({ kind: 'overdrawn', amountCents: -subtotalCents });
  } else if (unavailableReason) {
    lines.push(...createOptionalSubtraction('unavailable', subtotalCents));
  }

  const availableCents = sumAmounts(lines);
  const zeroReason =
    availableCents > 0 ? null : (unavailableReason ?? exhaustedReason);
  return { availableCents, zeroReason, breakdown: { basis, lines } };
}
