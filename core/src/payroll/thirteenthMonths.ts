import { buildMonth, getLastDate, getMonth, getYear } from '../dates';
import type { EmploymentSummary } from '../employmentSummary';
import { projectDaysWorked } from './projectDaysWorked';

/** A month counts toward the 13th salary with this many days worked. */
export const THIRTEENTH_MIN_DAYS = 15;

export function countMonthsWorked({
  daysWorkedByMonth,
  workDays,
}: EmploymentSummary): number {
  return [...daysWorkedByMonth, workDays.daysWorked].filter(
    (daysWorked) => (daysWorked ?? 0) >= THIRTEENTH_MIN_DAYS
  ).length;
}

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
