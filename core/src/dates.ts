// A date is a `YYYY-MM-DD` string and a month is a `YYYY-MM` string. Both sort as text.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

/** Returns noon of `date` in the local time zone, an hour that no DST change skips. */
export function parseLocalDate(date: string): Date {
  return new Date(
    getYear(date),
    getMonthNumber(date) - 1,
    getDayOfMonth(date),
    12
  );
}

export function formatLocalDate(localDate: Date): string {
  return formatISO(localDate, { representation: 'date' });
}

export function getYear(dateOrMonth: string): number {
  return Number(dateOrMonth.slice(0, 4));
}

/** Returns 1 for January. */
export function getMonthNumber(dateOrMonth: string): number {
  return Number(dateOrMonth.slice(5, 7));
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(8, 10));
}

export function buildMonth(year: number, monthNumber: number): string {
  return `${year}-${String(monthNumber).padStart(2, '0')}`;
}

export function buildDate(month: string, dayOfMonth: number): string {
  return `${month}-${String(dayOfMonth).padStart(2, '0')}`;
}

export function shiftDate(date: string, dayCount: number): string {
  return formatLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function shiftMonth(month: string, monthCount: number): string {
  const monthIndex =
    getYear(month) * 12 + getMonthNumber(month) - 1 + monthCount;
  return buildMonth(Math.floor(monthIndex / 12), (monthIndex % 12) + 1);
}

/** Lists the months from `firstMonth` to `lastMonth`, both included. */
export function listMonths(firstMonth: string, lastMonth: string): string[] {
  const months = [];
  for (
    let month = firstMonth;
    month <= lastMonth;
    month = shiftMonth(month, 1)
  ) {
    months.push(month);
  }
  return months;
}

/** Returns the later of two dates, or of two months. */
export function getLater(first: string, second: string): string {
  return first > second ? first : second;
}

export function countDaysInMonth(month: string): number {
  return getDaysInMonth(parseLocalDate(buildDate(month, 1)));
}

export function getLastDate(month: string): string {
  return buildDate(month, countDaysInMonth(month));
}

/** The result is negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(
    parseLocalDate(endDate),
    parseLocalDate(startDate)
  );
}

/** Counts the days of `month` from `startDate` to `endDate`, both included. */
export function countMonthDaysInRange(
  month: string,
  startDate: string,
  endDate: string
): number {
  if (getMonth(startDate) > month || getMonth(endDate) < month) return 0;
  const firstDay = getMonth(startDate) < month ? 1 : getDayOfMonth(startDate);
  const lastDay =
    getMonth(endDate) > month
      ? countDaysInMonth(month)
      : getDayOfMonth(endDate);
  return Math.max(0, lastDay - firstDay + 1);
}
