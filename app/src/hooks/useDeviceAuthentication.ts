import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppLock } from './useAppLock';

export interface AuthenticationOutcome {
  isAuthenticated: boolean;
  /** Null after a success, and after the user cancels. */
  failureText: string | null;
}

/** Returns a function that asks for biometrics or the device PIN under `title`. It never rejects. */
export function useDeviceAuthentication(): (
  title: string
) => Promise<AuthenticationOutcome> {
  const appLock = useAppLock();
  const { t } = useTranslation(['lock', 'ui']);
  return useCallback(
    async (title) => {
      const result = await appLock.authenticateUser({
        title,
        cancelLabel: t('ui:cancel'),
        passcodeLabel: t('usePasscode'),
      });
      const hasFailed = result !== 'success' && result !== 'cancelled';
      return {
        isAuthenticated: result === 'success',
        failureText: hasFailed ? t(`failures.${result}`) : null,
      };
    },
    [appLock, t]
  );
}
