import {
  buildDate,
  formatMoney,
  getMonth,
  getNextThirteenthIncrease,
  getYear,
  shiftMonth,
  type Balance,
  type Home,
} from '@folego/core';
import type { LucideIcon } from 'lucide-react-native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import type { Tone } from '../../ui';
import { useBlockDescriber } from './useBlockDescriber';

/** Why nothing can be drawn from a balance, and when that ends if it is known. */
interface Restriction {
  title: string;
  message: string;
  tone: Tone;
  icon: LucideIcon;
}

export function useBalanceTexts(
  home: Home,
  { type, blockedReason, zeroReason }: Balance
) {
  const { t } = useTranslation('balance');
  const { formatDayAndMonth, formatMonth, formatMonthAndYear } =
    useDateFormatter();
  const describeBlock = useBlockDescriber(home);
  const { today, agreement } = home;
  const withdrawalType = agreement.benefits.includes(type)
    ? type
    : 'billPayment';
  const values = {
    month: formatMonth(today),
    year: getYear(today),
    firstMonth: formatMonthAndYear(agreement.firstPayrollMonth),
    renewalDate: formatDayAndMonth(
      buildDate(shiftMonth(getMonth(today), 1), 1)
    ),
  };

  function listZeroBalanceSentences(): string[] {
    // During a pause, a date on which the balance grows again would be a false promise.
    if (!zeroReason || blockedReason === 'BENEFITS_PAUSED') return [];

    const sentences: string[] = [t(`zeroMessages.${zeroReason}`, values)];
    const increase =
      type === 'thirteenth' ? getNextThirteenthIncrease(home) : null;
    if (increase && increase.amountCents > 0) {
      sentences.push(
        t('nextIncrease', {
          amount: formatMoney(increase.amountCents),
          date: formatDayAndMonth(increase.date),
        })
      );
    }
    return sentences;
  }

  function describeRestriction(): Restriction | null {
    if (blockedReason) {
      const blockedMessage = describeBlock(blockedReason, withdrawalType);
      return {
        title: t(`blockedTitles.${blockedReason}`),
        message: [blockedMessage, ...listZeroBalanceSentences()].join(' '),
        tone: 'warning',
        icon: CirclePause,
      };
    }
    if (!zeroReason) return null;
    return {
      title: t(`zeroTitles.${zeroReason}`),
      message: listZeroBalanceSentences().join(' '),
      tone: 'info',
      icon: Info,
    };
  }

  return {
    label: t(
      `availableLabels.${agreement.benefits.includes(type) ? type : 'bills'}`
    ),
    restriction: describeRestriction(),
  };
}
