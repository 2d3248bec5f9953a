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
  const [nextDeduction, ...laterDeductions] = deductions;
  const hasSeveralEmployments = laterDeductions.some(
    ({ employmentId }) => employmentId !== nextDeduction?.employmentId
  );
  const appendEmployer = (
    label: string,
    { employerName }: UpcomingDeduction
  ) => (hasSeveralEmployments ? `${label} · ${employerName}` : label);

  return (
    <Card prominent>
      <AppText variant="detail">
        {nextDeduction
          ? appendEmployer(
              t('withdrawal:deductions.next', {
                payroll: formatPayrollPhrase(nextDeduction),
              }),
              nextDeduction
            )
          : t('nothingOwed')}
      </AppText>
      <LargeAmount cents={nextDeduction?.amountCents ?? 0} />
      {laterDeductions.length > 0 && <Divider />}
      {laterDeductions.map((deduction, index) => (
        <MoneyRow
          key={index}
          label={appendEmployer(formatPayrollName(deduction), deduction)}
          cents={deduction.amountCents}
        />
      ))}
    </Card>
  );
}
