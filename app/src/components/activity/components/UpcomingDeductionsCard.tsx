import type { UpcomingDeduction } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { AppText, Card, Divider, LargeAmount, MoneyRow } from '../../ui';
import { useWithdrawalTexts } from '../../withdrawal/hooks/useWithdrawalTexts';

interface UpcomingDeductionsCardProps {
  /** Earliest first. */
  deductions: UpcomingDeduction[];
}

export function UpcomingDeductionsCard({
  deductions,
}: UpcomingDeductionsCardProps) {
  const { t } = useTranslation(['activity', 'withdrawal']);
  const { formatPayrollName, formatPayrollPhrase } = useWithdrawalTexts();
  const paycheckDeduction = deductions.find(
    ({ kind }) => kind === 'monthly' || kind === 'termination'
  );
  const otherDeductions = deductions.filter(
    (deduction) => deduction !== paycheckDeduction
  );
  const hasSeveralEmployments =
    new Set(deductions.map(({ employmentId }) => employmentId)).size > 1;
  const appendEmployer = (
    label: string,
    { employerName }: UpcomingDeduction
  ) => (hasSeveralEmployments ? `${label} · ${employerName}` : label);

  return (
    <Card prominent>
      <AppText variant="detail">
        {paycheckDeduction
          ? appendEmployer(
              t('withdrawal:deductions.next', {
                payroll: formatPayrollPhrase(paycheckDeduction),
              }),
              paycheckDeduction
            )
          : t('nothingOwed')}
      </AppText>
      <LargeAmount cents={paycheckDeduction?.amountCents ?? 0} />
      {otherDeductions.length > 0 && <Divider />}
      {otherDeductions.map((deduction, index) => (
        <MoneyRow
          key={index}
          label={appendEmployer(formatPayrollName(deduction), deduction)}
          cents={deduction.amountCents}
        />
      ))}
    </Card>
  );
}
