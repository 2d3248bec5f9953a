import type { Home } from '@folego/core';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../hooks/useApi';
import { queryKeys } from '../../../services/queryKeys';
import { AppText, QueryPlaceholder, RefreshFailedBanner } from '../../ui';
import { PayrollSalesCard } from './PayrollSalesCard';
import { ReportDateNote } from './ReportDateNote';

interface CommissionListProps {
  home: Home;
}

export function CommissionList({ home }: CommissionListProps) {
  const { t } = useTranslation('balance');
  const api = useApi();
  const query = useQuery({
    queryKey: queryKeys.commissions,
    queryFn: () => api.callEndpoint('getCommissions'),
  });
  if (!query.data) return <QueryPlaceholder query={query} />;

  const { commissions, reportedOn } = query.data;
  const months = [
    ...new Set(commissions.map(({ payrollMonth }) => payrollMonth)),
  ].sort();
  return (
    <>
      <AppText variant="heading" role="heading">
        {t('sales.title')}
      </AppText>
      <RefreshFailedBanner query={query} message={t('sales.stale')} />
      {months.length === 0 && (
        <AppText variant="detail">{t('sales.empty')}</AppText>
      )}
      {months.map((month) => (
        <PayrollSalesCard
          key={month}
          home={home}
          month={month}
          commissions={commissions.filter(
            ({ payrollMonth }) => payrollMonth === month
          )}
        />
      ))}
      <ReportDateNote reportedOn={reportedOn} />
    </>
  );
}
