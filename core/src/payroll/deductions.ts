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

export const deductionSchema = payrollReferenceSchema.extend({
  amountCents: z.int(),
});
export type Deduction = z.infer<typeof deductionSchema>;

/** An advance or a bill payment that has not failed. */
export interface WithdrawalEntry {
  type: WithdrawalType;
  amountCents: number;
  outstandingCents: number;
  /** The month of the request, in the employer's time zone. */
  requestMonth: string;
  /** Null for a 13th advance. */
  payrollMonth: string | null;
  /** The open run that holds the withdrawal, with the amount that it froze. */
  openRun: Deduction | null;
}

/** Lists the payrolls that are expected to deduct the outstanding amount, in order. */
export function listUpcomingDeductions(
  withdrawal: WithdrawalEntry,
  calendar: PayrollCalendar,
  employmentStatus: EmploymentStatus
): Deduction[] {
  const deductions = withdrawal.openRun ? [withdrawal.openRun] : [];
  const amountCents = getUnfrozenCents(withdrawal);
  if (amountCents > 0) {
    deductions.push({
      ...getNextPayroll(withdrawal, calendar, employmentStatus),
      amountCents,
    });
  }
  return deductions;
}

/** Returns the part of the outstanding amount that the withdrawal's own payroll will not deduct. */
export function getCarriedOverCents(
  withdrawal: WithdrawalEntry,
  calendar: PayrollCalendar
): number {
  if (isOwnPayrollClosed(withdrawal, calendar))
    return withdrawal.outstandingCents;
  return isOwnPayrollFrozen(withdrawal, calendar)
    ? getUnfrozenCents(withdrawal)
    : 0;
}

/** Returns this year's next 13th instalment. By law the first is paid by 30 November. */
export function getNextThirteenthPayroll({
  today,
  payroll,
}: PayrollCalendar): PayrollReference {
  const isFirstPending =
    !payroll.hasThirteenthFirstRun &&
    !payroll.hasThirteenthFinalRun &&
    getMonthNumber(today) <= NOVEMBER;
  return isFirstPending
    ? { kind: 'thirteenthFirst', month: buildMonth(getYear(today), NOVEMBER) }
    : { kind: 'thirteenthFinal', month: buildMonth(getYear(today), DECEMBER) };
}

function getNextPayroll(
  withdrawal: WithdrawalEntry,
  calendar: PayrollCalendar,
  employmentStatus: EmploymentStatus
): PayrollReference {
  const month = getOldestUnopenedMonth(calendar);
  if (employmentStatus === 'terminated') return { kind: 'termination', month };
  if (isOwnPayrollFrozen(withdrawal, calendar))
    return { kind: 'monthly', month };
  return withdrawal.payrollMonth
    ? { kind: 'monthly', month: withdrawal.payrollMonth }
    : getNextThirteenthPayroll(calendar);
}

/** An open run holds less than the outstanding amount after an earlier run is corrected downward. */
function getUnfrozenCents({
  outstandingCents,
  openRun,
}: WithdrawalEntry): number {
  return outstandingCents - (openRun?.amountCents ?? 0);
}

// A withdrawal's own payroll is that of its payrollMonth, or the final 13th run of its year.
function isOwnPayrollClosed(
  { payrollMonth, requestMonth }: WithdrawalEntry,
  { today, payroll }: PayrollCalendar
): boolean {
  return payrollMonth
    ? payrollMonth < payroll.oldestUnclosedMonth
    : getYear(requestMonth) <=
        getLastCarriedOverYear(today, payroll.isThirteenthFinalClosed);
}

function isOwnPayrollFrozen(
  { payrollMonth, requestMonth }: WithdrawalEntry,
  calendar: PayrollCalendar
): boolean {
  const { today, payroll } = calendar;
  return payrollMonth
    ? payrollMonth < getOldestUnopenedMonth(calendar)
    : getYear(requestMonth) <=
        getLastCarriedOverYear(today, payroll.hasThirteenthFinalRun);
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
