import { useHome } from '../../hooks/useHome';
import { BenefitsPausedBanner, StaleBalancesBanner } from '../balance';
import { UpcomingBillsCard } from '../bills';
import { GuidanceCard } from '../guidance';
import { QueryPlaceholder, Screen } from '../ui';
import { UnresolvedRequestBanner } from '../withdrawal';
import { BalanceList } from './components/BalanceList';
import { HomeGreeting } from './components/HomeGreeting';

export function HomeScreen() {
  const query = useHome();
  const home = query.data;

  if (!home) {
    return (
      <Screen variant="tab" onRefresh={query.refetch}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }
  return (
    <Screen variant="tab" onRefresh={query.refetch}>
      <HomeGreeting home={home} fetchedAt={query.dataUpdatedAt} />
      <StaleBalancesBanner query={query} />
      {home.employment.status !== 'active' && <BenefitsPausedBanner />}
      <UnresolvedRequestBanner />
      <BalanceList home={home} />
      <UpcomingBillsCard bills={home.nextBills} today={home.today} />
      {home.guidanceCard && <GuidanceCard card={home.guidanceCard} />}
    </Screen>
  );
}
