import { z } from 'zod';
import type { WithdrawalType } from '../agreement';
import { monthSchema } from '../api/fields';
import { buildMonth, getMonthNumber, getYear } from '../dates';
import type { EmploymentStatus } from '../employmentSummary';
import {
  getLastCarriedOverYear,
  getOldestUnopenedMonth,
  type PayrollCalendar,
} from './calendar';

const NOVEMBER = 11;
const DECEMBER = 12;

export const payrollKindSchema = z.enum([
  'monthly',
  'thirteenthFirst',
  'thirteenthFinal',
  'termination',
]);
export type PayrollKind = z.infer<typeof payrollKindSchema>;

export const payrollReferenceSchema = z.object({
  kind: payrollKindSchema,
  month: monthSchema.describe(
    'For a 13th run that is not open yet, the month of its legal deadline'
  ),
});
export type PayrollReference = z.infer<typeof payrollReferenceSchema>;

/** An advance or a bill payment that has not failed. */
export interface WithdrawalEntry {
  type: WithdrawalType;
  amountCents: number;
  outstandingCents: number;
  /** The month of the request, in the employer's time zone. */
  requestMonth: string;
  /** Null for a 13th advance. */
  payrollMonth: string | null;
  /** The open run that holds the withdrawal. */
  openRun: PayrollReference | null;
}

export function isCarriedOver(
  withdrawal: WithdrawalEntry,
  calendar: PayrollCalendar
): boolean {
  const { today, payroll } = calendar;
  if (withdrawal.payrollMonth === null) {
    const lastYear = getLastCarriedOverYear(
      today,
      payroll.isThirteenthFinalClosed
    );
    return getYear(withdrawal.requestMonth) <= lastYear;
  }
  const isMonthClosed = withdrawal.payrollMonth < payroll.oldestUnclosedMonth;
  const isMonthFrozen =
    withdrawal.payrollMonth < getOldestUnopenedMonth(calendar);
  return isMonthClosed || (isMonthFrozen && withdrawal.openRun === null);
}

/** Returns this year's next 13th instalment. By law the first is paid by 30 November. */
export function getNextThirteenthPayroll({
  today,
  payroll,
}: PayrollCalendar): PayrollReference {
  const isFirstPending =
    payroll.thirteenthPaidCents === 0 &&
    payroll.openThirteenthRun === null &&
    getMonthNumber(today) <= NOVEMBER;
  return isFirstPending
    ? { kind: 'thirteenthFirst', month: buildMonth(getYear(today), NOVEMBER) }
    : { kind: 'thirteenthFinal', month: buildMonth(getYear(today), DECEMBER) };
}

/** Returns the payroll that is expected to deduct the outstanding amount of `withdrawal`. */
export function getDeductingPayroll(
  withdrawal: WithdrawalEntry,
  calendar: PayrollCalendar,
  employmentStatus: EmploymentStatus
): PayrollReference {
  if (withdrawal.openRun) return withdrawal.openRun;

  const unopenedMonth = getOldestUnopenedMonth(calendar);
  if (employmentStatus === 'terminated')
    return { kind: 'termination', month: unopenedMonth };
  if (isCarriedOver(withdrawal, calendar))
    return { kind: 'monthly', month: unopenedMonth };
  if (withdrawal.payrollMonth)
    return { kind: 'monthly', month: withdrawal.payrollMonth };

  const missedFinalRun =
    calendar.payroll.openThirteenthRun === 'thirteenthFinal';
  return missedFinalRun
    ? { kind: 'monthly', month: unopenedMonth }
    : getNextThirteenthPayroll(calendar);
}

/** Splits `deductedCents` over the frozen amounts of `withdrawals`, which are ordered oldest first. */
export function allocateDeduction<Item extends { amountCents: number }>(
  deductedCents: number,
  withdrawals: readonly Item[]
): { withdrawal: Item; allocatedCents: number }[] {
  let remainingCents = deductedCents;
  return withdrawals.map((withdrawal) => {
    const allocatedCents = Math.min(withdrawal.amountCents, remainingCents);
    remainingCents -= allocatedCents;
    return { withdrawal, allocatedCents };
  });
}
