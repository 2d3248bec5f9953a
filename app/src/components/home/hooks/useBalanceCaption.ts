import {
  countMonthsWorked,
  formatMoney,
  getNextThirteenthIncrease,
  type Balance,
  type Home,
} from '@folego/core';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../../hooks/useDateFormatter';

/** Returns the short line under a balance: what it comes from, or why it is zero. */
export function useBalanceCaption(
  home: Home,
  { type, zeroReason }: Balance
): string {
  const { t } = useTranslation(['home', 'balance']);
  const { formatDayAndMonth } = useDateFormatter();

  if (zeroReason) {
    const increase =
      type === 'thirteenth' ? getNextThirteenthIncrease(home) : null;
    return increase && increase.amountCents > 0
      ? t('captions.nextIncrease', {
          amount: formatMoney(increase.amountCents),
          date: formatDayAndMonth(increase.date),
        })
      : t(`balance:zeroTitles.${zeroReason}`);
  }
  if (type === 'salary') return t('balance:workDays.title', home.workDays);
  if (type === 'thirteenth')
    return t('captions.thirteenth', { months: countMonthsWorked(home) });

  const { pendingCents, dueCents } = home.commissions;
  return pendingCents > 0
    ? t('captions.pendingCommissions', { amount: formatMoney(pendingCents) })
    : t('captions.confirmedCommissions', { amount: formatMoney(dueCents) });
}
