import { buildDate, countDaysInMonth, getMonth, shiftMonth } from '../dates';

/** Returns `dueDay` of the month after `dueDate`, or that month's last day if it is shorter. */
export function getNextDueDate(dueDate: string, dueDay: number): string {
  const nextMonth = shiftMonth(getMonth(dueDate), 1);
  return buildDate(nextMonth, Math.min(dueDay, countDaysInMonth(nextMonth)));
}
