import { useTranslation } from 'react-i18next';
import { useErrorTranslator } from '../../hooks/useErrorTranslator';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner } from './Banner';

interface RefreshFailedBannerProps {
  query: { error: unknown; isRefetchError: boolean; refetch: () => unknown };
  /** Replaces the text of the query's error. */
  message?: string;
}

/** Rendered while online when a query shows cached data because its refetch failed. */
export function RefreshFailedBanner({
  query,
  message,
}: RefreshFailedBannerProps) {
  const { t } = useTranslation('ui');
  const translateError = useErrorTranslator();
  const isOnline = useIsOnline();
  if (!isOnline || !query.isRefetchError) return null;

  return (
    <Banner
      tone="warning"
      title={t('refreshFailed')}
      message={message ?? translateError(query.error)}
      action={{ label: t('retry'), onPress: query.refetch }}
    />
  );
}
