import { useQueryClient } from '@tanstack/react-query';
import { useHome } from '../../hooks/useHome';
import { queryKeys } from '../../services/queryKeys';
import { BlockedBanner, StaleBalancesBanner } from '../balance';
import { UpcomingBillsCard } from '../bills';
import { ActiveEmploymentOffer } from '../employment';
import { GuidanceCard } from '../guidance';
import { NextPaymentCard } from '../payments';
import { QueryPlaceholder, Screen } from '../ui';
import { CreditBanner, UnresolvedRequestBanner } from '../withdrawal';
import { BalanceList } from './components/BalanceList';
import { HomeGreeting } from './components/HomeGreeting';
import { SettlementCards } from './components/SettlementCards';

export function HomeScreen() {
  const query = useHome();
  const queryClient = useQueryClient();
  const home = query.data;

  const refreshQueries = () =>
    Promise.all([
      query.refetch(),
      queryClient.invalidateQueries({ queryKey: queryKeys.matchedEmployments }),
    ]);

  if (!home) {
    return (
      <Screen variant="tab" onRefresh={refreshQueries}>
        <UnresolvedRequestBanner />
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }

  const { status } = home.employment;
  return (
    <Screen variant="tab" onRefresh={refreshQueries}>
      <HomeGreeting home={home} fetchedAt={query.dataUpdatedAt} />
      <StaleBalancesBanner query={query} />
      {status !== 'active' && (
        <>
          <BlockedBanner home={home} type="salary" />
          <ActiveEmploymentOffer />
        </>
      )}
      <UnresolvedRequestBanner />
      {status === 'terminated' ? (
        <SettlementCards home={home} />
      ) : (
        <>
          <BalanceList home={home} />
          <CreditBanner creditCents={home.debt.creditCents} />
        </>
      )}
      {status === 'active' && <NextPaymentCard home={home} />}
      <UpcomingBillsCard bills={home.nextBills} today={home.today} />
      {home.guidanceCard && <GuidanceCard card={home.guidanceCard} />}
    </Screen>
  );
}
