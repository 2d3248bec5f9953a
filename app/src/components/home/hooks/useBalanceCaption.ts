import {
  countMonthsWorked,
  formatMoney,
  sumAmounts,
  type Balance,
  type Home,
} from '@folego/core';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { findBalanceIncrease, useBalanceTexts } from '../../balance';

/** Returns the short line under a balance: what restricts it, or else what it comes from. */
export function useBalanceCaption(home: Home, balance: Balance): string {
  const { t } = useTranslation(['home', 'balance']);
  const { formatDayAndMonth } = useDateFormatter();
  const { restriction } = useBalanceTexts(home, balance);
  const { type, blockedReason, breakdown } = balance;

  if (blockedReason === 'BENEFITS_PAUSED') return t('captions.paused');
  if (restriction) {
    const increase = blockedReason ? null : findBalanceIncrease(home, balance);
    return increase && increase.amountCents > 0
      ? t('captions.nextIncrease', {
          amount: formatMoney(increase.amountCents),
          date: formatDayAndMonth(increase.date),
        })
      : restriction.title;
  }
  if (type === 'salary') return t('balance:workDays.title', home.workDays);
  if (type === 'thirteenth')
    return t('captions.thirteenth', { months: countMonthsWorked(home) });

  const { pendingCents } = home.commissions;
  return pendingCents > 0
    ? t('captions.pendingCommissions', { amount: formatMoney(pendingCents) })
    : t('captions.confirmedCommissions', {
        amount: formatMoney(sumAmounts(breakdown.basis)),
      });
}
