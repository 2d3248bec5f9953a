import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAppLock } from '../../hooks/useAppLock';
import { useDeviceAuthentication } from '../../hooks/useDeviceAuthentication';
import { useSession } from '../../hooks/useSession';
import { Logo } from '../auth';
import { Banner, Button, EmptyState, Screen, TextLink } from '../ui';

export function LockScreen() {
  const { t } = useTranslation(['lock', 'auth', 'ui']);
  const { signOut } = useSession();
  const appLock = useAppLock();
  const authenticateUser = useDeviceAuthentication();
  const [failureText, setFailureText] = useState<string | null>(null);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  const requestUnlock = useCallback(async () => {
    const outcome = await authenticateUser(t('promptTitle'));
    setFailureText(outcome.failureText);
  }, [authenticateUser, t]);

  useEffect(() => {
    Keyboard.dismiss();
    // A second prompt would replace the pending one, whose success also unlocks the app.
    if (!appLock.isPromptPending()) void requestUnlock();
  }, [appLock, requestUnlock]);

  // The confirmation replaces this screen because a Modal would open underneath it on iOS.
  if (isConfirmingSignOut) {
    return (
      <Screen
        variant="fullScreen"
        footer={
          <>
            <Button
              label={t('auth:signOut.confirm')}
              variant="destructive"
              onPress={() => signOut('requested')}
            />
            <Button
              label={t('ui:cancel')}
              variant="secondary"
              onPress={() => setIsConfirmingSignOut(false)}
            />
          </>
        }
      >
        <Logo />
        <EmptyState
          icon={LogOut}
          title={t('auth:signOut.title')}
          message={t('auth:signOut.message')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      variant="fullScreen"
      footer={
        <>
          {failureText && (
            <Banner tone="warning" message={failureText} announced />
          )}
          <Button label={t('unlock')} onPress={requestUnlock} />
          <TextLink
            label={t('auth:signOut.action')}
            centered
            onPress={() => setIsConfirmingSignOut(true)}
          />
        </>
      }
    >
      <Logo />
      <EmptyState icon={Lock} title={t('title')} message={t('message')} />
    </Screen>
  );
}
