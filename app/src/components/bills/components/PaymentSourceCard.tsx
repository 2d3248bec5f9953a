import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { AppNavigation } from '../../../navigation/routes';
import { Card, MoneyRow, TextLink, ValueRow } from '../../ui';

interface PaymentSourceCardProps {
  availableCents: number;
}

export function PaymentSourceCard({ availableCents }: PaymentSourceCardProps) {
  const { t } = useTranslation(['bills', 'balance']);
  const navigation = useNavigation<AppNavigation>();

  return (
    <Card title={t('payment.sourceTitle')}>
      <MoneyRow label={t('payment.available')} cents={availableCents} />
      <ValueRow label={t('payment.fee')} value={t('payment.noFee')} />
      <TextLink
        label={t('balance:calculation')}
        compact
        onPress={() => navigation.navigate('BalanceDetail', { type: 'salary' })}
      />
    </Card>
  );
}
