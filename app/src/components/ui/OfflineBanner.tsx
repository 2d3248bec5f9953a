import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner } from './Banner';

interface OfflineBannerProps {
  /** What being offline means on this screen. */
  message: string;
}

/** Renders nothing while the device is online. */
export function OfflineBanner({ message }: OfflineBannerProps) {
  const { t } = useTranslation('ui');
  if (useIsOnline()) return null;
  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      title={t('offlineTitle')}
      message={message}
    />
  );
}
