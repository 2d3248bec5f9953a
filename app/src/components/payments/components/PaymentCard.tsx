import type { Home, UpcomingPayment } from '@folego/core';
import { capitalizeText, CardAmount, usePayrollTexts } from '../../balance';
import { AppText, Card, Divider } from '../../ui';
import { PaymentLines } from './PaymentLines';

interface PaymentCardProps {
  home: Home;
  payment: UpcomingPayment;
}

export function PaymentCard({ home, payment }: PaymentCardProps) {
  const { formatPayrollName, formatDueDate } = usePayrollTexts(home);
  return (
    <Card
      title={formatPayrollName(payment)}
      action={<CardAmount cents={payment.estimatedCents} />}
    >
      <AppText variant="detail">
        {capitalizeText(formatDueDate(payment))}
      </AppText>
      <Divider />
      <PaymentLines payment={payment} />
    </Card>
  );
}
