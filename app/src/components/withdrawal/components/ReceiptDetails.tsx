import { formatMoney, type Withdrawal } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { useErrorTranslator } from '../../../hooks/useErrorTranslator';
import { Banner, Card, OfflineBanner, ValueRow } from '../../ui';
import { useReceiptRows } from '../hooks/useReceiptRows';
import { getHeadlineAmount, getPaymentStatus } from '../utils/withdrawalStatus';
import { CreditBanner } from './CreditBanner';
import { DeductionsCard } from './DeductionsCard';
import { DelayBanner } from './DelayBanner';
import { LedgerCard } from './LedgerCard';
import { ReceiptHeadline } from './ReceiptHeadline';
import { ReceiptTimeline } from './ReceiptTimeline';

interface ReceiptDetailsProps {
  withdrawal: Withdrawal;
  isDelayed: boolean;
}

export function ReceiptDetails({ withdrawal, isDelayed }: ReceiptDetailsProps) {
  const { t } = useTranslation('withdrawal');
  const translateError = useErrorTranslator();
  const rows = useReceiptRows(withdrawal);
  const { failureCode, outstandingCents, unscheduledCents } = withdrawal;
  const status = getPaymentStatus(withdrawal);
  const title =
    status === 'paid'
      ? t(`paidHeadlines.${withdrawal.destination?.kind ?? 'bill'}`)
      : t(`headlines.${status}`);
  const typeName = t(`types.${withdrawal.type}`);

  return (
    <>
      <ReceiptHeadline
        status={status}
        title={title}
        cents={getHeadlineAmount(withdrawal)}
        caption={
          withdrawal.status === 'repaid'
            ? t('repaidCaption', { typeName })
            : typeName
        }
      />
      {status === 'processing' && <OfflineBanner message={t('offline')} />}
      {status === 'processing' && isDelayed && <DelayBanner state="accepted" />}
      {/* The text says that nothing is owed, which a correction after a refund can make false. */}
      {failureCode && outstandingCents === 0 && (
        <Banner
          tone="error"
          title={translateError(failureCode)}
          message={t('failureAdvice')}
        />
      )}
      {unscheduledCents > 0 && (
        <Banner
          tone="warning"
          title={`${t('debt.unscheduled')} ${formatMoney(unscheduledCents)}`}
          message={t('debt.settlementAdvice')}
        />
      )}
      <CreditBanner creditCents={withdrawal.creditCents} />
      <ReceiptTimeline withdrawal={withdrawal} />
      <Card>
        {rows.map((row) => (
          <ValueRow key={row.label} {...row} />
        ))}
      </Card>
      <LedgerCard withdrawal={withdrawal} />
      <DeductionsCard withdrawal={withdrawal} />
    </>
  );
}
