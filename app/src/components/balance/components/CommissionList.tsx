import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../hooks/useApi';
import { queryKeys } from '../../../services/queryKeys';
import { AppText, Card, QueryPlaceholder, TextLink } from '../../ui';
import { CommissionItem } from './CommissionItem';
import { ReportDateNote } from './ReportDateNote';

const PAGE_SIZE = 30;

export function CommissionList() {
  const { t } = useTranslation('balance');
  const api = useApi();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const query = useQuery({
    queryKey: queryKeys.commissions,
    queryFn: () => api.callEndpoint('getCommissions'),
  });
  if (!query.data) return <QueryPlaceholder query={query} />;

  const { commissions, reportedOn } = query.data;
  return (
    <>
      <Card title={t('sales.title')}>
        <AppText variant="detail">
          {t(commissions.length > 0 ? 'sales.rule' : 'sales.empty')}
        </AppText>
        {commissions.slice(0, visibleCount).map((commission) => (
          <CommissionItem key={commission.id} commission={commission} />
        ))}
        {commissions.length > visibleCount && (
          <TextLink
            label={t('sales.showMore')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            centered
          />
        )}
      </Card>
      <ReportDateNote reportedOn={reportedOn} />
    </>
  );
}
