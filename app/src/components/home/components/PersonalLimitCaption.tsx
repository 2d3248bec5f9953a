import type { Balance } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui';

interface PersonalLimitCaptionProps {
  balance: Balance;
}

/** Names the employee's own limit if it lowered `balance`. A zero balance has its own explanation. */
export function PersonalLimitCaption({ balance }: PersonalLimitCaptionProps) {
  const { t } = useTranslation('home');
  if (balance.limitedBy !== 'personalLimit' || balance.zeroReason) return null;
  return (
    <AppText variant="detail" color="text">
      {t('captions.personalLimit')}
    </AppText>
  );
}
