import { formatMoney, type Debt } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui';

interface PendingCreditBannerProps {
  debt: Debt;
}

/** Explains the part of an open run's deduction that is no longer outstanding, if there is one. */
export function PendingCreditBanner({ debt }: PendingCreditBannerProps) {
  const { t } = useTranslation('balance');
  if (debt.pendingCreditCents === 0) return null;
  const amount = formatMoney(debt.pendingCreditCents);
  return <Banner message={t('pendingCredit', { amount })} />;
}
