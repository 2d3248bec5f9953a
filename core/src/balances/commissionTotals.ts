import { z } from 'zod';
import type { CommissionTotals } from '../employmentSummary';
import { sumAmounts, sumAmountsByMonth } from '../money';
import {
  getLastCommissionMonth,
  getPayrollMonth,
  type PayrollCalendar,
} from '../payroll/calendar';

export const commissionStatusSchema = z.enum([
  'pending',
  'confirmed',
  'cancelled',
]);

export interface CommissionEntry {
  payrollMonth: string;
  status: z.infer<typeof commissionStatusSchema>;
  amountCents: number;
  /** Confirmed after its payroll closed. It counts again if that run is cancelled. */
  isLate?: boolean;
}

/** A due commission counts toward the balance. */
export function isCommissionDue(
  { status, payrollMonth }: CommissionEntry,
  calendar: PayrollCalendar
): boolean {
  return (
    status === 'confirmed' &&
    payrollMonth >= getPayrollMonth(calendar) &&
    payrollMonth <= getLastCommissionMonth(calendar.today)
  );
}

export function summarizeCommissions(
  commissions: readonly CommissionEntry[],
  calendar: PayrollCalendar
): CommissionTotals {
  const payrollMonth = getPayrollMonth(calendar);
  const lastMonth = getLastCommissionMonth(calendar.today);
  const confirmed = commissions
    .filter(({ status }) => status === 'confirmed')
    .filter(
      (sale) =>
        !sale.isLate ||
        sale.payrollMonth >= calendar.payroll.oldestUnclosedMonth
    )
    .map(({ payrollMonth: month, amountCents }) => ({ month, amountCents }));
  return {
    dueCents: sumAmounts(
      confirmed.filter(({ month }) => month === payrollMonth)
    ),
    laterCents: sumAmounts(
      confirmed.filter(({ month }) => month > payrollMonth)
    ),
    pendingCents: sumAmounts(
      commissions.filter(({ status }) => status === 'pending')
    ),
    confirmedCentsByMonth: sumAmountsByMonth(
      confirmed.filter(({ month }) => month <= lastMonth)
    ),
  };
}
