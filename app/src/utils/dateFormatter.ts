import { formatLocalDate, getMonthNumber } from '@folego/core';
import type { TFunction } from 'i18next';

/**
 * Dates are `YYYY-MM-DD`, months are `YYYY-MM` (a date is accepted too), and timestamps are
 * ISO 8601 instants, shown in the device's time zone.
 */
export function createDateFormatter(t: TFunction<'ui'>) {
  const monthNames = t('dates.monthNames', { returnObjects: true });

  const formatMonth = (month: string) =>
    monthNames[getMonthNumber(month) - 1] ?? month;
  const formatShortMonth = (month: string) => formatMonth(month).slice(0, 3);
  const getDateParts = (date: string) => ({
    year: date.slice(0, 4),
    month: date.slice(5, 7),
    day: date.slice(8, 10),
    monthName: formatMonth(date),
    shortMonthName: formatShortMonth(date),
  });
  const formatDate = (date: string) => t('dates.full', getDateParts(date));

  return {
    formatDate,
    formatDayAndMonth: (date: string) =>
      t('dates.dayAndMonth', getDateParts(date)),
    formatMonth,
    formatShortMonth,
    formatMonthAndYear: (month: string) =>
      t('dates.monthAndYear', getDateParts(month)),
    formatTime,
    formatTimeWithSeconds,
    formatDateTime: (timestamp: string) =>
      `${formatDate(getDeviceDate(timestamp))}, ${formatTime(timestamp)}`,
  };
}

/** Returns the `YYYY-MM-DD` date of `timestamp` in the device's time zone. */
export function getDeviceDate(timestamp: string): string {
  return formatLocalDate(new Date(timestamp));
}

function formatTimeWithSeconds(timestamp: string): string {
  const time = new Date(timestamp);
  return [time.getHours(), time.getMinutes(), time.getSeconds()]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

function formatTime(timestamp: string): string {
  return formatTimeWithSeconds(timestamp).slice(0, 5);
}
