import { formatMoney, planDeductions, type Home } from '@folego/core';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { AppText, Banner, Button } from '../../ui';
import { AuthorizationNotice } from '../../withdrawal';
import type { BillPaymentState } from '../hooks/useBillPayment';

interface PaymentFooterProps {
  home: Home;
  payment: BillPaymentState;
}

export function PaymentFooter({ home, payment }: PaymentFooterProps) {
  const { t } = useTranslation(['bills', 'advance']);
  const available = formatMoney(payment.availableCents);
  const errorMessage =
    payment.refusalCode === 'INSUFFICIENT_BALANCE'
      ? t('payment.exceedsAvailable', { available })
      : payment.errorMessage;

  return (
    <>
      {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
      {payment.canConfirm && (
        <AuthorizationNotice
          deductions={planDeductions(home, 'billPayment', payment.amountCents)}
          agreement={home.agreement}
        />
      )}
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
