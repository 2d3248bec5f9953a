import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { Banner } from '../../ui';
import { useIsScreenVisible } from '../hooks/useIsScreenVisible';

interface DelayBannerProps {
  state: 'accepted' | 'unacknowledged';
}

/** Says that the outcome will be notified, and requests the permission for that once. */
export function DelayBanner({ state }: DelayBannerProps) {
  const { t } = useTranslation(['withdrawal', 'alerts']);
  const { permissionStatus, requestPermission, enableNotifications } =
    useNotificationPermission();
  const lacksPermission = permissionStatus && permissionStatus !== 'granted';
  const canPrompt = useIsScreenVisible() && permissionStatus === 'requestable';

  // Android's prompt sends the app to the background, and a denial leaves it `requestable`.
  const hasPrompted = useRef(false);
  const promptOnce = useEffectEvent(() => {
    if (!hasPrompted.current) void requestPermission();
    hasPrompted.current = true;
  });
  useEffect(() => {
    if (canPrompt) promptOnce();
  }, [canPrompt]);

  return (
    <Banner
      tone={state === 'accepted' ? 'info' : 'warning'}
      title={t('delayed.title')}
      message={t(`delayed.${state}`)}
      action={
        lacksPermission
          ? {
              label: t('alerts:permission.action'),
              onPress: enableNotifications,
            }
          : undefined
      }
    />
  );
}
