import {
  buildMonth,
  getLastDate,
  getMonth,
  getYear,
  shiftDate,
} from '../dates';
import type { EmploymentSummary } from '../employmentSummary';
import { getThirteenthDeadline } from '../payroll/calendar';
import { totalFormulaResult } from './breakdown';
import { findFirstDate, projectDaysWorked } from './projections';
import {
  applyThirteenthFormula,
  countMonthsWorked,
  THIRTEENTH_MIN_DAYS,
} from './thirteenth';

export type ThirteenthMonthState =
  | 'counted'
  | 'inProgress'
  | 'tooFewDays'
  | 'notReported'
  | 'beforeAdmission'
  | 'future';

export interface ThirteenthMonth {
  month: string;
  daysWorked: number;
  state: ThirteenthMonthState;
}

export interface ThirteenthIncrease {
  /** The day on which the next month reaches 15 days worked. */
  date: string;
  /** The days that month still lacks. */
  missingDays: number;
  /** Can be 0, when instalments or advances already cover that month. */
  amountCents: number;
}

/** Lists January to December of this year, with how each counts toward the 13th salary. */
export function listThirteenthMonths(
  summary: EmploymentSummary
): ThirteenthMonth[] {
  const reportedDays = [
    ...summary.daysWorkedByMonth,
    summary.workDays.daysWorked,
  ];
  return Array.from({ length: 12 }, (_, index) => {
    const month = buildMonth(getYear(summary.today), index + 1);
    const daysWorked = reportedDays[index] ?? null;
    return {
      month,
      daysWorked: daysWorked ?? 0,
      state: getMonthState(summary, month, daysWorked),
    };
  });
}

/** Counts the months that count by the end of this year if the employee works every day ahead. */
export function countProjectedMonths(summary: EmploymentSummary): number {
  return listThirteenthMonths(summary).filter(({ state }) =>
    ['counted', 'inProgress', 'future'].includes(state)
  ).length;
}

function getMonthState(
  summary: EmploymentSummary,
  month: string,
  daysWorked: number | null
): ThirteenthMonthState {
  const currentMonth = getMonth(summary.today);
  if ((daysWorked ?? 0) >= THIRTEENTH_MIN_DAYS) return 'counted';
  if (month < getMonth(summary.employment.admissionDate))
    return 'beforeAdmission';
  if (month < currentMonth)
    return daysWorked === null ? 'notReported' : 'tooFewDays';
  if (projectDaysWorked(summary, getLastDate(month)) < THIRTEENTH_MIN_DAYS)
    return 'tooFewDays';
  return month === currentMonth ? 'inProgress' : 'future';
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
    totalFormulaResult(applyThirteenthFormula(summary, monthsWorked))
      .availableCents;
  const monthsWorked = countMonthsWorked(summary);
  return {
    date,
    missingDays: THIRTEENTH_MIN_DAYS - nextMonth.daysWorked,
    amountCents:
      computeAvailable(monthsWorked + 1) - computeAvailable(monthsWorked),
  };
}
