import type { AdvanceType, PaySchedule } from '../agreement';
import {
  buildDate,
  buildMonth,
  countDaysInMonth,
  getLater,
  getMonth,
  getMonthNumber,
  getYear,
  shiftDate,
  shiftMonth,
} from '../dates';
import type { EmploymentSummary } from '../employmentSummary';
import type { PayrollReference } from './payrollReference';

export const NOVEMBER = 11;
const DECEMBER = 12;
/** Stands for the legal deadline of a paycheck, the 5th business day of the next month. */
const ASSUMED_PAY_DAY = 7;
const BILL_CUTOFF_DAY = 15;
/** A commission for a later payroll may have a mistyped year. */
const MAX_COMMISSION_MONTHS_AHEAD = 3;

export type PayrollCalendar = Pick<EmploymentSummary, 'today' | 'payroll'>;

/** Returns the month whose payroll deducts a withdrawal made today. */
export function getPayrollMonth({ today, payroll }: PayrollCalendar): string {
  return getLater(payroll.oldestUnclosedMonth, getMonth(today));
}

export function getOldestUnclosedMonth(
  latestMonthlyRun: { month: string; isOpen: boolean } | undefined,
  firstPayrollMonth: string
): string {
  return latestMonthlyRun
    ? shiftMonth(latestMonthlyRun.month, latestMonthlyRun.isOpen ? 0 : 1)
    : firstPayrollMonth;
}

/** Returns the oldest month whose deductions are not frozen yet. */
export function getOldestUnopenedMonth({ payroll }: PayrollCalendar): string {
  return payroll.isMonthlyRunOpen
    ? shiftMonth(payroll.oldestUnclosedMonth, 1)
    : payroll.oldestUnclosedMonth;
}

/** Returns the last payroll month whose commissions count. */
export function getLastCommissionMonth(today: string): string {
  return shiftMonth(getMonth(today), MAX_COMMISSION_MONTHS_AHEAD);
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

/** Returns the first day on which bill payments are blocked until payroll closes. */
export function getBillCutoffDate({ payroll }: PayrollCalendar): string {
  return buildDate(shiftMonth(payroll.oldestUnclosedMonth, 1), BILL_CUTOFF_DAY);
}

/** Returns 20 December, the legal deadline of the final instalment. */
export function getThirteenthDeadline(dateOrMonth: string): string {
  return `${getYear(dateOrMonth)}-12-20`;
}

export function hasThirteenthYearEnded({
  today,
  payroll,
}: PayrollCalendar): boolean {
  return (
    payroll.isThirteenthFinalClosed || today > getThirteenthDeadline(today)
  );
}

/** By law the first instalment is paid by 30 November, so from then on its amount must be known. */
export function isFirstInstalmentUnreported(
  summary: EmploymentSummary
): boolean {
  const { today, employment, payroll } = summary;
  return (
    getMonthNumber(today) === DECEMBER &&
    getMonth(employment.admissionDate) < getMonth(today) &&
    !payroll.hasThirteenthFirstRun
  );
}

/** Reporting the first instalment unblocks 13th advances only until the year's 13th ends. */
export function isAwaitingFirstInstalment(summary: EmploymentSummary): boolean {
  return (
    isFirstInstalmentUnreported(summary) && !hasThirteenthYearEnded(summary)
  );
}

/** Returns this year's instalment of `kind`, in the month of its legal deadline. */
export function getInstalmentPayroll(
  kind: 'thirteenthFirst' | 'thirteenthFinal',
  today: string
): PayrollReference {
  const monthNumber = kind === 'thirteenthFirst' ? NOVEMBER : DECEMBER;
  return { kind, month: buildMonth(getYear(today), monthNumber) };
}

/** Returns the instalment that deducts a 13th advance made today. */
export function getNextThirteenthPayroll({
  today,
  payroll,
}: PayrollCalendar): PayrollReference {
  const isFirstPending =
    !payroll.hasThirteenthFirstRun &&
    !payroll.hasThirteenthFinalRun &&
    getMonthNumber(today) <= NOVEMBER;
  return getInstalmentPayroll(
    isFirstPending ? 'thirteenthFirst' : 'thirteenthFinal',
    today
  );
}

/** Returns the day before the cutoff, unless the 13th salary ends first. */
export function getLastRequestDate(
  summary: EmploymentSummary,
  type: AdvanceType
): string {
  const payrollDeadline = shiftDate(getCutoffDate(summary), -1);
  const thirteenthDeadline = getThirteenthDeadline(summary.today);
  return type === 'thirteenth' && thirteenthDeadline < payrollDeadline
    ? thirteenthDeadline
    : payrollDeadline;
}

/**
 * Returns a paycheck's payday or an instalment's legal deadline. It is null for a severance, and
 * for a paycheck whose agreement has no `payDayOfMonth`.
 */
export function getDueDate(
  { kind, month }: PayrollReference,
  { payDayOfMonth, payrollCutoffDay }: PaySchedule
): string | null {
  if (kind === 'thirteenthFirst') return `${getYear(month)}-11-30`;
  if (kind === 'thirteenthFinal') return getThirteenthDeadline(month);
  if (kind === 'termination' || payDayOfMonth === null) return null;

  const payMonth =
    payDayOfMonth >= payrollCutoffDay ? month : shiftMonth(month, 1);
  return buildDate(
    payMonth,
    Math.min(payDayOfMonth, countDaysInMonth(payMonth))
  );
}

/** Like `getDueDate`, with an assumption for an unknown date. It orders payments and is never shown. */
export function estimateDueDate(
  payroll: PayrollReference,
  schedule: PaySchedule
): string {
  return (
    getDueDate(payroll, schedule) ??
    buildDate(shiftMonth(payroll.month, 1), ASSUMED_PAY_DAY)
  );
}
