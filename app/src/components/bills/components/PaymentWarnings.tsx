import { formatMoney, type Bill, type Boleto } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui';

interface PaymentWarningsProps {
  bill: Bill;
  boleto: Boleto;
  today: string;
}

export function PaymentWarnings({ bill, boleto, today }: PaymentWarningsProps) {
  const { t } = useTranslation('bills');
  const isOverdue = (boleto.dueDate ?? bill.dueDate) < today;

  function renderAmountWarning() {
    if (boleto.amountCents === bill.amountCents) return null;
    const saved = formatMoney(bill.amountCents);
    if (boleto.amountCents === null)
      return <Banner message={t('payment.amountNotEncoded', { saved })} />;
    const encoded = formatMoney(boleto.amountCents);
    return (
      <Banner
        tone="warning"
        message={t('payment.amountDiffers', { saved, encoded })}
        announced
      />
    );
  }

  return (
    <>
      {renderAmountWarning()}
      {isOverdue && <Banner tone="warning" message={t('payment.overdue')} />}
    </>
  );
}
