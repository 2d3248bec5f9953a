import { buildDate, getMonth, shiftMonth } from '@folego/core';

/** Returns the first day of the month after `dateOrMonth`, when its limits and salary start over. */
export function getRenewalDate(dateOrMonth: string): string {
  return buildDate(shiftMonth(getMonth(dateOrMonth), 1), 1);
}
