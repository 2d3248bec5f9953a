import type { UpcomingPayment } from '@folego/core';
import { ProgressBar } from '../../ui';

interface PaymentBarProps {
  payment: UpcomingPayment;
}

/** The share of a payment that the employee receives, beside the share that is deducted. */
export function PaymentBar({ payment }: PaymentBarProps) {
  return (
    <ProgressBar
      value={payment.estimatedCents}
      max={payment.expectedCents}
      trackColor={payment.deductions.length > 0 ? 'warning' : 'divider'}
    />
  );
}
