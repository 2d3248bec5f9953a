import type { Withdrawal, WithdrawalStatus } from '@folego/core';

export type DisplayStatus = Exclude<WithdrawalStatus, 'requested'>;

export function getDisplayStatus({ status }: Withdrawal): DisplayStatus {
  return status === 'requested' ? 'processing' : status;
}

/** Returns the status of the payment itself, which a later payroll deduction does not change. */
export function getPaymentStatus(withdrawal: Withdrawal) {
  const status = getDisplayStatus(withdrawal);
  return status === 'repaid' ? 'paid' : status;
}

export function isSettled(withdrawal: Withdrawal): boolean {
  return getDisplayStatus(withdrawal) !== 'processing';
}

/** A rejected payment has no fee and no payout, so only the amount requested describes it. */
export function getHeadlineAmount(withdrawal: Withdrawal): number {
  return withdrawal.status === 'failed'
    ? withdrawal.amountCents
    : withdrawal.netCents;
}
