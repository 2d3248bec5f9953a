import type { Withdrawal } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { Card, MoneyRow, ValueRow } from '../../ui';
import { useWithdrawalTexts } from '../hooks/useWithdrawalTexts';

interface DeductionsCardProps {
  withdrawal: Withdrawal;
}

export function DeductionsCard({
  withdrawal: { deductions, nextDeduction, laterDeduction, employerName },
}: DeductionsCardProps) {
  const { t } = useTranslation('withdrawal');
  const { formatPayrollPhrase } = useWithdrawalTexts();
  const upcomingKey = deductions.length > 0 ? 'remainder' : 'next';
  const rows = [
    ...deductions.map(
      (deduction) => ({ deduction, labelKey: 'past' }) as const
    ),
    ...[nextDeduction, laterDeduction].flatMap((deduction) =>
      deduction ? [{ deduction, labelKey: upcomingKey } as const] : []
    ),
  ];
  if (rows.length === 0) return null;

  return (
    <Card>
      {rows.map(({ deduction, labelKey }, index) => (
        <MoneyRow
          key={index}
          label={t(`deductions.${labelKey}`, {
            payroll: formatPayrollPhrase(deduction),
          })}
          cents={deduction.amountCents}
        />
      ))}
      <ValueRow label={t('rows.employer')} value={employerName} />
    </Card>
  );
}
