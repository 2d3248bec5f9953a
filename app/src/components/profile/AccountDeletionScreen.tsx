import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorTranslator } from '../../hooks/useErrorTranslator';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import { SupportLink } from '../auth';
import {
  AppText,
  Button,
  Card,
  ConfirmationModal,
  OfflineBanner,
  Screen,
} from '../ui';

export function AccountDeletionScreen() {
  const { t } = useTranslation('profile');
  const { api, signOut } = useSession();
  const translateError = useErrorTranslator();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => api.callEndpoint('deleteAccount'),
    onSuccess: () => signOut('accountDeleted'),
  });

  function openConfirmation() {
    deletion.reset();
    setIsConfirming(true);
  }

  return (
    <Screen
      footer={
        <Button
          label={t('deletion.action')}
          variant="destructive"
          disabled={!isOnline}
          onPress={openConfirmation}
        />
      }
    >
      <OfflineBanner message={t('deletion.offline')} />
      <Card title={t('deletion.erasedTitle')}>
        <AppText color="secondaryText">{t('deletion.erasedMessage')}</AppText>
      </Card>
      <Card title={t('deletion.keptTitle')}>
        <AppText color="secondaryText">{t('deletion.keptMessage')}</AppText>
      </Card>
      <SupportLink />
      <ConfirmationModal
        visible={isConfirming}
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage')}
        confirmLabel={t('deletion.confirm')}
        destructive
        busy={deletion.isPending}
        error={deletion.error && translateError(deletion.error)}
        onConfirm={deletion.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
