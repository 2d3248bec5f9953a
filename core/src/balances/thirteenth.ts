import type { EmploymentSummary } from '../employmentSummary';
import { prorateCents, sumAmounts } from '../money';
import { getThirteenthDeadline } from '../payroll/calendar';
import { createSubtraction, type FormulaResult } from './breakdown';

/** A month counts toward the 13th salary with this many days worked. */
export const THIRTEENTH_MIN_DAYS = 15;

export function countMonthsWorked({
  daysWorkedByMonth,
  workDays,
}: EmploymentSummary): number {
  return [...daysWorkedByMonth, workDays.daysWorked].filter(
    (daysWorked) => (daysWorked ?? 0) >= THIRTEENTH_MIN_DAYS
  ).length;
}

/** Returns the lower of the two bounds: on the whole 13th, and on the part not paid yet. */
export function applyThirteenthFormula(
  summary: EmploymentSummary,
  monthsWorked = countMonthsWorked(summary)
): FormulaResult {
  const { today, payroll, withdrawals } = summary;
  const grossCents = summary.employment.grossMonthlySalaryCents;
  const capPct = summary.agreement.advanceCapPct;
  const hasYearEnded =
    payroll.isThirteenthFinalClosed || today > getThirteenthDeadline(today);

  const wholeYearBound: FormulaResult = {
    basis: [
      { kind: 'grossSalary', amountCents: grossCents },
      {
        kind: 'accruedThirteenth',
        amountCents: prorateCents(grossCents, monthsWorked, 12),
      },
    ],
    lines: [
      {
        kind: 'limit',
        amountCents: prorateCents(grossCents, monthsWorked * capPct, 1200),
      },
      createSubtraction('advanced', withdrawals.thirteenthAdvancedCents),
    ],
    unavailableReason: hasYearEnded ? 'THIRTEENTH_YEAR_ENDED' : null,
    exhaustedReason: monthsWorked === 0 ? 'NO_MONTH_COUNTED' : 'FULLY_DRAWN',
  };

  const unpaidTwelfths = Math.max(
    0,
    grossCents * monthsWorked - 12 * payroll.thirteenthPaidCents
  );
  const unpaidBound: FormulaResult = {
    basis: [
      ...wholeYearBound.basis,
      createSubtraction('instalmentsPaid', payroll.thirteenthPaidCents),
    ],
    lines: [
      {
        kind: 'limit',
        amountCents: prorateCents(unpaidTwelfths, capPct, 1200),
      },
      createSubtraction('outstanding', withdrawals.thirteenthOutstandingCents),
    ],
    unavailableReason: wholeYearBound.unavailableReason,
    exhaustedReason: unpaidTwelfths === 0 ? 'INSTALMENT_PAID' : 'FULLY_DRAWN',
  };

  return sumAmounts(unpaidBound.lines) < sumAmounts(wholeYearBound.lines)
    ? unpaidBound
    : wholeYearBound;
}
