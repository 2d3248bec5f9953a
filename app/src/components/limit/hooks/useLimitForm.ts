import {
  formatDecimal,
  formatMoney,
  getMinimumAdvance,
  isLimitIncrease,
  LIMIT_INCREASE_DELAY_HOURS,
  MAX_AMOUNT_CENTS,
  parseMoney,
  type Home,
} from '@folego/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AmountFeedback } from '../../balance';

interface Evaluation {
  feedback: AmountFeedback;
  /** Set when the field holds a valid limit that is not saved yet. */
  change?: { monthlyLimitCents: number | null };
}

/** The field follows the current limit until it is edited. An `amountText` of null is "no limit". */
export function useLimitForm(home: Home) {
  const { t } = useTranslation(['limit', 'advance']);
  const { personalLimit } = home;
  const { monthlyLimitCents: currentCents, pendingIncrease } = personalLimit;
  const [draft, setDraft] = useState<{ amountText: string | null }>();
  const { amountText } = draft ?? {
    amountText: currentCents === null ? null : formatDecimal(currentCents),
  };

  function evaluateText(): Evaluation {
    if (amountText === null) return evaluateLimit(null);
    if (!amountText.trim()) return { feedback: { hint: t('hints.empty') } };

    const cents = parseMoney(amountText);
    if (cents === null)
      return { feedback: { error: t('advance:amount.malformed') } };
    if (cents > MAX_AMOUNT_CENTS) {
      const maximum = formatMoney(MAX_AMOUNT_CENTS);
      return { feedback: { error: t('tooHigh', { maximum }) } };
    }
    return evaluateLimit(cents);
  }

  function evaluateLimit(cents: number | null): Evaluation {
    if (cents === currentCents)
      return { feedback: { hint: describeCurrentLimit() } };
    if (cents === pendingIncrease?.monthlyLimitCents)
      return { feedback: { hint: t('hints.alreadyScheduled') } };
    return {
      feedback: { hint: describeChange(cents) },
      change: { monthlyLimitCents: cents },
    };
  }

  function describeCurrentLimit(): string {
    if (currentCents === null) return t('hints.unlimited');
    return t(currentCents === 0 ? 'hints.paused' : 'hints.current');
  }

  function describeChange(cents: number | null): string {
    const minimumCents = getMinimumAdvance(home);
    const sentences: string[] = [
      isLimitIncrease(personalLimit, cents)
        ? t('hints.increase', { hours: LIMIT_INCREASE_DELAY_HOURS })
        : t(cents === 0 ? 'hints.pause' : 'hints.decrease'),
    ];
    if (cents && cents < minimumCents)
      sentences.push(
        t('hints.belowMinimum', { minimum: formatMoney(minimumCents) })
      );
    if (pendingIncrease) sentences.push(t('hints.replacesIncrease'));
    return sentences.join(' ');
  }

  return {
    ...evaluateText(),
    amountText,
    setAmountText: (text: string | null) => setDraft({ amountText: text }),
    resetForm: () => setDraft(undefined),
  };
}
