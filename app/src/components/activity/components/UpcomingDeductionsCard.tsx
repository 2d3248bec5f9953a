import type { UpcomingDeduction } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { AppText, Card, Divider, LargeAmount, MoneyRow } from '../../ui';
import { useWithdrawalTexts } from '../../withdrawal';

interface UpcomingDeductionsCardProps {
  /** Earliest first. */
  deductions: UpcomingDeduction[];
  linkedEmploymentId: string | undefined;
  showsEmployer: boolean;
}

export function UpcomingDeductionsCard({
  deductions,
  linkedEmploymentId,
  showsEmployer,
}: UpcomingDeductionsCardProps) {
  const { t } = useTranslation(['activity', 'withdrawal']);
  const { formatPayrollPhrase } = useWithdrawalTexts();
  const paycheckDeductions = deductions.filter(
    ({ kind }) => kind === 'monthly' || kind === 'termination'
  );
  const mainDeduction =
    paycheckDeductions.find(
      ({ employmentId }) => employmentId === linkedEmploymentId
    ) ?? paycheckDeductions[0];
  const otherDeductions = deductions.filter(
    (deduction) => deduction !== mainDeduction
  );

  function formatLabel(deduction: UpcomingDeduction) {
    const label = t('withdrawal:deductions.next', {
      payroll: formatPayrollPhrase(deduction),
    });
    return showsEmployer ? `${label} · ${deduction.employerName}` : label;
  }

  return (
    <Card prominent>
      <AppText variant="detail">
        {mainDeduction ? formatLabel(mainDeduction) : t('nothingOwed')}
      </AppText>
      <LargeAmount cents={mainDeduction?.amountCents ?? 0} />
      {otherDeductions.length > 0 && <Divider />}
      {otherDeductions.map((deduction, index) => (
        <MoneyRow
          key={index}
          label={formatLabel(deduction)}
          cents={deduction.amountCents}
        />
      ))}
    </Card>
  );
}
