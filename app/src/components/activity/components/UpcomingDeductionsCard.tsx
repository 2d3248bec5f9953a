import {
  sumAmounts,
  type ActivityPage,
  type UpcomingDeduction,
} from '@folego/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../hooks/useAccount';
import type { AppNavigation } from '../../../navigation/routes';
import {
  AppText,
  Card,
  Divider,
  LargeAmount,
  MoneyRow,
  TextLink,
} from '../../ui';
import { useWithdrawalTexts } from '../../withdrawal';

interface UpcomingDeductionsCardProps {
  overview: ActivityPage;
  showsEmployer: boolean;
}

/** Leads with the linked employer's earliest deduction, whichever kind of payroll makes it. */
export function UpcomingDeductionsCard({
  overview: { upcomingDeductions, debts },
  showsEmployer,
}: UpcomingDeductionsCardProps) {
  const { t } = useTranslation(['activity', 'withdrawal', 'common']);
  const navigation = useNavigation<AppNavigation>();
  const { formatDatedPayrollPhrase } = useWithdrawalTexts();
  const linkedEmployment = useAccount().data?.employment;
  const mainDeduction =
    upcomingDeductions.find(
      ({ employmentId }) => employmentId === linkedEmployment?.id
    ) ?? upcomingDeductions[0];
  const otherDeductions = upcomingDeductions.filter(
    (deduction) => deduction !== mainDeduction
  );

  function formatLabel(deduction: UpcomingDeduction) {
    // `debts` has an item for every employment.
    const { paySchedule } = debts.find(
      ({ employmentId }) => employmentId === deduction.employmentId
    )!;
    const label = t('withdrawal:deductions.next', {
      payroll: formatDatedPayrollPhrase(deduction, paySchedule),
    });
    return showsEmployer ? `${label} · ${deduction.employerName}` : label;
  }

  return (
    <Card prominent>
      <AppText variant="detail">
        {mainDeduction ? formatLabel(mainDeduction) : t('nothingOwed')}
      </AppText>
      <LargeAmount cents={mainDeduction?.amountCents ?? 0} />
      {!mainDeduction && (
        <AppText variant="detail">{t('closedPayrollNote')}</AppText>
      )}
      {otherDeductions.length > 0 && (
        <>
          <Divider />
          {otherDeductions.map((deduction, index) => (
            <MoneyRow
              key={index}
              label={formatLabel(deduction)}
              cents={deduction.amountCents}
            />
          ))}
          <MoneyRow
            variant="total"
            label={t('totalDeductions')}
            cents={sumAmounts(upcomingDeductions)}
          />
        </>
      )}
      {linkedEmployment?.status !== 'terminated' && (
        <TextLink
          compact
          label={t('common:routes.UpcomingPayments')}
          onPress={() => navigation.navigate('UpcomingPayments')}
        />
      )}
    </Card>
  );
}
