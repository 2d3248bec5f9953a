import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useIsLocked } from '../../../hooks/useIsLocked';

/** Whether the calling screen is the top one, with the app unlocked and in the foreground. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused()
  );
  return isFocused && isInForeground && !isLocked;
}
