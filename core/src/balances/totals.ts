import { z } from 'zod';
import { getMonth, getYear } from '../dates';
import type { CommissionTotals, WithdrawalTotals } from '../employmentSummary';
import { sumAmounts } from '../money';
import { getPayrollMonth, type PayrollCalendar } from '../payroll/calendar';
import {
  getCarriedOverCents,
  listUpcomingDeductions,
  type WithdrawalEntry,
} from '../payroll/deductions';

export const commissionStatusSchema = z.enum([
  'pending',
  'confirmed',
  'cancelled',
]);

export interface CommissionEntry {
  payrollMonth: string;
  status: z.infer<typeof commissionStatusSchema>;
  amountCents: number;
}

/** A due commission is paid by the same paycheck that deducts an advance made today. */
export function isCommissionDue(
  commission: CommissionEntry,
  payrollMonth: string
): boolean {
  return (
    commission.status === 'confirmed' &&
    commission.payrollMonth === payrollMonth
  );
}

export function summarizeCommissions(
  commissions: readonly CommissionEntry[],
  calendar: PayrollCalendar
): CommissionTotals {
  const payrollMonth = getPayrollMonth(calendar);
  const totals = { dueCents: 0, laterCents: 0, pendingCents: 0 };
  for (const commission of commissions) {
    const { status, amountCents } = commission;
    if (commission.payrollMonth < payrollMonth) continue;
    if (isCommissionDue(commission, payrollMonth))
      totals.dueCents += amountCents;
    else if (status === 'confirmed') totals.laterCents += amountCents;
    else if (status === 'pending') totals.pendingCents += amountCents;
  }
  return totals;
}

/** `withdrawals` must include this month's, this year's 13th advances and all outstanding ones. */
export function summarizeWithdrawals(
  withdrawals: readonly WithdrawalEntry[],
  calendar: PayrollCalendar
): WithdrawalTotals {
  const payrollMonth = getPayrollMonth(calendar);
  const totals: WithdrawalTotals = {
    advanceCount: 0,
    salaryAdvancedCents: 0,
    billsPaidCents: 0,
    carriedOverCents: 0,
    thirteenthAdvancedCents: 0,
    thirteenthOutstandingCents: 0,
    commissionOutstandingCents: 0,
    paycheckDeductionCents: 0,
  };
  for (const withdrawal of withdrawals) {
    const { type, amountCents, outstandingCents, requestMonth } = withdrawal;
    if (requestMonth === getMonth(calendar.today)) {
      if (type === 'billPayment') totals.billsPaidCents += amountCents;
      else totals.advanceCount += 1;
      if (type === 'salary') totals.salaryAdvancedCents += amountCents;
    }
    if (
      type === 'thirteenth' &&
      getYear(requestMonth) === getYear(calendar.today)
    ) {
      totals.thirteenthAdvancedCents += amountCents;
      totals.thirteenthOutstandingCents += outstandingCents;
    }
    if (type === 'commission')
      totals.commissionOutstandingCents += outstandingCents;
    totals.carriedOverCents += getCarriedOverCents(withdrawal, calendar);
    totals.paycheckDeductionCents += sumAmounts(
      listUpcomingDeductions(withdrawal, calendar, 'active').filter(
        ({ kind, month }) => kind === 'monthly' && month === payrollMonth
      )
    );
  }
  return totals;
}
