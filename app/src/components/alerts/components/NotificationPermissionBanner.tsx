import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { Banner } from '../../ui';

/** Renders nothing while notifications are allowed. */
export function NotificationPermissionBanner() {
  const { t } = useTranslation('alerts');
  const { permissionStatus, enableNotifications } = useNotificationPermission();
  if (!permissionStatus || permissionStatus === 'granted') return null;

  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title={t('permission.title')}
      message={t('permission.message')}
      action={{ label: t('permission.action'), onPress: enableNotifications }}
    />
  );
}
