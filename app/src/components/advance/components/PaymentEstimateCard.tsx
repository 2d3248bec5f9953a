import {
  formatMoney,
  previewPayments,
  type AdvanceRequest,
  type Home,
} from '@folego/core';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { AppText, Card, MoneyRow, ProgressBar } from '../../ui';
import { useWithdrawalTexts } from '../../withdrawal';

interface PaymentEstimateCardProps {
  home: Home;
  request: AdvanceRequest;
}

export function PaymentEstimateCard({
  home,
  request: { type, amountCents },
}: PaymentEstimateCardProps) {
  const { t } = useTranslation('advance');
  const { formatMonth } = useDateFormatter();
  const { formatPayrollPhrase } = useWithdrawalTexts();
  const paymentKind = type === 'thirteenth' ? 'thirteenth' : 'paycheck';

  return previewPayments(home, type, amountCents).map((payment) => (
    <Card key={payment.month} title={t(`estimate.${paymentKind}Title`)}>
      <AppText variant="detail">
        {t(`estimate.${paymentKind}Repayment`, {
          month: formatMonth(payment.month),
          amount: formatMoney(payment.deductions.at(-1)!.amountCents),
          payroll: formatPayrollPhrase(payment),
        })}
      </AppText>
      <ProgressBar
        value={payment.estimatedCents}
        max={payment.expectedCents}
        trackColor="warning"
      />
      {payment.earnings.map((line) => (
        <MoneyRow
          key={line.kind}
          label={t(`estimate.lines.${line.kind}`)}
          cents={line.amountCents}
        />
      ))}
      {payment.deductions.map((line) => (
        <MoneyRow
          key={line.kind}
          label={t(`estimate.lines.${line.kind}`)}
          cents={-line.amountCents}
        />
      ))}
      <MoneyRow
        label={t('estimate.total')}
        cents={payment.estimatedCents}
        variant="total"
      />
    </Card>
  ));
}
