import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../hooks/useServices';
import { Banner } from '../../ui';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

/** Draws nothing while notifications are allowed. */
export function NotificationPermissionBanner() {
  const { t } = useTranslation('alerts');
  const { permissions } = useServices();
  const { permissionStatus, requestPermission } = useNotificationPermission();
  if (!permissionStatus || permissionStatus === 'granted') return null;

  async function enableNotifications() {
    const status = await requestPermission();
    if (status === 'blocked') await permissions.openSystemSettings();
  }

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
