import type { NotificationSettings } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { useErrorTranslator } from '../../../hooks/useErrorTranslator';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { Card, InlineError, SwitchRow } from '../../ui';
import { useNotificationSettingsMutation } from '../hooks/useNotificationSettingsMutation';

const SETTING_NAMES = ['billReminders', 'paymentUpdates'] as const;

interface NotificationsCardProps {
  settings: NotificationSettings;
}

export function NotificationsCard({ settings }: NotificationsCardProps) {
  const { t } = useTranslation('profile');
  const translateError = useErrorTranslator();
  const isOnline = useIsOnline();
  const mutation = useNotificationSettingsMutation();
  const shownSettings = mutation.isPending
    ? { ...settings, ...mutation.variables }
    : settings;

  return (
    <Card title={t('notifications.title')}>
      {SETTING_NAMES.map((name) => (
        <SwitchRow
          key={name}
          label={t(`notifications.${name}.label`)}
          description={t(`notifications.${name}.description`)}
          value={shownSettings[name]}
          disabled={!isOnline || mutation.isPending}
          onValueChange={(value) => mutation.mutate({ [name]: value })}
        />
      ))}
      {mutation.error && (
        <InlineError message={translateError(mutation.error)} />
      )}
    </Card>
  );
}
