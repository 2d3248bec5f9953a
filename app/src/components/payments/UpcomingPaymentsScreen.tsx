import { useTranslation } from 'react-i18next';
import { useHome } from '../../hooks/useHome';
import { StaleBalancesBanner } from '../balance';
import { QueryPlaceholder, Screen } from '../ui';
import { PaymentList } from './components/PaymentList';

export function UpcomingPaymentsScreen() {
  const { t } = useTranslation('payments');
  const query = useHome();

  return (
    <Screen onRefresh={query.refetch}>
      <StaleBalancesBanner query={query} offlineMessage={t('offline')} />
      {query.data ? (
        <PaymentList home={query.data} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}
