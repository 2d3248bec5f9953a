import { getYear } from '../dates';
import type { EmploymentSummary } from '../employmentSummary';
import { createOptionalSubtraction, prorateCents } from '../money';
import {
  getInstalmentPayroll,
  getNextThirteenthPayroll,
  isFirstInstalmentUnreported,
} from '../payroll/calendar';
import { countProjectedMonths } from '../payroll/thirteenthMonths';
import {
  buildPayment,
  listDeductionLines,
  type EarningLine,
  type UpcomingPayment,
} from './payment';
import { estimateNet } from './withholding';

/** Lists this year's 13th instalments whose run has not closed. The final one bears the taxes on both. */
export function listInstalments(summary: EmploymentSummary): UpcomingPayment[] {
  const { employment, payroll } = summary;
  if (payroll.isThirteenthFinalClosed) return [];

  const yearCents = prorateCents(
    employment.thirteenthBaseCents,
    countProjectedMonths(summary),
    12
  );
  const first = buildFirstInstalment(summary, yearCents);
  const paidCents = isFirstInstalmentUnreported(summary)
    ? prorateCents(yearCents, 1, 2)
    : payroll.thirteenthPaidCents;
  const remainderCents = Math.max(
    0,
    yearCents - paidCents - (first?.expectedCents ?? 0)
  );
  const taxCents = Math.min(
    remainderCents,
    yearCents - estimateNet(summary, yearCents)
  );
  const finalEarnings: EarningLine[] = [
    { kind: 'thirteenthRemainder', amountCents: remainderCents },
    ...createOptionalSubtraction('thirteenthTaxes', taxCents),
  ];
  const final = buildInstalment(
    summary,
    'thirteenthFinal',
    finalEarnings,
    first
  );
  return first ? [first, final] : [final];
}

function buildFirstInstalment(
  summary: EmploymentSummary,
  yearCents: number
): UpcomingPayment | undefined {
  const { isThirteenthFirstOpen, thirteenthPaidCents } = summary.payroll;
  const isAhead =
    isThirteenthFirstOpen ||
    getNextThirteenthPayroll(summary).kind === 'thirteenthFirst';
  if (!isAhead) return undefined;

  const amountCents = Math.max(
    0,
    prorateCents(yearCents, 1, 2) - thirteenthPaidCents
  );
  return buildInstalment(summary, 'thirteenthFirst', [
    { kind: 'thirteenthHalf', amountCents },
  ]);
}

function buildInstalment(
  { today, withdrawals }: EmploymentSummary,
  kind: 'thirteenthFirst' | 'thirteenthFinal',
  earnings: EarningLine[],
  previousInstalment?: UpcomingPayment
): UpcomingPayment {
  const deductions = withdrawals.upcomingDeductions.filter(
    (deduction) =>
      deduction.kind === kind && getYear(deduction.month) === getYear(today)
  );
  return buildPayment(
    getInstalmentPayroll(kind, today),
    earnings,
    listDeductionLines(deductions, previousInstalment)
  );
}
