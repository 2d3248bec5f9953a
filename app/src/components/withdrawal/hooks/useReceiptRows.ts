import { formatMoney, type Withdrawal } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { formatBoletoLine } from '../../../utils/boletoMask';
import { useWithdrawalTexts } from './useWithdrawalTexts';

interface ReceiptRow {
  label: string;
  value: string;
  variant?: 'code';
}

/** Lists the facts of a payment. The screen and the shared text show the same rows. */
export function useReceiptRows(withdrawal: Withdrawal): ReceiptRow[] {
  const { t } = useTranslation('withdrawal');
  const { formatDateTime } = useDateFormatter();
  const { formatDestination, formatDestinationKind } = useWithdrawalTexts();
  const { destination, payee, boletoLine, authCode } = withdrawal;
  const hasFailed = withdrawal.status === 'failed';

  const rows: ReceiptRow[] = [
    {
      label: t('rows.date'),
      value: formatDateTime(withdrawal.settledAt ?? withdrawal.createdAt),
    },
  ];
  if (destination && !hasFailed)
    rows.push({
      label: t('rows.amount'),
      value: formatMoney(withdrawal.amountCents),
    });
  if (destination) {
    rows.push(
      {
        label: t('rows.fee'),
        value: hasFailed
          ? t('rows.feeNotCharged')
          : formatMoney(withdrawal.feeCents),
      },
      {
        label: formatDestinationKind(destination),
        value: formatDestination(destination),
      }
    );
  }
  if (payee) rows.push({ label: t('rows.payee'), value: payee });
  if (boletoLine)
    rows.push({
      label: t('rows.boletoLine'),
      value: formatBoletoLine(boletoLine),
      variant: 'code',
    });
  rows.push({ label: t('rows.employer'), value: withdrawal.employerName });
  // The code of a returned payment no longer proves anything.
  if (authCode && !hasFailed)
    rows.push({ label: t('rows.authCode'), value: authCode, variant: 'code' });
  return rows;
}
