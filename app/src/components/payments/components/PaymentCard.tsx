import { formatMoney, type Home, type UpcomingPayment } from '@folego/core';
import { usePayrollTexts } from '../../balance';
import { AppText, Card, Divider } from '../../ui';
import { capitalizeText } from '../utils/capitalizeText';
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
      action={
        <AppText variant="subtitle">
          {formatMoney(payment.estimatedCents)}
        </AppText>
      }
    >
      <AppText variant="detail">
        {capitalizeText(formatDueDate(payment))}
      </AppText>
      <Divider />
      <PaymentLines payment={payment} />
    </Card>
  );
}
