import { getYear, type Home } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { Card, MoneyRow } from '../../ui';

interface FeesCardProps {
  home: Home;
}

export function FeesCard({ home: { today, feesThisYear } }: FeesCardProps) {
  const { t } = useTranslation('payments');
  return (
    <Card>
      <MoneyRow
        label={t('fees', {
          year: getYear(today),
          count: feesThisYear.advanceCount,
        })}
        cents={feesThisYear.amountCents}
      />
    </Card>
  );
}
