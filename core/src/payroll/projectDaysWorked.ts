import { countMonthDaysInRange, getMonth, shiftDate } from '../dates';
import type { EmploymentSummary } from '../employmentSummary';

/** Returns the days worked in the month of `date`, this one or a later one, as of `date`, if every day after payroll's last report is worked. */
export function projectDaysWorked(
  summary: EmploymentSummary,
  date: string
): number {
  const month = getMonth(date);
  const { daysWorked, daysInMonth, reportedOn } = summary.workDays;
  const employedDays = countMonthDaysInRange(
    month,
    summary.employment.admissionDate,
    date
  );
  if (month !== getMonth(summary.today) || reportedOn === null)
    return employedDays;

  const unreportedDays = countMonthDaysInRange(
    month,
    shiftDate(reportedOn, 1),
    date
  );
  return Math.min(daysWorked + unreportedDays, employedDays, daysInMonth);
}
