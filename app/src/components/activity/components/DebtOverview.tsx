import { sumCents, type ActivityPage } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { SupportButton } from '../../balance';
import { AppText, Card, LargeAmount } from '../../ui';
import { CreditBanner } from '../../withdrawal';
import { UpcomingDeductionsCard } from './UpcomingDeductionsCard';

interface DebtOverviewProps {
  overview: ActivityPage;
  showsEmployer: boolean;
}

/** What payroll will deduct, what the employee must pay directly, and any credit. */
export function DebtOverview({ overview, showsEmployer }: DebtOverviewProps) {
  const { t } = useTranslation('withdrawal');
  const { debts, upcomingDeductions } = overview;
  const unscheduledDebts = debts.filter((debt) => debt.unscheduledCents > 0);

  return (
    <>
      {(upcomingDeductions.length > 0 || unscheduledDebts.length === 0) && (
        <UpcomingDeductionsCard
          overview={overview}
          showsEmployer={showsEmployer}
        />
      )}
      {unscheduledDebts.map(
        ({ employmentId, employerName, unscheduledCents }) => (
          <Card key={employmentId} prominent>
            <AppText variant="detail">
              {t('debt.unscheduled')}
              {showsEmployer && ` · ${employerName}`}
            </AppText>
            <LargeAmount cents={unscheduledCents} />
            <AppText variant="detail">{t('debt.settlementAdvice')}</AppText>
            <SupportButton />
          </Card>
        )
      )}
      <CreditBanner creditCents={sumCents(debts, (debt) => debt.creditCents)} />
    </>
  );
}
