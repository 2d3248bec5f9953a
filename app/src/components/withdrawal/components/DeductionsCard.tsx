import type { Withdrawal } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { Card, MoneyRow } from '../../ui';
import { useWithdrawalTexts } from '../hooks/useWithdrawalTexts';

interface DeductionsCardProps {
  withdrawal: Withdrawal;
}

export function DeductionsCard({
  withdrawal: { deductions, nextDeduction },
}: DeductionsCardProps) {
  const { t } = useTranslation('withdrawal');
  const { formatPayrollPhrase } = useWithdrawalTexts();
  if (deductions.length === 0 && !nextDeduction) return null;

  return (
    <Card>
      {deductions.map((deduction, index) => (
        <MoneyRow
          key={index}
          label={t('deductions.past', {
            payroll: formatPayrollPhrase(deduction),
          })}
          cents={deduction.amountCents}
        />
      ))}
      {nextDeduction && (
        <MoneyRow
          label={t(
            deductions.length > 0 ? 'deductions.remainder' : 'deductions.next',
            { payroll: formatPayrollPhrase(nextDeduction) }
          )}
          cents={nextDeduction.amountCents}
        />
      )}
    </Card>
  );
}
