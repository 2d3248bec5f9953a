import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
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
  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    setBlockedAction(data.action)
  );
  if (!blockedAction) return null;

  const handleConfirm = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };
  return (
    <ConfirmationModal
      {...texts}
      visible
      destructive
      onConfirm={handleConfirm}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
