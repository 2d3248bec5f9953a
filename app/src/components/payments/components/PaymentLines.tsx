import { formatMoney, type UpcomingPayment } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { AppText, MoneyRow } from '../../ui';

interface PaymentLinesProps {
  payment: UpcomingPayment;
}

/** The earnings and deductions that lead to the estimate of `payment`. */
export function PaymentLines({ payment }: PaymentLinesProps) {
  const { t } = useTranslation('payments');
  const { earnings, deductions, shortfallCents } = payment;

  return (
    <>
      {earnings.map(({ kind, amountCents }) => (
        <MoneyRow
          key={kind}
          label={t(`earnings.${kind}`)}
          cents={amountCents}
        />
      ))}
      {deductions.map(({ kind, amountCents }) => (
        <MoneyRow
          key={kind}
          label={t(`deductions.${kind}`)}
          cents={-amountCents}
          color="warning"
        />
      ))}
      {shortfallCents > 0 && (
        <AppText variant="detail" color="warning">
          {t('shortfall', { amount: formatMoney(shortfallCents) })}
        </AppText>
      )}
    </>
  );
}
