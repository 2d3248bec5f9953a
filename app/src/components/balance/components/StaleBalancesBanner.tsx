import type { Home } from '@folego/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { OfflineBanner, RefreshFailedBanner } from '../../ui';

interface StaleBalancesBannerProps {
  query: UseQueryResult<Home>;
  /** What being offline means on a screen that moves no money. */
  offlineMessage?: string;
}

/** Gives the time of cached balances while offline or after a failed refetch. */
export function StaleBalancesBanner({
  query,
  offlineMessage,
}: StaleBalancesBannerProps) {
  const { t } = useTranslation('home');
  const { formatDateTime } = useDateFormatter();
  if (!query.data) return null;

  const lastUpdate = t('lastUpdated', {
    dateTime: formatDateTime(query.data.updatedAt),
  });
  return (
    <>
      <OfflineBanner
        message={`${lastUpdate} ${offlineMessage ?? t('offline')}`}
      />
      <RefreshFailedBanner query={query} message={lastUpdate} />
    </>
  );
}
