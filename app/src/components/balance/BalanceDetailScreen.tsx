import { getYear } from '@folego/core';
import { useTranslation } from 'react-i18next';
import type { AppScreenProps } from '../../navigation/routes';
import { AmountHeadline, Banner, Screen, useHeaderTitle } from '../ui';
import { BalanceActionButton } from './components/BalanceActionButton';
import { BalanceLoader, type LoadedBalance } from './components/BalanceLoader';
import { CalculationCard } from './components/CalculationCard';
import { CommissionList } from './components/CommissionList';
import { RepaymentCard } from './components/RepaymentCard';
import { ReportDateNote } from './components/ReportDateNote';
import { StaleBalancesBanner } from './components/StaleBalancesBanner';
import { ThirteenthMonthsCard } from './components/ThirteenthMonthsCard';
import { WorkDaysCard } from './components/WorkDaysCard';
import { useBalanceTexts } from './hooks/useBalanceTexts';

export function BalanceDetailScreen({
  route,
}: AppScreenProps<'BalanceDetail'>) {
  return (
    <BalanceLoader type={route.params.type}>
      {(loadedBalance) => <BalanceDetail {...loadedBalance} />}
    </BalanceLoader>
  );
}

function BalanceDetail({ home, balance, homeQuery }: LoadedBalance) {
  const { t } = useTranslation('balance');
  const { label, restriction } = useBalanceTexts(home, balance);
  const { type } = balance;
  useHeaderTitle(t(`titles.${type}`, { year: getYear(home.today) }));

  return (
    <Screen
      onRefresh={homeQuery.refetch}
      footer={<BalanceActionButton home={home} balance={balance} />}
    >
      <AmountHeadline label={label} cents={balance.availableCents} />
      <StaleBalancesBanner query={homeQuery} />
      {restriction && <Banner {...restriction} />}
      {type === 'salary' && <WorkDaysCard workDays={home.workDays} />}
      {type === 'thirteenth' && (
        <ThirteenthMonthsCard home={home} balance={balance} />
      )}
      <CalculationCard home={home} balance={balance} />
      <RepaymentCard home={home} balance={balance} />
      {type === 'commission' ? (
        <CommissionList home={home} />
      ) : (
        <ReportDateNote reportedOn={home.lastReportedOn} />
      )}
    </Screen>
  );
}
