import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useIsLocked } from '../../hooks/useIsLocked';
import { ConfirmationModal } from './ConfirmationModal';

interface UnsavedChangesGuardProps {
  hasUnsavedChanges: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

/** Asks for confirmation before any navigation removes the screen. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
  ...texts
}: UnsavedChangesGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null
  );
  const [attemptCount, setAttemptCount] = useState(0);
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    setBlockedAction(data.action);
    setAttemptCount(attemptCount + 1);
  });
  // Android would render a modal that opens while the app is locked above the lock screen.
  const isLocked = useIsLocked();
  if (!blockedAction || isLocked) return null;

  const handleConfirm = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };
  return (
    <ConfirmationModal
      // iOS never presents a modal that opened over another, so each attempt mounts a new one.
      key={attemptCount}
      {...texts}
      visible
      destructive
      onConfirm={handleConfirm}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
