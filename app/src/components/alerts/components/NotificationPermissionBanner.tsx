import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { useServices } from '../../../hooks/useServices';
import { Banner } from '../../ui';

/** Draws nothing while notifications are allowed. */
export function NotificationPermissionBanner() {
  const { t } = useTranslation('alerts');
  const { permissions } = useServices();
  const { permissionStatus, requestPermission } = useNotificationPermission();
  if (!permissionStatus || permissionStatus === 'granted') return null;

  async function enableNotifications() {
    // Android reports `requestable` also when it will show no prompt, so only iOS can tell.
    const showsPrompt =
      Platform.OS === 'ios' && permissionStatus === 'requestable';
    const status = await requestPermission();
    if (status === 'blocked' && !showsPrompt)
      await permissions.openSystemSettings();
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
