import {
  countMonthsWorked,
  getYear,
  type Balance,
  type BalanceLine,
  type BasisLine,
  type Home,
} from '@folego/core';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { Card, Divider, MoneyRow } from '../../ui';

interface CalculationCardProps {
  home: Home;
  balance: Balance;
}

export function CalculationCard({ home, balance }: CalculationCardProps) {
  const { t } = useTranslation('balance');
  const { formatMonth } = useDateFormatter();
  const values = {
    ...home.workDays,
    months: countMonthsWorked(home),
    capPct: home.agreement.advanceCapPct,
    period:
      balance.type === 'thirteenth'
        ? getYear(home.today)
        : formatMonth(home.today),
  };
  const renderLine = ({ kind, amountCents }: BasisLine | BalanceLine) => (
    <MoneyRow
      key={kind}
      label={t(`lines.${kind}`, values)}
      cents={amountCents}
    />
  );

  return (
    <Card title={t('calculation')}>
      {balance.breakdown.basis.map(renderLine)}
      <Divider />
      {balance.breakdown.lines.map(renderLine)}
      <MoneyRow
        label={t('available')}
        cents={balance.availableCents}
        variant="total"
      />
    </Card>
  );
}
