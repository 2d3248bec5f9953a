import { formatMoney } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui';

interface CreditBannerProps {
  creditCents: number;
}

export function CreditBanner({ creditCents }: CreditBannerProps) {
  const { t } = useTranslation('withdrawal');
  if (creditCents === 0) return null;

  return (
    <Banner
      tone="success"
      title={t('credit.title', { amount: formatMoney(creditCents) })}
      message={t('credit.message')}
    />
  );
}
