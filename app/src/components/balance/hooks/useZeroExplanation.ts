import {
  formatMoney,
  getYear,
  type Balance,
  type Home,
  type ZeroReason,
} from '@folego/core';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { findBalanceIncrease } from '../utils/findBalanceIncrease';
import { getRenewalDate } from '../utils/getRenewalDate';

/** Returns why `balance` is 0, and when that ends if it is known. Null if it is above 0. */
export function useZeroExplanation(home: Home, balance: Balance) {
  const { t } = useTranslation('balance');
  const { formatDateTime, formatDayAndMonth, formatMonth, formatMonthAndYear } =
    useDateFormatter();
  const { today, agreement, personalLimit } = home;
  const { type, zeroReason } = balance;
  if (!zeroReason) return null;

  const titleKey = getTitleKey(home, zeroReason);
  const messageKey =
    titleKey === 'FULLY_DRAWN' ? (`FULLY_DRAWN.${type}` as const) : titleKey;
  const sentences: string[] = [
    t(`zeroMessages.${messageKey}`, {
      month: formatMonth(today),
      year: getYear(today),
      firstMonth: formatMonthAndYear(agreement.firstPayrollMonth),
      renewalDate: formatDayAndMonth(getRenewalDate(today)),
      personalLimit: formatMoney(personalLimit.monthlyLimitCents ?? 0),
    }),
  ];

  const { pendingIncrease } = personalLimit;
  if (zeroReason === 'PERSONAL_LIMIT_REACHED' && pendingIncrease) {
    const time = formatDateTime(pendingIncrease.effectiveAt);
    sentences.push(t('limitIncrease', { time }));
  }
  const increase = findBalanceIncrease(home, balance);
  if (increase && increase.amountCents > 0) {
    sentences.push(
      t('nextIncrease', {
        amount: formatMoney(increase.amountCents),
        date: formatDayAndMonth(increase.date),
      })
    );
  }
  return { title: t(`zeroTitles.${titleKey}`), message: sentences.join(' ') };
}

function getTitleKey({ personalLimit }: Home, zeroReason: ZeroReason) {
  return zeroReason === 'PERSONAL_LIMIT_REACHED' &&
    personalLimit.monthlyLimitCents === 0
    ? 'pausedByEmployee'
    : zeroReason;
}
