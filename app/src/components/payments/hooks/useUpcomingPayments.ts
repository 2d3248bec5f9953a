import { listUpcomingPayments, type Home } from '@folego/core';
import { usePayrollTexts } from '../../balance';

/** A payment whose run has not closed stays listed after its due date, but is not the next one. */
export function useUpcomingPayments(home: Home) {
  const { isPastDue } = usePayrollTexts(home);
  const payments = listUpcomingPayments(home);
  const nextPayment = payments.find((payment) => !isPastDue(payment));
  return {
    nextPayment,
    otherPayments: payments.filter((payment) => payment !== nextPayment),
  };
}
