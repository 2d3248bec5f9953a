import { isUnsettled, type Withdrawal } from '@folego/core';

export type PaymentStatus = 'processing' | 'paid' | 'failed' | 'returned';

/** Returns the status of the payment itself, which its repayment does not change. */
export function getPaymentStatus(withdrawal: Withdrawal): PaymentStatus {
  if (isUnsettled(withdrawal)) return 'processing';
  if (withdrawal.status !== 'failed') return 'paid';
  return withdrawal.failureCode === 'PAYOUT_RETURNED' ? 'returned' : 'failed';
}

/** A failed payment has no fee and no payout, so only the amount requested describes it. */
export function getHeadlineAmount(withdrawal: Withdrawal): number {
  return withdrawal.status === 'failed'
    ? withdrawal.amountCents
    : withdrawal.netCents;
}
