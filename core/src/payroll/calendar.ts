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

export function getLastRequestDate(summary: EmploymentSummary): string {
  return shiftDate(getCutoffDate(summary), -1);
}
