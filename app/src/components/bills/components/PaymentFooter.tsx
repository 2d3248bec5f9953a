import { formatMoney } from '@folego/core';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { AppText, Banner, Button } from '../../ui';
import type { BillPaymentState } from '../hooks/useBillPayment';

interface PaymentFooterProps {
  payment: BillPaymentState;
}

export function PaymentFooter({ payment }: PaymentFooterProps) {
  const { t } = useTranslation(['bills', 'advance']);
  const available = formatMoney(payment.availableCents);
  const errorMessage =
    payment.refusalCode === 'INSUFFICIENT_BALANCE'
      ? t('payment.exceedsAvailable', { available })
      : payment.errorMessage;

  return (
    <>
      {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
      <Button
        label={t('payment.confirm')}
        icon={Lock}
        busy={payment.isSubmitting}
        disabled={!payment.canConfirm}
        onPress={payment.confirmPayment}
      />
      {payment.canConfirm && (
        <AppText variant="detail" centered>
          {t('advance:confirm.promptNote')}
        </AppText>
      )}
    </>
  );
}
