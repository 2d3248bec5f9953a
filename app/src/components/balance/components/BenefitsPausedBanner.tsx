import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui';

export function BenefitsPausedBanner() {
  const { t } = useTranslation('balance');
  return (
    <Banner
      tone="warning"
      icon={CirclePause}
      title={t('blockedTitles.BENEFITS_PAUSED')}
      message={t('blockedMessages.suspended')}
    />
  );
}
