import { formatMoney, getPayrollMonth, type Home } from '@folego/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { AppNavigation } from '../../../navigation/routes';
import { AppText, Card, MoneyRow, TextLink, ValueRow } from '../../ui';
import { useWithdrawalTexts } from '../../withdrawal';
import type { BillPaymentState } from '../hooks/useBillPayment';

interface PaymentSourceCardProps {
  home: Home;
  payment: BillPaymentState;
}

export function PaymentSourceCard({ home, payment }: PaymentSourceCardProps) {
  const { t } = useTranslation(['bills', 'balance']);
  const navigation = useNavigation<AppNavigation>();
  const { formatPayrollPhrase } = useWithdrawalTexts();

  return (
    <Card title={t('payment.sourceTitle')}>
      {payment.refusalCode === null && (
        <AppText variant="detail">
          {t('payment.deduction', {
            amount: formatMoney(payment.amountCents),
            payroll: formatPayrollPhrase({
              kind: 'monthly',
              month: getPayrollMonth(home),
            }),
          })}
        </AppText>
      )}
      <MoneyRow label={t('payment.available')} cents={payment.availableCents} />
      <ValueRow label={t('payment.fee')} value={t('payment.noFee')} />
      <TextLink
        label={t('balance:calculation')}
        compact
        onPress={() => navigation.navigate('BalanceDetail', { type: 'salary' })}
      />
    </Card>
  );
}
