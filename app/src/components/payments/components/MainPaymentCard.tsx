import type { Home, UpcomingPayment } from '@folego/core';
import { usePayrollTexts } from '../../balance';
import { AppText, Card, LargeAmount } from '../../ui';
import { PaymentBar } from './PaymentBar';
import { PaymentLines } from './PaymentLines';

interface MainPaymentCardProps {
  home: Home;
  payment: UpcomingPayment;
}

export function MainPaymentCard({ home, payment }: MainPaymentCardProps) {
  const { formatPayrollName, formatDueDate } = usePayrollTexts(home);
  return (
    <Card prominent>
      <AppText variant="detail" role="heading">
        {`${formatPayrollName(payment)} · ${formatDueDate(payment)}`}
      </AppText>
      <LargeAmount cents={payment.estimatedCents} />
      <PaymentBar payment={payment} />
      <PaymentLines payment={payment} />
    </Card>
  );
}
