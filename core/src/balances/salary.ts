import { getMonth } from '../dates';
import type { EmploymentSummary } from '../employmentSummary';
import {
  createOptionalSubtraction,
  createSubtraction,
  prorateCents,
} from '../money';
import { getOldestUnopenedMonth } from '../payroll/calendar';
import type { FormulaResult, ZeroReason } from './breakdown';
import { getPayableSalary, getSalaryLimit, listCapacities } from './capacity';

export function applySalaryFormula(summary: EmploymentSummary): FormulaResult {
  const { salaryAdvancedCents, billsPaidCents } = summary.withdrawals;
  const { daysWorked, daysInMonth, prepaidCents } = summary.workDays;
  const paycheck = listCapacities(summary)[0]!;
  // Once this month has closed, what it carries over is already among its advances and bills.
  const carriedOverCents =
    paycheck.month === getMonth(summary.today)
      ? summary.withdrawals.carriedOverCents + paycheck.previousShortfallCents
      : 0;
  const isPaycheckFixed =
    getOldestUnopenedMonth(summary) > getMonth(summary.today);

  return {
    basis: [
      {
        kind: 'netSalary',
        amountCents: summary.employment.netMonthlySalaryCents,
      },
      ...createOptionalSubtraction('prepaid', prepaidCents),
      {
        kind: 'accruedSalary',
        amountCents: prorateCents(
          getPayableSalary(summary),
          daysWorked,
          daysInMonth
        ),
      },
    ],
    lines: [
      { kind: 'limit', amountCents: getSalaryLimit(summary) },
      createSubtraction('advanced', salaryAdvancedCents),
      ...createOptionalSubtraction('billsPaid', billsPaidCents),
      ...createOptionalSubtraction('carriedOver', carriedOverCents),
    ],
    bounds: [
      { kind: 'commissionDebt', maxCents: paycheck.unusedSharedLimitCents },
      { kind: 'paycheckCoverage', maxCents: paycheck.capacityCents },
    ],
    unavailableReason: isPaycheckFixed ? 'PAYCHECK_FIXED' : null,
    exhaustedReason: getExhaustedReason(summary),
  };
}

function getExhaustedReason(summary: EmploymentSummary): ZeroReason {
  const { employment, workDays, withdrawals } = summary;
  const limitCents = getSalaryLimit(summary);
  const withdrawnCents =
    withdrawals.salaryAdvancedCents + withdrawals.billsPaidCents;
  if (limitCents > 0)
    return withdrawnCents >= limitCents ? 'FULLY_DRAWN' : 'DEBT_CARRIED_OVER';
  if (employment.netMonthlySalaryCents === 0) return 'NO_FIXED_PAY';
  if (workDays.reportedOn === null) return 'DAYS_NOT_REPORTED';
  return workDays.daysWorked > 0 && workDays.prepaidCents > 0
    ? 'SALARY_PREPAID'
    : 'NO_SALARY_ACCRUED';
}
