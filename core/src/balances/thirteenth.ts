import type { EmploymentSummary } from '../employmentSummary';
import { createSubtraction, prorateCents, sumAmounts } from '../money';
import { estimateNet } from '../payments/withholding';
import { hasThirteenthYearEnded } from '../payroll/calendar';
import { countMonthsWorked } from '../payroll/thirteenthMonths';
import type { FormulaResult, ZeroReason } from './breakdown';

/** Returns the lower of the two limits: on the whole 13th, and on the part not paid yet. */
export function applyThirteenthFormula(
  summary: EmploymentSummary,
  monthsWorked = countMonthsWorked(summary)
): FormulaResult {
  const { thirteenthAdvancedCents, thirteenthOutstandingCents } =
    summary.withdrawals;
  const baseCents = summary.employment.thirteenthBaseCents;
  const paidCents = summary.payroll.thirteenthPaidCents;
  const capPct = summary.agreement.advanceCapPct;
  const accruedCents = prorateCents(baseCents, monthsWorked, 12);

  const wholeYearResult: FormulaResult = {
    basis: [
      { kind: 'grossSalary', amountCents: baseCents },
      { kind: 'accruedThirteenth', amountCents: accruedCents },
    ],
    lines: [
      {
        kind: 'limit',
        amountCents: prorateCents(baseCents, monthsWorked * capPct, 1200),
      },
      createSubtraction('advanced', thirteenthAdvancedCents),
    ],
    bounds: [
      {
        kind: 'instalmentCoverage',
        maxCents:
          estimateNet(summary, accruedCents) -
          paidCents -
          thirteenthOutstandingCents,
      },
    ],
    unavailableReason: hasThirteenthYearEnded(summary)
      ? 'THIRTEENTH_YEAR_ENDED'
      : null,
    exhaustedReason: getExhaustedReason(baseCents, monthsWorked),
  };

  const unpaidTwelfths = Math.max(0, baseCents * monthsWorked - 12 * paidCents);
  const unpaidLimitCents = prorateCents(unpaidTwelfths, capPct, 1200);
  const unpaidResult: FormulaResult = {
    ...wholeYearResult,
    basis: [
      ...wholeYearResult.basis,
      createSubtraction('instalmentsPaid', paidCents),
    ],
    lines: [
      { kind: 'limit', amountCents: unpaidLimitCents },
      createSubtraction('outstanding', thirteenthOutstandingCents),
    ],
    exhaustedReason: unpaidLimitCents === 0 ? 'INSTALMENT_PAID' : 'FULLY_DRAWN',
  };

  return sumAmounts(unpaidResult.lines) < sumAmounts(wholeYearResult.lines)
    ? unpaidResult
    : wholeYearResult;
}

function getExhaustedReason(
  baseCents: number,
  monthsWorked: number
): ZeroReason {
  if (baseCents === 0) return 'NO_FIXED_PAY';
  return monthsWorked === 0 ? 'NO_MONTH_COUNTED' : 'FULLY_DRAWN';
}
