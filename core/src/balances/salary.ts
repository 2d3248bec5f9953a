import { getMonth } from '../dates';
import type { EmploymentSummary } from '../employmentSummary';
import { prorateCents } from '../money';
import { getOldestUnopenedMonth } from '../payroll/calendar';
import {
  createOptionalSubtraction,
  createSubtraction,
  type FormulaResult,
  type ZeroReason,
} from './breakdown';

export function applySalaryFormula(summary: EmploymentSummary): FormulaResult {
  const { employment, agreement, withdrawals } = summary;
  const { daysWorked, daysInMonth, prepaidCents } = summary.workDays;
  const payableCents = Math.max(
    0,
    employment.netMonthlySalaryCents - prepaidCents
  );
  const limitCents = prorateCents(
    payableCents,
    daysWorked * agreement.advanceCapPct,
    daysInMonth * 100
  );
  const isPaycheckFixed =
    getOldestUnopenedMonth(summary) > getMonth(summary.today);

  return {
    basis: [
      { kind: 'netSalary', amountCents: employment.netMonthlySalaryCents },
      ...createOptionalSubtraction('prepaid', prepaidCents),
      {
        kind: 'accruedSalary',
        amountCents: prorateCents(payableCents, daysWorked, daysInMonth),
      },
    ],
    lines: [
      { kind: 'limit', amountCents: limitCents },
      createSubtraction('advanced', withdrawals.salaryAdvancedCents),
      ...createOptionalSubtraction('billsPaid', withdrawals.billsPaidCents),
      ...createOptionalSubtraction('carriedOver', withdrawals.carriedOverCents),
    ],
    unavailableReason: isPaycheckFixed ? 'PAYCHECK_FIXED' : null,
    exhaustedReason:
      limitCents > 0 ? 'FULLY_DRAWN' : getZeroLimitReason(summary),
  };
}

function getZeroLimitReason({ workDays }: EmploymentSummary): ZeroReason {
  if (workDays.reportedOn === null) return 'DAYS_NOT_REPORTED';
  return workDays.daysWorked > 0 && workDays.prepaidCents > 0
    ? 'SALARY_PREPAID'
    : 'NO_SALARY_ACCRUED';
}
