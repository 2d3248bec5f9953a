import type { WithdrawalType } from '../agreement';
import type { EmploymentSummary } from '../employmentSummary';
import { buildPayment, type UpcomingPayment } from '../payments/payment';
import { listUpcomingPayments } from '../payments/upcomingPayments';
import { getNextThirteenthPayroll, getPayrollMonth } from '../payroll/calendar';
import type { Deduction } from '../payroll/payrollReference';
import { splitCommissionAdvance } from './commission';

/** Lists the payments that would deduct a withdrawal made today. Only a commission advance can have several. */
export function planDeductions(
  summary: EmploymentSummary,
  type: WithdrawalType,
  amountCents: number
): Deduction[] {
  if (type === 'commission')
    return splitCommissionAdvance(summary, amountCents);
  if (type === 'thirteenth')
    return [{ ...getNextThirteenthPayroll(summary), amountCents }];
  return [{ kind: 'monthly', month: getPayrollMonth(summary), amountCents }];
}

/** Returns the payments of `planDeductions` as they would be after the withdrawal. */
export function previewPayments(
  summary: EmploymentSummary,
  type: WithdrawalType,
  amountCents: number
): UpcomingPayment[] {
  const plan = planDeductions(summary, type, amountCents);
  return listUpcomingPayments(summary).flatMap((payment) => {
    const part = plan.find(
      ({ kind, month }) => kind === payment.kind && month === payment.month
    );
    if (!part) return [];
    return buildPayment(payment, payment.earnings, [
      ...payment.deductions,
      { kind: 'thisWithdrawal', amountCents: part.amountCents },
    ]);
  });
}
