import { z } from 'zod';
import {
  createOptionalSubtraction,
  createSubtraction,
  sumAmounts,
} from '../money';

const zeroReasonSchema = z.enum([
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
  'NO_FIXED_PAY',
  'DEBT_CARRIED_OVER',
  'COMMISSION_DEBT',
  'OTHER_DEBT',
  'PAYCHECK_INSUFFICIENT',
  'INSTALMENT_INSUFFICIENT',
  'PERSONAL_LIMIT_REACHED',
  'PAYROLL_DATA_INVALID',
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

const boundKindSchema = z.enum([
  // Commission advances above the paycheck's commission limit, as after a cancelled sale.
  'commissionDebt',
  // Deductions above a paycheck's limits, which the commissions have to cover.
  'otherDebt',
  // The expected pay of the paychecks.
  'paycheckCoverage',
  // The accrued 13th after taxes and standing deductions.
  'instalmentCoverage',
  'personalLimit',
]);
export type BoundKind = z.infer<typeof boundKindSchema>;

const ZERO_REASON_BY_BOUND: Record<BoundKind, ZeroReason> = {
  commissionDebt: 'COMMISSION_DEBT',
  otherDebt: 'OTHER_DEBT',
  paycheckCoverage: 'PAYCHECK_INSUFFICIENT',
  instalmentCoverage: 'INSTALMENT_INSUFFICIENT',
  personalLimit: 'PERSONAL_LIMIT_REACHED',
};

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
      ...boundKindSchema.options,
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
  limitedBy: boundKindSchema
    .nullable()
    .describe("The last line that lowered the formula's result"),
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
  /** Each one that is below the running total lowers it, with a line of its own. */
  bounds: { kind: BoundKind; maxCents: number }[];
  /** Set when nothing can be drawn, whatever `lines` add up to. */
  unavailableReason: ZeroReason | null;
  /** The explanation to give if `lines` add up to 0 or less. */
  exhaustedReason: ZeroReason;
}

export function sumFormulaResult(result: FormulaResult): BalanceAmount {
  const { basis, bounds, unavailableReason, exhaustedReason } = result;
  const lines = [...result.lines];
  const subtotalCents = sumAmounts(lines);
  if (subtotalCents < 0) {
    lines.push({ kind: 'overdrawn', amountCents: -subtotalCents });
  } else if (unavailableReason) {
    lines.push(...createOptionalSubtraction('unavailable', subtotalCents));
  }

  let limitedBy: BoundKind | null = null;
  for (const { kind, maxCents } of bounds) {
    const excessCents = sumAmounts(lines) - Math.max(0, maxCents);
    if (excessCents <= 0) continue;
    lines.push(createSubtraction(kind, excessCents));
    limitedBy = kind;
  }

  const availableCents = sumAmounts(lines);
  const reason =
    unavailableReason ??
    (limitedBy ? ZERO_REASON_BY_BOUND[limitedBy] : exhaustedReason);
  return {
    availableCents,
    zeroReason: availableCents > 0 ? null : reason,
    limitedBy,
    breakdown: { basis, lines },
  };
}
