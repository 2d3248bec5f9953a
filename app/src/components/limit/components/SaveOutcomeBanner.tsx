import { formatMoney, type PersonalLimit } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { useErrorTranslator } from '../../../hooks/useErrorTranslator';
import { isRefusal } from '../../../services/requestError';
import { Banner } from '../../ui';
import type { useLimitMutation } from '../hooks/useLimitMutation';

interface SaveOutcomeBannerProps {
  mutation: ReturnType<typeof useLimitMutation>;
  /** The limit that the server last reported. */
  limit: PersonalLimit;
  hasUnsavedChange: boolean;
}

/** Reads the outcome from `limit`, because a request that got no response may have been applied. */
export function SaveOutcomeBanner({
  mutation,
  limit,
  hasUnsavedChange,
}: SaveOutcomeBannerProps) {
  const { t } = useTranslation('limit');
  const translateError = useErrorTranslator();
  const { monthlyLimitCents, pendingIncrease } = limit;
  const isSaved =
    mutation.variables === (pendingIncrease ?? limit).monthlyLimitCents;

  function describeSavedLimit(): string {
    if (pendingIncrease || monthlyLimitCents === null)
      return t('outcomes.increase');
    return monthlyLimitCents === 0
      ? t('outcomes.paused')
      : t('outcomes.limited', { amount: formatMoney(monthlyLimitCents) });
  }

  if (mutation.isError && !isSaved) {
    const message = isRefusal(mutation.error)
      ? translateError(mutation.error)
      : t('outcomes.unknown');
    return <Banner tone="error" message={message} />;
  }
  if (!isSaved || hasUnsavedChange) return null;
  return <Banner tone="success" message={describeSavedLimit()} announced />;
}
