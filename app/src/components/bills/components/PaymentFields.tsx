import type { Bill, Home } from '@folego/core';
import { useTranslation } from 'react-i18next';
import type { BillPaymentState } from '../hooks/useBillPayment';
import { BoletoField } from './BoletoField';
import { PaymentSourceCard } from './PaymentSourceCard';
import { PaymentWarnings } from './PaymentWarnings';

interface PaymentFieldsProps {
  bill: Bill;
  home: Home;
  payment: BillPaymentState;
}

export function PaymentFields({ bill, home, payment }: PaymentFieldsProps) {
  const { t } = useTranslation('bills');
  const { today } = home;
  return (
    <>
      {payment.boleto && (
        <PaymentWarnings bill={bill} boleto={payment.boleto} today={today} />
      )}
      {bill.boletoLine === null && (
        <BoletoField
          digits={payment.boletoDigits}
          today={today}
          emptyHint={t('boleto.requiredHint')}
          onChange={payment.setBoletoDigits}
        />
      )}
      <PaymentSourceCard home={home} payment={payment} />
    </>
  );
}
