import type { AdvanceType } from '../agreement';
import { buildDate, getMonth, getYear, shiftDate, shiftMonth } from '../dates';
import type { EmploymentSummary } from '../employmentSummary';

export type PayrollCalendar = Pick<EmploymentSummary, 'today' | 'payroll'>;

/** Returns the month whose payroll deducts a withdrawal made today. */
export function getPayrollMonth({ today, payroll }: PayrollCalendar): string {
  const currentMonth = getMonth(today);
  return payroll.oldestUnclosedMonth > currentMonth
    ? payroll.oldestUnclosedMonth
    : currentMonth;
}

/** Returns the oldest month whose deductions are not frozen yet. */
export function getOldestUnopenedMonth({ payroll }: PayrollCalendar): string {
  return payroll.isMonthlyRunOpen
    ? shiftMonth(payroll.oldestUnclosedMonth, 1)
    : payroll.oldestUnclosedMonth;
}

/** Returns the latest year whose outstanding 13th advances monthly payrolls deduct. */
export function getLastCarriedOverYear(
  today: string,
  hasFinalRunPassed: boolean
): number {
  return getYear(today) - (hasFinalRunPassed ? 0 : 1);
}

/** Returns the first day on which advances are blocked until payroll closes. */
export function getCutoffDate({
  payroll,
  agreement,
}: EmploymentSummary): string {
  return buildDate(payroll.oldestUnclosedMonth, agreement.payrollCutoffDay);
}

/** Returns 20 December, the legal deadline of the final instalment. */
export function getThirteenthDeadline(today: string): string {
  return `${getYear(today)}-12-20`;
}

/** Returns the day before the cutoff, unless the 13th salary ends first. */
export function getLastRequestDate(
  summary: EmploymentSummary,
  type: AdvanceType
): string {
  const payrollDeadline = shiftDate(getCutoffDate(summary), -1);
  const thirteenthDeadline = getThirteenthDeadline(summary.today);
  return type === 'thirteenth' && thirteenthDeadline < payrollDeadline
    ? thirteenthDeadline
    : payrollDeadline;
}
