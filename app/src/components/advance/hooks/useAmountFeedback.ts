import {
  findAvailabilityDate,
  formatFeePercentage,
  formatMoney,
  getMinimumAdvance,
  getNetPayout,
  type Balance,
  type Home,
} from '@folego/core';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import type { AmountFeedback } from '../../balance';
import type { AdvanceFormError } from './useAdvanceForm';

export function useAmountFeedback(
  home: Home,
  balance: Balance,
  amountCents: number | null,
  errorCode: AdvanceFormError | null
): AmountFeedback {
  const { t } = useTranslation('advance');
  const { formatDayAndMonth } = useDateFormatter();
  const minimum = formatMoney(getMinimumAdvance(home));
  const available = formatMoney(balance.availableCents);

  function describeAvailability(cents: number) {
    const date = findAvailabilityDate(home, balance.type, cents);
    return date
      ? t('amount.availableOn', { date: formatDayAndMonth(date) })
      : undefined;
  }

  if (errorCode === 'AMOUNT_MALFORMED') return { error: t('amount.malformed') };
  if (errorCode === 'AMOUNT_TOO_LOW')
    return { error: t('amount.tooLow', { minimum }), isProvisional: true };
  if (amountCents === null) {
    return balance.availableCents < getMinimumAdvance(home)
      ? {
          error: t(
            balance.limitedBy === 'personalLimit'
              ? 'amount.personalLimitTooLow'
              : 'amount.balanceTooLow',
            { minimum }
          ),
          hint: describeAvailability(getMinimumAdvance(home)),
        }
      : { hint: t('amount.range', { minimum, available }) };
  }
  if (errorCode === 'INSUFFICIENT_BALANCE') {
    return {
      error: t('amount.exceedsAvailable', { available }),
      hint: describeAvailability(amountCents),
    };
  }
  if (errorCode === 'PERSONAL_LIMIT_REACHED')
    return { error: t('amount.exceedsPersonalLimit', { available }) };

  const feeCents = home.agreement.feePerAdvanceCents;
  return {
    hint: t(feeCents > 0 ? 'amount.net' : 'amount.netWithoutFee', {
      net: formatMoney(getNetPayout(amountCents, feeCents)),
      percentage: formatFeePercentage(feeCents, amountCents),
    }),
  };
}
