import {
  countDaysBetween,
  countMonthsWorked,
  formatMoney,
  getMonth,
  listThirteenthMonths,
  type Balance,
  type Home,
  type ThirteenthIncrease,
} from '@folego/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { spacing } from '../../../theme';
import { AppText, Card } from '../../ui';
import { findBalanceIncrease } from '../utils/findBalanceIncrease';
import { ThirteenthMonthItem } from './ThirteenthMonthItem';

interface ThirteenthMonthsCardProps {
  home: Home;
  balance: Balance;
}

export function ThirteenthMonthsCard({
  home,
  balance,
}: ThirteenthMonthsCardProps) {
  const { t } = useTranslation('balance');
  const { formatDate, formatDayAndMonth, formatMonth } = useDateFormatter();
  const months = listThirteenthMonths(home);
  const increase = findBalanceIncrease(home, balance);
  const { admissionDate } = home.employment;

  function describeIncrease({
    date,
    missingDays,
    amountCents,
  }: ThirteenthIncrease) {
    const values = {
      month: formatMonth(date),
      date: formatDayAndMonth(date),
      amount: formatMoney(amountCents),
    };
    if (amountCents === 0) return t('months.coveredIncrease', values);
    // A countdown would contradict `date` for a later month, or when payroll's report lags.
    return countDaysBetween(home.today, date) === missingDays
      ? t('months.currentIncrease', { ...values, count: missingDays })
      : t('months.laterIncrease', values);
  }

  return (
    <Card title={t('months.title', { count: countMonthsWorked(home) })}>
      <View style={styles.strip}>
        {months.map((month) => (
          <ThirteenthMonthItem key={month.month} {...month} />
        ))}
      </View>
      <AppText variant="detail">
        {t('months.rule')} {increase && describeIncrease(increase)}
      </AppText>
      {months.some(({ month }) => month === getMonth(admissionDate)) && (
        <AppText variant="detail">
          {t('months.admission', { date: formatDate(admissionDate) })}
        </AppText>
      )}
      {months.some(({ state }) => state === 'notReported') && (
        <AppText variant="detail">{t('months.notReported')}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: 1.5 * spacing.xs },
});
