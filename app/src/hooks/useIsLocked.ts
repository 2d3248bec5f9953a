import { useSyncExternalStore } from 'react';
import { useAppLock } from './useAppLock';

export function useIsLocked(): boolean {
  const appLock = useAppLock();
  return useSyncExternalStore(appLock.onLockChange, appLock.isLocked);
}
