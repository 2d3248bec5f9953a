import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useErrorTranslator } from '../../hooks/useErrorTranslator';
import { useIsOnline } from '../../hooks/useIsOnline';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

interface QueryPlaceholderProps {
  query: { error: unknown; isFetching: boolean; refetch: () => unknown };
}

/** The offline, error or loading state of a query that has no data yet. */
export function QueryPlaceholder({ query }: QueryPlaceholderProps) {
  const { t } = useTranslation('ui');
  const translateError = useErrorTranslator();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        title={t('offlineTitle')}
        message={t('offlineMessage')}
      />
    );
  }
  if (!query.error || query.isFetching) return <LoadingState />;
  return (
    <EmptyState
      icon={CircleAlert}
      title={t('loadFailed')}
      message={translateError(query.error)}
      action={{ label: t('retry'), onPress: query.refetch }}
    />
  );
}
