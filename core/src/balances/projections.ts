// Projections assume that the employee works every day after payroll's last report.
import type { AdvanceType } from '../agreement';
import {
  countMonthDaysInRange,
  getLastDate,
  getMonth,
  shiftDate,
} from '../dates';
import type { EmploymentSummary } from '../employmentSummary';
import { getCutoffDate } from '../payroll/calendar';
import { computeBalanceAmount } from './balanceAmount';

/** Returns the days worked in the month of `date`, this one or a later one, as of `date`. */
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

/** Returns the first date from `startDate` to `endDate` that satisfies `predicate`. */
export function findFirstDate(
  startDate: string,
  endDate: string,
  predicate: (date: string) => boolean
): string | null {
  for (let date = startDate; date <= endDate; date = shiftDate(date, 1)) {
    if (predicate(date)) return date;
  }
  return null;
}

/** Returns the later day of this month, before the cutoff, on which `amountCents` is available. */
export function findAvailabilityDate(
  summary: EmploymentSummary,
  type: AdvanceType,
  amountCents: number
): string | null {
  const { today } = summary;
  return findFirstDate(
    shiftDate(today, 1),
    getLastDate(getMonth(today)),
    (date) => {
      const workDays = {
        ...summary.workDays,
        daysWorked: projectDaysWorked(summary, date),
        reportedOn: date,
      };
      const balance = computeBalanceAmount(
        { ...summary, today: date, workDays },
        type
      );
      return (
        date < getCutoffDate(summary) && balance.availableCents >= amountCents
      );
    }
  );
}
