// Salary and commission advances come out of the same paychecks, so they share each one's capacity.
import { hasBalance } from '../agreement';
import { getMonth } from '../dates';
import type { EmploymentSummary } from '../employmentSummary';
import { prorateCents, sumAmounts } from '../money';
import { listUnclosedPaychecks } from '../payments/paychecks';
import { getPayrollMonth } from '../payroll/calendar';

export interface PaycheckCapacity {
  month: string;
  /** What the unclosed paychecks before this one cannot cover. */
  previousShortfallCents: number;
  commissionCents: number;
  commissionLimitCents: number;
  /** What the commission advances scheduled for this paycheck leave of `commissionLimitCents`. */
  unusedCommissionLimitCents: number;
  /** The salary and commission limits, less every debt that counts against this paycheck. */
  unusedSharedLimitCents: number;
  /** The same, with the expected pay in place of those limits if it is lower. */
  capacityCents: number;
}

/** Returns this month's net pay less the part that was paid outside its run. */
export function getPayableSalary({
  employment,
  workDays,
}: EmploymentSummary): number {
  return Math.max(0, employment.netMonthlySalaryCents - workDays.prepaidCents);
}

export function getSalaryLimit(summary: EmploymentSummary): number {
  const { daysWorked, daysInMonth } = summary.workDays;
  return prorateCents(
    getPayableSalary(summary),
    daysWorked * summary.agreement.advanceCapPct,
    daysInMonth * 100
  );
}

/** Lists the capacity of today's paycheck and of each later one. A negative one counts against the next. */
export function listCapacities(summary: EmploymentSummary): PaycheckCapacity[] {
  const { today, agreement, commissions, withdrawals } = summary;
  const paychecks = listUnclosedPaychecks(summary).filter(
    ({ month }) => month >= getPayrollMonth(summary)
  );

  let excessCents = 0;
  return paychecks.map(
    ({ month, expectedCents, deductions, shortfallCents }) => {
      const hasSalaryLimit =
        month === getMonth(today) && hasBalance(agreement, 'salary');
      const commissionCents = commissions.confirmedCentsByMonth[month] ?? 0;
      const commissionLimitCents = prorateCents(
        commissionCents,
        agreement.advanceCapPct,
        100
      );
      const advancedCents =
        withdrawals.commissionAdvancedCentsByMonth[month] ?? 0;
      const sharedLimitCents =
        commissionLimitCents + (hasSalaryLimit ? getSalaryLimit(summary) : 0);

      const debtCents = sumAmounts(deductions) + excessCents;
      const capacityCents =
        Math.min(expectedCents, sharedLimitCents) - debtCents;
      // The shortfall is already among the next paycheck's deductions.
      excessCents = Math.max(0, -capacityCents) - shortfallCents;
      return {
        month,
        previousShortfallCents: sumAmounts(
          deductions.filter(({ kind }) => kind === 'previousShortfall')
        ),
        commissionCents,
        commissionLimitCents,
        unusedCommissionLimitCents: Math.max(
          0,
          commissionLimitCents - advancedCents
        ),
        unusedSharedLimitCents: sharedLimitCents - debtCents,
        capacityCents,
      };
    }
  );
}
