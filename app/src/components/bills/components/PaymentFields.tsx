import type { Bill } from '@folego/core';
import { useTranslation } from 'react-i18next';
import type { BillPaymentState } from '../hooks/useBillPayment';
import { BoletoField } from './BoletoField';
import { PaymentSourceCard } from './PaymentSourceCard';
import { PaymentWarnings } from './PaymentWarnings';

interface PaymentFieldsProps {
  bill: Bill;
  today: string;
  payment: BillPaymentState;
}

export function PaymentFields({ bill, today, payment }: PaymentFieldsProps) {
  const { t } = useTranslation('bills');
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
      <PaymentSourceCard availableCents={payment.availableCents} />
    </>
  );
}
