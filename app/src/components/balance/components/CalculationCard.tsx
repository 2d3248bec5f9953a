import {
  countMonthsWorked,
  formatMoney,
  getEmployerAllowance,
  getYear,
  type Balance,
  type BalanceLine,
  type BasisLine,
  type Home,
} from '@folego/core';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { AppText, Card, Divider, MoneyRow } from '../../ui';

const KINDS_WITH_NOTE = [
  'overdrawn',
  'commissionDebt',
  'otherDebt',
  'paycheckCoverage',
  'instalmentCoverage',
  'personalLimit',
] as const;

interface CalculationCardProps {
  home: Home;
  balance: Balance;
}

export function CalculationCard({ home, balance }: CalculationCardProps) {
  const { t } = useTranslation('balance');
  const { formatMonth } = useDateFormatter();
  const { today, agreement, employment, personalLimit, withdrawals } = home;
  const { basis, lines } = balance.breakdown;
  const values = {
    ...home.workDays,
    months: countMonthsWorked(home),
    capPct: agreement.advanceCapPct,
    period: balance.type === 'thirteenth' ? getYear(today) : formatMonth(today),
    personalLimit: formatMoney(personalLimit.monthlyLimitCents ?? 0),
    advanced: formatMoney(withdrawals.advancedCents),
  };
  const hasVariablePay =
    employment.thirteenthBaseCents !== employment.grossMonthlySalaryCents;
  const hasHigherBillBalance =
    balance.type === 'salary' &&
    balance.limitedBy === 'personalLimit' &&
    agreement.benefits.includes('billPay');

  function renderLine({ kind, amountCents }: BasisLine | BalanceLine) {
    // As a row, the amount that raises a negative total to 0 would read as a credit.
    if (kind === 'overdrawn') return null;
    const labelKey =
      kind === 'grossSalary' && hasVariablePay ? 'thirteenthBase' : kind;
    return (
      <MoneyRow
        key={kind}
        label={t(`lines.${labelKey}`, values)}
        cents={amountCents}
      />
    );
  }

  function renderNote(kind: (typeof KINDS_WITH_NOTE)[number]) {
    const line = lines.find((candidate) => candidate.kind === kind);
    const isPause =
      kind === 'personalLimit' && personalLimit.monthlyLimitCents === 0;
    if (!line || isPause) return null;
    const amount = formatMoney(Math.abs(line.amountCents));
    return (
      <AppText key={kind} variant="detail">
        {t(`lineNotes.${kind}`, { ...values, amount })}
      </AppText>
    );
  }

  return (
    <Card title={t('calculation')}>
      {basis.map(renderLine)}
      <Divider />
      {lines.map(renderLine)}
      <MoneyRow
        label={t('available')}
        cents={balance.availableCents}
        variant="total"
      />
      {KINDS_WITH_NOTE.map(renderNote)}
      {hasHigherBillBalance && (
        <AppText variant="detail">
          {t('availableForBills', {
            amount: formatMoney(getEmployerAllowance(balance)),
          })}
        </AppText>
      )}
    </Card>
  );
}
