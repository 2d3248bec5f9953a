import type { LedgerEntry, Withdrawal } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { getDeviceDate } from '../../../utils/dateFormatter';
import { Card, MoneyRow } from '../../ui';
import { useWithdrawalTexts } from '../hooks/useWithdrawalTexts';

interface LedgerCardProps {
  withdrawal: Withdrawal;
}

/** Lists each ledger entry with its date. The timeline already shows a payout that stands alone. */
export function LedgerCard({
  withdrawal: { entries, outstandingCents, creditCents },
}: LedgerCardProps) {
  const { t } = useTranslation('withdrawal');
  const { formatDate } = useDateFormatter();
  const { formatPayrollPhrase } = useWithdrawalTexts();
  if (entries.every(({ kind }) => kind === 'payout')) return null;

  function formatLabel(entry: LedgerEntry) {
    const description = t(getLabelKey(entry), {
      payroll: entry.payroll && formatPayrollPhrase(entry.payroll),
    });
    return `${formatDate(getDeviceDate(entry.createdAt))} · ${description}`;
  }

  return (
    <Card title={t('ledger.title')}>
      {entries.map((entry, index) => (
        <MoneyRow
          key={index}
          label={formatLabel(entry)}
          cents={entry.amountCents}
        />
      ))}
      <MoneyRow
        variant="total"
        label={t(creditCents > 0 ? 'debt.credit' : 'debt.outstanding')}
        cents={creditCents > 0 ? creditCents : outstandingCents}
      />
    </Card>
  );
}

/** A correction has the opposite of its kind's usual sign. */
function getLabelKey({ kind, amountCents }: LedgerEntry) {
  if (kind === 'payout' || kind === 'reversal')
    return `ledger.entries.${kind}` as const;
  const isCorrection = kind === 'refund' ? amountCents < 0 : amountCents > 0;
  return `ledger.${isCorrection ? 'corrections' : 'entries'}.${kind}` as const;
}
