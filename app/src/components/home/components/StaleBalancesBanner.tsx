import type { Home } from '@folego/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useDateFormatter } from '../../../utils/useDateFormatter';
import { Banner, OfflineBanner } from '../../ui';

interface StaleBalancesBannerProps {
  query: UseQueryResult<Home>;
}

/** Gives the time of cached balances while offline or after a failed refetch. */
export function StaleBalancesBanner({ query }: StaleBalancesBannerProps) {
  const { t } = useTranslation(['home', 'ui']);
  const { formatDateTime } = useDateFormatter();
  const isOnline = useIsOnline();
  if (!query.data) return null;

  const lastUpdate = t('lastUpdated', {
    dateTime: formatDateTime(query.data.updatedAt),
  });
  if (!isOnline)
    return <OfflineBanner message={`${lastUpdate} ${t('offline')}`} />;
  if (!query.isError) return null;
  return (
    <Banner
      tone="warning"
      title={t('ui:refreshFailed')}
      message={lastUpdate}
      action={{ label: t('ui:retry'), onPress: query.refetch }}
    />
  );
}
