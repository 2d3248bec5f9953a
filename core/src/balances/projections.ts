// Projections assume that the employee works every day after payroll's last report.
import type { AdvanceType } from '../agreement';
import { getLastDate, getMonth, shiftDate } from '../dates';
import type { EmploymentSummary } from '../employmentSummary';
import { getCutoffDate, getThirteenthDeadline } from '../payroll/calendar';
import { projectDaysWorked } from '../payroll/projectDaysWorked';
import {
  countMonthsWorked,
  listThirteenthMonths,
  THIRTEENTH_MIN_DAYS,
} from '../payroll/thirteenthMonths';
import { computeBalanceAmount } from './balanceAmount';
import { sumFormulaResult } from './breakdown';
import { applyThirteenthFormula } from './thirteenth';

/** Returns the first date from `startDate` to `endDate` that satisfies `predicate`. */
function findFirstDate(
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

export interface ThirteenthIncrease {
  /** The day on which the next month reaches 15 days worked. */
  date: string;
  /** The days that month still lacks. */
  missingDays: number;
  /** Can be 0, when instalments or advances already cover that month. */
  amountCents: number;
}

/** Returns when the next month counts and what it adds, or null if none does this year. */
export function getNextThirteenthIncrease(
  summary: EmploymentSummary
): ThirteenthIncrease | null {
  const { today, employment, payroll } = summary;
  if (employment.status !== 'active' || payroll.isThirteenthFinalClosed)
    return null;

  const nextMonth = listThirteenthMonths(summary).find(
    ({ state }) => state === 'inProgress' || state === 'future'
  );
  if (!nextMonth || nextMonth.month < summary.agreement.firstPayrollMonth)
    return null;

  const date = findFirstDate(
    shiftDate(today, 1),
    getThirteenthDeadline(today),
    (candidate) =>
      getMonth(candidate) === nextMonth.month &&
      projectDaysWorked(summary, candidate) >= THIRTEENTH_MIN_DAYS
  );
  if (!date) return null;

  const computeAvailable = (monthsWorked: number) =>
    sumFormulaResult(applyThirteenthFormula(summary, monthsWorked))
      .availableCents;
  const monthsWorked = countMonthsWorked(summary);
  return {
    date,
    missingDays: THIRTEENTH_MIN_DAYS - nextMonth.daysWorked,
    amountCents:
      computeAvailable(monthsWorked + 1) - computeAvailable(monthsWorked),
  };
}
