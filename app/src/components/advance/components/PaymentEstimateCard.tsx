import {
  estimatePayment,
  formatMoney,
  sumAmounts,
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
  const { payroll, lines, estimatedCents, shortfallCents } = estimatePayment(
    home,
    type,
    amountCents
  );
  const paymentKind = type === 'thirteenth' ? 'thirteenth' : 'paycheck';
  const earnings = lines.filter(
    ({ kind }) => kind !== 'thisAdvance' && kind !== 'otherDeductions'
  );

  return (
    <Card title={t(`estimate.${paymentKind}Title`)}>
      <AppText variant="detail">
        {t(`estimate.${paymentKind}Repayment`, {
          month: formatMonth(payroll.month),
          amount: formatMoney(amountCents),
          payroll: formatPayrollPhrase(payroll),
        })}
      </AppText>
      <ProgressBar
        value={estimatedCents}
        max={sumAmounts(earnings)}
        trackColor="warning"
      />
      {lines.map((line) => (
        <MoneyRow
          key={line.kind}
          label={t(`estimate.lines.${line.kind}`)}
          cents={line.amountCents}
        />
      ))}
      <MoneyRow
        label={t('estimate.total')}
        cents={estimatedCents}
        variant="total"
      />
      {payroll.kind === 'thirteenthFinal' && (
        <AppText variant="detail">{t('estimate.beforeTaxes')}</AppText>
      )}
      {shortfallCents > 0 && (
        <AppText variant="detail" color="warning">
          {t('estimate.shortfall', { amount: formatMoney(shortfallCents) })}
        </AppText>
      )}
    </Card>
  );
}
