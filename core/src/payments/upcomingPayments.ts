import { getMonth } from '../dates';
import type { EmploymentSummary } from '../employmentSummary';
import { estimateDueDate } from '../payroll/calendar';
import { listInstalments } from './instalments';
import { listClosedPaychecks, listUnclosedPaychecks } from './paychecks';
import type { UpcomingPayment } from './payment';

/** Lists the payments ahead, earliest first. Neither a severance nor implausible pay is estimated. */
export function listUpcomingPayments(
  summary: EmploymentSummary
): UpcomingPayment[] {
  const { employment, agreement } = summary;
  if (employment.status === 'terminated' || summary.isPayrollDataInvalid)
    return [];

  return [
    ...listClosedPaychecks(summary),
    ...listUnclosedPaychecks(summary),
    ...listInstalments(summary),
  ]
    .filter((payment) => isListed(summary, payment))
    .sort(
      (first, second) =>
        Date.parse(estimateDueDate(first, agreement)) -
        Date.parse(estimateDueDate(second, agreement))
    );
}

function isListed(
  { employment, agreement }: EmploymentSummary,
  payment: UpcomingPayment
): boolean {
  if (payment.deductions.length > 0) return true;
  const hasPay = payment.expectedCents > 0;
  return payment.kind === 'monthly'
    ? hasPay || payment.month >= getMonth(employment.admissionDate)
    : hasPay && agreement.benefits.includes('thirteenth');
}
