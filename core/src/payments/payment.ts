import type { ItemizedDeduction } from '../employmentSummary';
import { sumAmounts } from '../money';
import type { PayrollReference } from '../payroll/payrollReference';

export interface EarningLine {
  kind:
    | 'netSalary'
    | 'daysNotWorked'
    | 'prepaid'
    | 'commissions'
    | 'commissionTaxes'
    /** Net commissions, when the agreement lacks the commission benefit. */
    | 'otherEarnings'
    | 'thirteenthHalf'
    | 'thirteenthRemainder'
    | 'thirteenthTaxes';
  /** Signed. */
  amountCents: number;
}

export interface DeductionLine {
  kind: ItemizedDeduction['source'] | 'previousShortfall' | 'thisWithdrawal';
  /** Positive. */
  amountCents: number;
}

/** A paycheck or a 13th instalment that is not paid yet. */
export interface UpcomingPayment extends PayrollReference {
  earnings: EarningLine[];
  /** The sum of `earnings`. */
  expectedCents: number;
  deductions: DeductionLine[];
  /** What is left of `expectedCents` after `deductions`. */
  estimatedCents: number;
  /** The part of `deductions` that this payment cannot cover, left for the next one. */
  shortfallCents: number;
}

const DEDUCTION_SOURCES = [
  'salary',
  'commission',
  'thirteenth',
  'billPayment',
  'carriedOver',
] as const;

export function buildPayment(
  { kind, month }: PayrollReference,
  earnings: EarningLine[],
  deductions: DeductionLine[]
): UpcomingPayment {
  const expectedCents = sumAmounts(earnings);
  const differenceCents = expectedCents - sumAmounts(deductions);
  return {
    kind,
    month,
    earnings,
    expectedCents,
    deductions,
    estimatedCents: Math.max(0, differenceCents),
    shortfallCents: Math.max(0, -differenceCents),
  };
}

/** Totals a payment's `deductions` by source, and adds what `previousPayment` cannot cover. */
export function listDeductionLines(
  deductions: ItemizedDeduction[],
  previousPayment: UpcomingPayment | undefined
): DeductionLine[] {
  const lines: DeductionLine[] = [
    ...DEDUCTION_SOURCES.map((kind) => ({
      kind,
      amountCents: sumAmounts(
        deductions.filter(({ source }) => source === kind)
      ),
    })),
    {
      kind: 'previousShortfall',
      amountCents: previousPayment?.shortfallCents ?? 0,
    },
  ];
  return lines.filter(({ amountCents }) => amountCents > 0);
}
