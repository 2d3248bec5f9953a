import type { Withdrawal, WithdrawalStatus } from '@folego/core';

export type DisplayStatus = Exclude<WithdrawalStatus, 'requested'>;

export function getDisplayStatus({ status }: Withdrawal): DisplayStatus {
  return status === 'requested' ? 'processing' : status;
}

export function isSettled(withdrawal: Withdrawal): boolean {
  return getDisplayStatus(withdrawal) !== 'processing';
}
