import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { AppLockContext } from '../../hooks/useAppLock';
import { useServices } from '../../hooks/useServices';
import { createAppLock } from '../../services/appLock';
import { LockableContent } from './LockableContent';

interface AppLockProviderProps {
  isInitiallyLocked: boolean;
  children: ReactNode;
}

export function AppLockProvider({
  isInitiallyLocked,
  children,
}: AppLockProviderProps) {
  const { authenticator } = useServices();
  const [appLock] = useState(() =>
    createAppLock(authenticator, isInitiallyLocked)
  );

  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      appLock.handleAppStateChange
    );
    return () => subscription.remove();
  }, [appLock]);

  return (
    <AppLockContext value={appLock}>
      <LockableContent>{children}</LockableContent>
    </AppLockContext>
  );
}
