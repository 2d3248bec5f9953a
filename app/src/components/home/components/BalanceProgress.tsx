import {
  countMonthsWorked,
  getLastRequestDate,
  type Balance,
  type Home,
} from '@folego/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useHomeToday } from '../../../hooks/useHome';
import { AppText, ProgressBar, SplitRow } from '../../ui';
import { useBalanceCaption } from '../hooks/useBalanceCaption';

interface BalanceProgressProps {
  home: Home;
  balance: Balance;
}

/** What a balance has accrued from, and the last day to request it. */
export function BalanceProgress({ home, balance }: BalanceProgressProps) {
  const { t } = useTranslation('home');
  const { formatDayAndMonth } = useDateFormatter();
  const caption = useBalanceCaption(home, balance);
  const today = useHomeToday(home);
  const { type } = balance;
  const lastRequestDate = getLastRequestDate(home, type);
  const { daysWorked, daysInMonth } = home.workDays;

  return (
    <>
      {type === 'salary' && (
        <ProgressBar value={daysWorked} max={daysInMonth} />
      )}
      {type === 'thirteenth' && (
        <ProgressBar value={countMonthsWorked(home)} max={12} />
      )}
      <SplitRow>
        <AppText variant="detail" style={styles.caption}>
          {caption}
        </AppText>
        {home.agreement.benefits.includes(type) && lastRequestDate >= today && (
          <AppText variant="detail">
            {t('requestBy', { date: formatDayAndMonth(lastRequestDate) })}
          </AppText>
        )}
      </SplitRow>
    </>
  );
}

const styles = StyleSheet.create({
  caption: { flexShrink: 1 },
});
