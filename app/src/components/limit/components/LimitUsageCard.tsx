import type { Home } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { Card, MoneyRow, ProgressBar } from '../../ui';

interface LimitUsageCardProps {
  home: Home;
  limitCents: number | null;
}

/** Compares this month's advances with `limitCents`, which need not be saved. */
export function LimitUsageCard({ home, limitCents }: LimitUsageCardProps) {
  const { t } = useTranslation('limit');
  const { formatMonth } = useDateFormatter();
  const { advancedCents } = home.withdrawals;
  const usedCents = Math.min(advancedCents, limitCents ?? Infinity);

  return (
    <Card title={t('usage.title', { month: formatMonth(home.today) })}>
      {limitCents ? (
        <ProgressBar value={usedCents} max={limitCents} color="warning" />
      ) : null}
      <MoneyRow label={t('usage.advanced')} cents={advancedCents} />
      {limitCents !== null && (
        <MoneyRow label={t('usage.remaining')} cents={limitCents - usedCents} />
      )}
    </Card>
  );
}
