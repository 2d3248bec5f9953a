import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useTranslation } from 'react-i18next';
import { UpcomingBillsCard } from '../bills/components/UpcomingBillsCard';
import { GuidanceCard } from '../guidance/components/GuidanceCard';
import { Banner, QueryPlaceholder, Screen } from '../ui';
import { UnresolvedRequestBanner } from '../withdrawal';
import { BalanceList } from './components/BalanceList';
import { HomeGreeting } from './components/HomeGreeting';
import { StaleBalancesBanner } from './components/StaleBalancesBanner';
import { useHome } from './hooks/useHome';

export function HomeScreen() {
  const { t } = useTranslation('balance');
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
      {home.employment.status !== 'active' && (
        <Banner
          tone="warning"
          icon={CirclePause}
          title={t('blockedTitles.BENEFITS_PAUSED')}
          message={t('blockedMessages.BENEFITS_PAUSED')}
        />
      )}
      <UnresolvedRequestBanner />
      <BalanceList home={home} />
      <UpcomingBillsCard bills={home.nextBills} today={home.today} />
      {home.guidanceCard && <GuidanceCard card={home.guidanceCard} />}
    </Screen>
  );
}
