import { getMonth } from '../dates';
import type { EmploymentSummary } from '../employmentSummary';
import {
  createOptionalSubtraction,
  createSubtraction,
  prorateCents,
} from '../money';
import { listUnclosedPaychecks } from '../payments/paychecks';
import { getOldestUnopenedMonth, getPayrollMonth } from '../payroll/calendar';
import type { FormulaResult, ZeroReason } from './breakdown';
import { getPayableSalary, getSalaryLimit, listCapacities } from './capacity';

export function applySalaryFormula(summary: EmploymentSummary): FormulaResult {
  const { salaryAdvancedCents, billsPaidCents } = summary.withdrawals;
  const { daysWorked, daysInMonth, prepaidCents } = summary.workDays;
  const paycheck = listCapacities(summary)[0]!;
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
      ...createOptionalSubtraction('carriedOver', getCarriedOverCents(summary)),
    ],
    bounds: [
      { kind: 'commissionDebt', maxCents: paycheck.unusedSharedLimitCents },
      { kind: 'paycheckCoverage', maxCents: paycheck.capacityCents },
    ],
    unavailableReason: isPaycheckFixed ? 'PAYCHECK_FIXED' : null,
    exhaustedReason: getExhaustedReason(summary),
  };
}

/** Returns the earlier debt that this month's paycheck deducts, with what unclosed ones before it cannot cover. */
function getCarriedOverCents(summary: EmploymentSummary): number {
  const currentMonth = getMonth(summary.today);
  if (getPayrollMonth(summary) > currentMonth) return 0;
  const earlierPaychecks = listUnclosedPaychecks(summary).filter(
    ({ month }) => month < currentMonth
  );
  return (
    summary.withdrawals.carriedOverCents +
    (earlierPaychecks.at(-1)?.shortfallCents ?? 0)
  );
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
