import { getYear } from '@folego/core';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { AppScreenProps } from '../../navigation/routes';
import { queryKeys } from '../../services/queryKeys';
import { AmountHeadline, AppText, Banner, Screen, useHeaderTitle } from '../ui';
import { BalanceActionButton } from './components/BalanceActionButton';
import { BalanceLoader, type LoadedBalance } from './components/BalanceLoader';
import { CalculationCard } from './components/CalculationCard';
import { CommissionList } from './components/CommissionList';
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
  const queryClient = useQueryClient();
  const { label, restriction } = useBalanceTexts(home, balance);
  const { type } = balance;
  useHeaderTitle(t(`titles.${type}`, { year: getYear(home.today) }));

  const refreshQueries = () =>
    Promise.all([
      homeQuery.refetch(),
      queryClient.invalidateQueries({ queryKey: queryKeys.commissions }),
    ]);

  return (
    <Screen
      onRefresh={refreshQueries}
      footer={<BalanceActionButton home={home} balance={balance} />}
    >
      <AmountHeadline label={label} cents={balance.availableCents} />
      <StaleBalancesBanner query={homeQuery} />
      {restriction && <Banner {...restriction} />}
      {type === 'salary' && <WorkDaysCard workDays={home.workDays} />}
      {type === 'thirteenth' && <ThirteenthMonthsCard home={home} />}
      <CalculationCard home={home} balance={balance} />
      <AppText variant="detail">{t(`repaymentNotes.${type}`)}</AppText>
      {type === 'commission' ? (
        <CommissionList />
      ) : (
        <ReportDateNote reportedOn={home.lastReportedOn} />
      )}
    </Screen>
  );
}
